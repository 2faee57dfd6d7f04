import {
  accountChangeSchema,
  accountSchema,
  contactChangeSchema,
  passwordChangeSchema,
  reauthenticationSchema,
  type AccountChange,
  type ContactChange,
  type PasswordChange,
  type Reauthentication,
} from '@douz/domain/contracts/account';
import {
  challengeSchema,
  codeAnswerSchema,
  type CodeAnswer,
} from '@douz/domain/contracts/auth';
import {personalDataSchema} from '@douz/domain/contracts/personal-data';
import {Body, Controller, Delete, Get, Patch, Post} from '@nestjs/common';
import {ForMembers} from '../http/access-rules';
import {Answers} from '../http/answers';
import {AccountId, CallingMember, type MemberCaller} from '../http/caller';
import {AccountService} from './account.service';
import {AccountEraser} from './personal-data/account-eraser';
import {DataExporter} from './personal-data/data-exporter';
import {Reauthenticator} from './reauthenticator';

@Controller('account')
@ForMembers()
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly reauthenticator: Reauthenticator,
    private readonly exporter: DataExporter,
    private readonly eraser: AccountEraser,
  ) {}

  @Get()
  @Answers('Get the account', accountSchema)
  get(@AccountId() accountId: string) {
    return this.account.get(accountId);
  }

  @Patch()
  @Answers('Edit the account', accountSchema)
  change(
    @AccountId() accountId: string,
    @Body({schema: accountChangeSchema}) change: AccountChange,
  ) {
    return this.account.change(accountId, change);
  }

  @Delete()
  @Answers('Delete the account and its people')
  async erase(
    @CallingMember() caller: MemberCaller,
    @Body({schema: reauthenticationSchema}) {password}: Reauthentication,
  ) {
    await this.reauthenticator.check(caller, password);
    await this.eraser.erase(caller.accountId);
  }

  @Post('contact')
  @Answers('Send a code to a new e-mail address or phone', challengeSchema)
  requestContact(
    @CallingMember() caller: MemberCaller,
    @Body({schema: contactChangeSchema}) change: ContactChange,
  ) {
    return this.account.requestContact(caller, change);
  }

  @Post('contact/verify')
  @Answers('Confirm the new contact with its code', accountSchema)
  confirmContact(
    @CallingMember() caller: MemberCaller,
    @Body({schema: codeAnswerSchema}) answer: CodeAnswer,
  ) {
    return this.account.confirmContact(caller, answer);
  }

  @Post('password')
  @Answers('Change the password, and sign out everywhere else')
  changePassword(
    @CallingMember() caller: MemberCaller,
    @Body({schema: passwordChangeSchema}) change: PasswordChange,
  ) {
    return this.account.changePassword(caller, change);
  }

  @Post('password/check')
  @Answers('Check the password')
  async checkPassword(
    @CallingMember() caller: MemberCaller,
    @Body({schema: reauthenticationSchema}) {password}: Reauthentication,
  ) {
    await this.reauthenticator.check(caller, password);
  }

  @Get('export')
  @Answers(
    'Get a copy of all that is kept about the family',
    personalDataSchema,
  )
  export(@AccountId() accountId: string) {
    return this.exporter.export(accountId);
  }
}
