import {Module} from '@nestjs/common';
import {LinkMail} from './link-mail';
import {OwnAccountController} from './own-account.controller';
import {StaffSignInController} from './staff-sign-in.controller';
import {StaffSignInService} from './staff-sign-in.service';
import {TeamController} from './team.controller';
import {TeamService} from './team.service';

@Module({
  controllers: [StaffSignInController, OwnAccountController, TeamController],
  providers: [StaffSignInService, TeamService, LinkMail],
})
export class TeamModule {}
