import {Refusal} from '@douz/domain/failures/refusal';
import {Injectable} from '@nestjs/common';
import {Database} from '../database/database';
import type {MemberCaller} from '../http/caller';
import {RateLimits} from '../limits/rate-limits.service';
import {verifyPassword} from '../secrets/passwords';
import {ownAccount} from './account.queries';
import type {AccountRow} from './lock-account';

@Injectable()
export class Reauthenticator {
  constructor(
    private readonly db: Database,
    private readonly limits: RateLimits,
  ) {}

  /** A wrong password is 403, since 401 would sign the caller out. */
  async check(
    {accountId, address}: MemberCaller,
    password: string,
    field = 'password',
  ): Promise<AccountRow> {
    const account = await ownAccount(this.db, accountId);
    const isRight = await this.limits.passwordAttempt(
      {who: accountId, address},
      () => verifyPassword(account.passwordHash, password),
    );
    if (!isRight) {
      throw new Refusal('wrong_password', {field});
    }
    return account;
  }
}
