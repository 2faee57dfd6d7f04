import {setTimeout as sleep} from 'node:timers/promises';
import type {Credentials, SignedIn} from '@douz/domain/contracts/auth';
import {Refusal} from '@douz/domain/failures/refusal';
import {channelOf} from '@douz/domain/rules/sign-in';
import {Injectable} from '@nestjs/common';
import {Database} from '../../database/database';
import {RateLimits} from '../../limits/rate-limits.service';
import {findByPassword} from '../../secrets/passwords';
import {SessionsService} from '../../secrets/sessions.service';
import {accountsGiving, accountView} from '../account.queries';
import {lockAccountIfAny, type AccountRow} from '../lock-account';

// Longer than trying every account that gives a number, so it hides how many do.
const PHONE_REFUSAL_MS = 500;

@Injectable()
export class PasswordSignIn {
  constructor(
    private readonly db: Database,
    private readonly limits: RateLimits,
    private readonly sessions: SessionsService,
  ) {}

  async signIn(credentials: Credentials, address: string): Promise<SignedIn> {
    const match = await this.limits.passwordAttempt(
      {who: credentials.identifier, address},
      () => this.accountOf(credentials),
    );
    if (!match) {
      throw new Refusal('wrong_credentials');
    }
    return this.db.transaction(async tx => {
      // The password may have been changed while it was being checked.
      const account = await lockAccountIfAny(tx, match.id);
      if (account?.passwordHash !== match.passwordHash) {
        throw new Refusal('wrong_credentials');
      }
      const token = await this.sessions.openForMember(tx, account.id);
      return {token, account: accountView(account)};
    });
  }

  private async accountOf({
    identifier,
    password,
  }: Credentials): Promise<AccountRow | undefined> {
    const refusalDue =
      channelOf(identifier) === 'sms' && sleep(PHONE_REFUSAL_MS);
    const candidates = await accountsGiving(this.db, identifier);
    const match = await findByPassword(candidates, password);
    if (!match) {
      await refusalDue;
    }
    return match;
  }
}
