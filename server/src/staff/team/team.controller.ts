import {
  staffDetailsSchema,
  staffMemberSchema,
  type StaffDetails,
} from '@douz/domain/contracts/staff';
import {Body, Controller, Get, Post, Put} from '@nestjs/common';
import {ForStaff} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {CallingStaff} from '../../http/caller';
import {IdParam} from '../../http/input.pipe';
import type {StaffCaller} from '../staff-caller';
import {TeamService} from './team.service';

@Controller('staff/team')
@ForStaff('manager')
export class TeamController {
  constructor(private readonly team: TeamService) {}

  @Get()
  @Answers('List the staff', staffMemberSchema.array())
  list(@CallingStaff() caller: StaffCaller) {
    return this.team.list(caller);
  }

  @Post()
  @Answers('Invite a member of staff by e-mail', staffMemberSchema)
  invite(
    @CallingStaff() caller: StaffCaller,
    @Body({schema: staffDetailsSchema}) details: StaffDetails,
  ) {
    return this.team.invite(caller, details);
  }

  @Put(':id')
  @Answers("Change a colleague's details, role or facility", staffMemberSchema)
  change(
    @CallingStaff() caller: StaffCaller,
    @IdParam() id: string,
    @Body({schema: staffDetailsSchema}) details: StaffDetails,
  ) {
    return this.team.change(caller, id, details);
  }

  @Post(':id/reset')
  @Answers(
    "Clear a colleague's password and e-mail a new link",
    staffMemberSchema,
  )
  reset(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.team.reset(caller, id);
  }

  @Post(':id/disable')
  @Answers('Disable a colleague, which ends their sessions', staffMemberSchema)
  disable(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.team.disable(caller, id);
  }

  @Post(':id/enable')
  @Answers('Enable a colleague again', staffMemberSchema)
  enable(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.team.enable(caller, id);
  }
}
