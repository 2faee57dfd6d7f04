import {
  attendeeSchema,
  entrantMatchesSchema,
  gateVerdictSchema,
  manualEntrySchema,
  rosterSchema,
  staffScanSchema,
  type ManualEntry,
  type StaffScan,
} from '@douz/domain/contracts/gate';
import {
  memberSearchSchema,
  type MemberSearch,
} from '@douz/domain/contracts/members';
import {scopeSchema, type Scope} from '@douz/domain/contracts/money';
import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {ForStaff} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {CallingStaff} from '../../http/caller';
import {IdParam} from '../../http/input.pipe';
import type {StaffCaller} from '../staff-caller';
import {CheckpointService} from './checkpoint.service';
import {EntrantsService} from './entrants.service';
import {RosterService} from './roster.service';

@Controller('staff/gate')
@ForStaff('guard', 'manager')
export class CheckpointController {
  constructor(
    private readonly checkpoint: CheckpointService,
    private readonly people: EntrantsService,
    private readonly roster: RosterService,
  ) {}

  @Post('scans')
  @Answers('Judge a scanned card, and show whose it is', gateVerdictSchema)
  scan(
    @CallingStaff() guard: StaffCaller,
    @Body({schema: staffScanSchema}) scan: StaffScan,
  ) {
    return this.checkpoint.scan(guard, scan);
  }

  @Post('lookup')
  @Answers('Find someone who has no card to show', entrantMatchesSchema)
  find(
    @CallingStaff() guard: StaffCaller,
    @Body({schema: memberSearchSchema}) search: MemberSearch,
  ) {
    return this.people.find(guard, search);
  }

  @Post('entries')
  @Answers('Let someone in by hand, which is logged', gateVerdictSchema)
  enter(
    @CallingStaff() guard: StaffCaller,
    @Body({schema: manualEntrySchema}) entry: ManualEntry,
  ) {
    return this.checkpoint.enter(guard, entry);
  }

  @Get('roster')
  @Answers('List today’s sessions', rosterSchema)
  sessions(
    @CallingStaff() guard: StaffCaller,
    @Query({schema: scopeSchema}) scope: Scope,
  ) {
    return this.roster.today(guard, scope);
  }

  @Get('roster/:id')
  @Answers('List the people of one of today’s sessions', attendeeSchema.array())
  attendees(
    @CallingStaff() guard: StaffCaller,
    @IdParam() id: string,
    @Query({schema: scopeSchema}) scope: Scope,
  ) {
    return this.roster.attendees(guard, scope, id);
  }
}
