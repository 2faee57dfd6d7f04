import {
  fillReportSchema,
  reportQuerySchema,
  scopeSchema,
  takingsReportSchema,
  visitsReportSchema,
  type ReportQuery,
  type Scope,
} from '@douz/domain/contracts/money';
import {Controller, Get, Query} from '@nestjs/common';
import {Database} from '../../database/database';
import {ForStaff} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {CallingStaff} from '../../http/caller';
import {NetworkClock} from '../../time/network-clock';
import {scoped} from '../scope';
import type {StaffCaller} from '../staff-caller';
import {fillReport} from './fill.queries';
import {takingsReport} from './takings.queries';
import {visitsReport} from './visits.queries';

@Controller('staff/reports')
@ForStaff('manager')
export class ReportsController {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  @Get('takings')
  @Answers('Report takings by day, facility and method', takingsReportSchema)
  takings(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: reportQuerySchema}) query: ReportQuery,
  ) {
    return takingsReport(this.db, scoped(caller, query));
  }

  @Get('visits')
  @Answers('Report visits by hour', visitsReportSchema)
  visits(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: reportQuerySchema}) query: ReportQuery,
  ) {
    return visitsReport(this.db, scoped(caller, query));
  }

  @Get('fill')
  @Answers('Report how full the slots are now', fillReportSchema)
  fill(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: scopeSchema}) scope: Scope,
  ) {
    return fillReport(this.db, scoped(caller, scope), this.clock.now());
  }
}
