import {
  importRequestSchema,
  importRunSchema,
  LARGEST_IMPORT_BYTES,
  templateNameSchema,
  type ImportRequest,
  type TemplateName,
} from '@douz/domain/contracts/imports';
import type {Language} from '@douz/domain/contracts/values';
import {Refusal} from '@douz/domain/failures/refusal';
import {Body, Controller, Get, Param, Post, Query} from '@nestjs/common';
import {ApiBody, ApiConsumes} from '@nestjs/swagger';
import {ForStaff} from '../../http/access-rules';
import {Answers, AnswersWith} from '../../http/answers';
import {BodyLimit} from '../../http/bodies';
import {AskedLanguage, CallingStaff} from '../../http/caller';
import {IdParam} from '../../http/input.pipe';
import {CSV, XLSX} from '../spreadsheet-files';
import type {StaffCaller} from '../staff-caller';
import {templateFile} from './downloads/templates';
import {ImportsService} from './imports.service';

const BYTES = 'application/octet-stream';

@Controller('staff/imports')
@ForStaff('manager')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post()
  @BodyLimit(LARGEST_IMPORT_BYTES)
  @ApiConsumes(BYTES)
  @ApiBody({schema: {type: 'string', format: 'binary'}})
  @Answers('Start to preview or apply a CSV or xlsx file', importRunSchema)
  start(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: importRequestSchema}) request: ImportRequest,
    @Body() file: unknown,
    @AskedLanguage() language: Language = 'fr',
  ) {
    if (!Buffer.isBuffer(file)) {
      throw new Refusal('unsupported_type', {}, `Send the file as ${BYTES}.`);
    }
    return this.imports.start(caller, request, file, language);
  }

  @Get()
  @Answers('List the latest imports that were saved', importRunSchema.array())
  list(@CallingStaff() caller: StaffCaller) {
    return this.imports.listApplied(caller);
  }

  @Get('templates/:name')
  @AnswersWith('Download an empty file to fill in', CSV, XLSX)
  template(
    @Param('name', {schema: templateNameSchema}) name: TemplateName,
    @AskedLanguage() language: Language = 'fr',
  ) {
    return templateFile(name, language);
  }

  @Get(':id')
  @Answers('Read an import’s progress and report', importRunSchema)
  read(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.imports.read(caller, id);
  }

  @Get(':id/references')
  @AnswersWith('Download the references of imported members', CSV)
  references(
    @CallingStaff() caller: StaffCaller,
    @IdParam() id: string,
    @AskedLanguage() language: Language = 'fr',
  ) {
    return this.imports.references(caller, id, language);
  }
}
