import {
  exportFormatSchema,
  reportQuerySchema,
  scopeSchema,
  takingsViewSchema,
  type ExportFormat,
  type ReportQuery,
  type Scope,
  type TakingsView,
} from '@douz/domain/contracts/money';
import type {Language} from '@douz/domain/contracts/values';
import {Controller, Get, Query} from '@nestjs/common';
import {Database} from '../../../database/database';
import {ForStaff} from '../../../http/access-rules';
import {AnswersWith} from '../../../http/answers';
import {AskedLanguage, CallingStaff} from '../../../http/caller';
import {NetworkClock} from '../../../time/network-clock';
import {scoped} from '../../scope';
import {CSV, XLSX} from '../../spreadsheet-files';
import type {StaffCaller} from '../../staff-caller';
import {fillReport} from '../fill.queries';
import {takingsReport} from '../takings.queries';
import {visitsReport} from '../visits.queries';
import {
  facilityFillSheet,
  slotFillSheet,
  takingsSheet,
  visitsSheet,
} from './report-sheets';
import {sheetFile} from './sheet-file';

const Format = () =>
  Query('format', {schema: exportFormatSchema.default('csv')});

@Controller('staff/reports')
@ForStaff('manager')
export class ExportsController {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  @Get('takings/export')
  @AnswersWith('Export takings as CSV or xlsx', CSV, XLSX)
  async takings(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: reportQuerySchema}) query: ReportQuery,
    @Query('by', {schema: takingsViewSchema.default('day')}) view: TakingsView,
    @Format() format: ExportFormat,
    @AskedLanguage() language: Language = 'fr',
  ) {
    const report = await takingsReport(this.db, scoped(caller, query));
    return sheetFile(takingsSheet(report, view, language), {
      name: `takings-by-${view}`,
      format,
      language,
    });
  }

  @Get('visits/export')
  @AnswersWith('Export visits by hour as CSV or xlsx', CSV, XLSX)
  async visits(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: reportQuerySchema}) query: ReportQuery,
    @Format() format: ExportFormat,
    @AskedLanguage() language: Language = 'fr',
  ) {
    const report = await visitsReport(this.db, scoped(caller, query));
    return sheetFile(visitsSheet(report, language), {
      name: 'visits',
      format,
      language,
    });
  }

  @Get('fill/export')
  @AnswersWith('Export slot fill as CSV or xlsx', CSV, XLSX)
  async fill(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: scopeSchema}) asked: Scope,
    @Format() format: ExportFormat,
    @AskedLanguage() language: Language = 'fr',
  ) {
    const scope = scoped(caller, asked);
    const report = await fillReport(this.db, scope, this.clock.now());
    const sheetOf = scope.facilityId ? slotFillSheet : facilityFillSheet;
    return sheetFile(sheetOf(report, language), {
      name: 'slot-fill',
      format,
      language,
    });
  }
}
