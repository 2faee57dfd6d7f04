import {randomInt} from 'node:crypto';
import type {Challenge, CodeAnswer} from '@douz/domain/contracts/auth';
import {Refusal} from '@douz/domain/failures/refusal';
import {channelOf, CODE_LIFETIME, CODE_TRIES} from '@douz/domain/rules/sign-in';
import {DAY, HOUR, MINUTE} from '@douz/domain/rules/time';
import {drawOneTimeCode} from '@douz/domain/text/codes';
import {Inject, Injectable} from '@nestjs/common';
import {and, eq, gt, lte, not, sql, type SQL} from 'drizzle-orm';
import {Database, type Transaction} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {enqueueJob} from '../../jobs/enqueue';
import {Scheduled} from '../../jobs/on-job';
import {addressBlockOf} from '../../limits/address-block';
import {RateLimits} from '../../limits/rate-limits.service';
import {channelsOf} from '../../notifications/sms-sender';
import {keyedHash} from '../../secrets/keyed-hash';
import {SETTINGS, type Settings} from '../../settings/settings';
import {NetworkClock} from '../../time/network-clock';
import {lockAccount} from '../lock-account';
import {challenges, type ChallengeRow} from './challenges.tables';

const per = 15 * MINUTE;
const BY_ADDRESS = {name: 'code-address', most: 1000, per};
const BY_CONTACT = {name: 'code', most: 5, per};
const BY_CONTACT_DAILY = {name: 'code-daily', most: 20, per: DAY};
// An account can have an SMS sent to any number, at the operator's cost.
const BY_ACCOUNT = {name: 'code-account', most: 10, per: DAY};
const WRONG_BY_ADDRESS = {name: 'wrong-code-address', most: 300, per};

const RESENDABLE_AFTER_EXPIRY = HOUR;

type Wanted = Omit<
  typeof challenges.$inferInsert,
  'id' | 'codeHash' | 'triesLeft' | 'expiresAt'
>;

export const wrongCode = () => new Refusal('wrong_code', {field: 'code'});

/** Does the same work for every contact. Only the job that sends a code looks up its owner. */
@Injectable()
export class CodesService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly limits: RateLimits,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Comes before `issue`, and before any slow work for it. */
  async checkAllowed(
    {contact, accountId}: Pick<Wanted, 'contact' | 'accountId'>,
    address: string,
  ): Promise<void> {
    if (!channelsOf(this.settings).includes(channelOf(contact))) {
      throw new Refusal('channel_unavailable', {field: 'identifier'});
    }
    await this.limits.spend(BY_ADDRESS, addressBlockOf(address));
    await this.limits.spend(BY_CONTACT, contact);
    await this.limits.spend(BY_CONTACT_DAILY, contact);
    if (accountId) {
      await this.limits.spend(BY_ACCOUNT, accountId);
    }
  }

  issue(wanted: Wanted, replaced?: ChallengeRow): Promise<Challenge> {
    const expiresAt = this.clock.now() + CODE_LIFETIME;
    return this.db.transaction(async tx => {
      if (wanted.accountId) {
        await lockAccount(tx, wanted.accountId);
      }
      if (replaced) {
        await this.useUp(tx, replaced);
      }
      const {id: challengeId} = onlyRow(
        await tx
          .insert(challenges)
          .values({...wanted, triesLeft: CODE_TRIES, expiresAt})
          .returning(),
      );
      await enqueueJob(tx, 'send_code', {challengeId}, 'urgent');
      return {challengeId};
    });
  }

  /** The earlier code stops working. */
  async resend({challengeId}: Challenge, address: string): Promise<Challenge> {
    const [earlier] = await this.db
      .select()
      .from(challenges)
      .where(and(eq(challenges.id, challengeId), not(this.isStale())));
    if (!earlier) {
      throw wrongCode();
    }
    const {id, codeHash, ...wanted} = earlier;
    await this.checkAllowed(earlier, address);
    return this.issue(wanted, earlier);
  }

  /** Draws the code only as it is sent, so that the job queue never holds one. */
  async draw({id}: ChallengeRow): Promise<string | undefined> {
    const code = drawOneTimeCode(randomInt);
    const {rowCount} = await this.db
      .update(challenges)
      .set({codeHash: this.hashOf(id, code)})
      .where(this.isOpen(id));
    return rowCount ? code : undefined;
  }

  /** Spends one try, outside any transaction so that a refusal cannot give it back. */
  async verify(
    {challengeId, code}: CodeAnswer,
    fits: SQL,
    address: string,
  ): Promise<ChallengeRow> {
    const giveBack = await this.limits.spend(
      WRONG_BY_ADDRESS,
      addressBlockOf(address),
    );
    const [challenge] = await this.db
      .update(challenges)
      .set({triesLeft: sql`${challenges.triesLeft} - 1`})
      .where(and(this.isOpen(challengeId), fits))
      .returning();
    if (challenge?.codeHash !== this.hashOf(challengeId, code)) {
      throw wrongCode();
    }
    await giveBack();
    return challenge;
  }

  /** Of two requests that verified one code together, only one gets past this. */
  async useUp(tx: Transaction, {id}: ChallengeRow): Promise<void> {
    const {rowCount} = await tx.delete(challenges).where(eq(challenges.id, id));
    if (!rowCount) {
      throw wrongCode();
    }
  }

  @Scheduled('forget_stale_codes', 30)
  async forgetStale(): Promise<void> {
    await this.db.delete(challenges).where(this.isStale());
  }

  private isOpen(id: string) {
    return and(
      eq(challenges.id, id),
      gt(challenges.triesLeft, 0),
      gt(challenges.expiresAt, this.clock.now()),
    );
  }

  private isStale() {
    return lte(
      challenges.expiresAt,
      this.clock.now() - RESENDABLE_AFTER_EXPIRY,
    );
  }

  private hashOf(id: string, code: string): string {
    return keyedHash(this.settings.hashSecret, id, code);
  }
}
