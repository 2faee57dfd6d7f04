import type {
  Account,
  AccountChange,
  ContactChange,
  PasswordChange,
} from '@douz/domain/contracts/account';
import type {Challenge, CodeAnswer} from '@douz/domain/contracts/auth';
import {Refusal} from '@douz/domain/failures/refusal';
import {channelOf} from '@douz/domain/rules/sign-in';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {changePerson} from '../beneficiaries/change-person';
import {lockHolder} from '../beneficiaries/person.queries';
import {Database} from '../database/database';
import {breaksConstraint} from '../database/errors';
import type {MemberCaller} from '../http/caller';
import {hashPassword} from '../secrets/passwords';
import {SessionsService} from '../secrets/sessions.service';
import {NetworkClock} from '../time/network-clock';
import {accountView, ownAccount, updateAccount} from './account.queries';
import {challenges} from './codes/challenges.tables';
import {CodesService} from './codes/codes.service';
import {lockAccount} from './lock-account';
import {Reauthenticator} from './reauthenticator';

@Injectable()
export class AccountService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
    private readonly reauthenticator: Reauthenticator,
  ) {}

  async get(accountId: string): Promise<Account> {
    return accountView(await ownAccount(this.db, accountId));
  }

  change(accountId: string, change: AccountChange): Promise<Account> {
    return this.db.transaction(async tx => {
      const account = await lockAccount(tx, accountId);
      const holder = await lockHolder(tx, accountId);
      await changePerson(tx, holder, change, this.clock.read());
      const {theme, language, phone = account.phone} = change;
      const phoneConfirmed = account.phoneConfirmed && phone === account.phone;
      return accountView(
        await updateAccount(tx, accountId, {
          theme,
          language,
          phone,
          phoneConfirmed,
        }),
      );
    });
  }

  async requestContact(
    caller: MemberCaller,
    {identifier: contact, password}: ContactChange,
  ): Promise<Challenge> {
    const {accountId, address} = caller;
    const {language} = await this.reauthenticator.check(caller, password);
    await this.codes.checkAllowed({contact, accountId}, address);
    return this.codes.issue({purpose: 'contact', contact, language, accountId});
  }

  /** Only someone who has read the code learns that the contact has an account. */
  async confirmContact(
    {accountId, address}: MemberCaller,
    answer: CodeAnswer,
  ): Promise<Account> {
    const fits = eq(challenges.accountId, accountId);
    const challenge = await this.codes.verify(answer, fits, address);
    const {contact} = challenge;
    const change =
      channelOf(contact) === 'email'
        ? {email: contact}
        : {phone: contact, phoneConfirmed: true};
    return this.db
      .transaction(async tx => {
        await lockAccount(tx, accountId);
        await this.codes.useUp(tx, challenge);
        return accountView(await updateAccount(tx, accountId, change));
      })
      .catch(error => {
        throw breaksConstraint(
          error,
          'accounts_email_unique',
          'accounts_confirmed_phone',
        )
          ? new Refusal('contact_taken')
          : error;
      });
  }

  async changePassword(
    caller: MemberCaller,
    {currentPassword, password}: PasswordChange,
  ): Promise<void> {
    const field = 'currentPassword';
    const checked = await this.reauthenticator.check(
      caller,
      currentPassword,
      field,
    );
    const passwordHash = await hashPassword(password);
    await this.db.transaction(async tx => {
      const account = await lockAccount(tx, caller.accountId);
      if (account.passwordHash !== checked.passwordHash) {
        throw new Refusal('wrong_password', {field});
      }
      await updateAccount(tx, account.id, {passwordHash});
      await this.sessions.closeOthers(tx, account.id, caller.token);
    });
  }
}
