import {
  passwordChangeSchema,
  type PasswordChange,
} from '@douz/domain/contracts/account';
import {
  ownSettingsSchema,
  staffMemberSchema,
  workplaceSchema,
  type OwnSettings,
  type Workplace,
} from '@douz/domain/contracts/staff';
import {found} from '@douz/domain/failures/refusal';
import {Body, Controller, Delete, Get, Ip, Patch, Post} from '@nestjs/common';
import {eq, isNotNull} from 'drizzle-orm';
import {facilities} from '../../catalogue/catalogue.tables';
import {Database} from '../../database/database';
import {ForStaff} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {Bearer, CallingStaff} from '../../http/caller';
import {SessionsService} from '../../secrets/sessions.service';
import {inScope, scoped} from '../scope';
import type {StaffCaller} from '../staff-caller';
import {staff} from '../staff.tables';
import {StaffSignInService} from './staff-sign-in.service';
import {enabledStaff, staffView, updateStaff} from './staff.queries';

@Controller('staff')
@ForStaff('cashier', 'guard', 'manager')
export class OwnAccountController {
  constructor(
    private readonly db: Database,
    private readonly sessions: SessionsService,
    private readonly signIn: StaffSignInService,
  ) {}

  @Get('me')
  @Answers('Tell who is signed in', staffMemberSchema)
  async me(@CallingStaff() {id}: StaffCaller) {
    const [own] = await enabledStaff(this.db, eq(staff.id, id));
    return staffView(found(own));
  }

  @Patch('me')
  @Answers("Change one's own language", staffMemberSchema)
  async change(
    @CallingStaff() {id}: StaffCaller,
    @Body({schema: ownSettingsSchema}) settings: OwnSettings,
  ) {
    return staffView(await updateStaff(this.db, id, settings));
  }

  @Post('me/password')
  @Answers("Change one's own password, which ends one's other sessions")
  changePassword(
    @CallingStaff() {id}: StaffCaller,
    @Bearer() token: string,
    @Ip() address: string,
    @Body({schema: passwordChangeSchema}) change: PasswordChange,
  ) {
    return this.signIn.changePassword({id, token, address}, change);
  }

  @Delete('session')
  @Answers('Sign out')
  signOut(@Bearer() token: string) {
    return this.sessions.close(token);
  }

  @Get('workplaces')
  @Answers('List the facilities that one may work at', workplaceSchema.array())
  workplaces(@CallingStaff() caller: StaffCaller): Promise<Workplace[]> {
    const {id, names, cityNames, archivedAt} = facilities;
    return this.db
      .select({
        id,
        names,
        cityNames,
        archived: isNotNull(archivedAt).mapWith(Boolean),
      })
      .from(facilities)
      .where(inScope(id, scoped(caller, {})))
      .orderBy(id);
  }
}
