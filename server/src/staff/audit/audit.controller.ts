import {
  auditExtractSchema,
  auditQuerySchema,
  type AuditQuery,
} from '@douz/domain/contracts/audit';
import {Controller, Get, Query} from '@nestjs/common';
import {Database} from '../../database/database';
import {ForStaff} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {CallingStaff} from '../../http/caller';
import {NetworkClock} from '../../time/network-clock';
import {scoped} from '../scope';
import type {StaffCaller} from '../staff-caller';
import {auditExtract} from './audit.queries';

@Controller('staff/audit')
@ForStaff('manager')
export class AuditController {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  @Get()
  @Answers('Read a page of the audit log', auditExtractSchema)
  read(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: auditQuerySchema}) query: AuditQuery,
  ) {
    return auditExtract(this.db, scoped(caller, query), this.clock.zone);
  }
}
