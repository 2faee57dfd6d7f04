import {Refusal} from '@douz/domain/failures/refusal';
import {MINUTE, SECOND} from '@douz/domain/rules/time';
import {Inject, Injectable} from '@nestjs/common';
import {getTableName} from 'drizzle-orm';
import {Pool} from 'pg';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {keyedHash} from '../secrets/keyed-hash';
import {SETTINGS, type Settings} from '../settings/settings';
import {NetworkClock} from '../time/network-clock';
import {addressBlockOf} from './address-block';
import {rateLimits} from './limits.tables';
import {turnsByKey} from './turns-by-key';

export interface Limit {
  name: string;
  most: number;
  /** In milliseconds. */
  per: number;
}

type Attempter = {who: string; address: string};

const per = 15 * MINUTE;
const WRONG_PASSWORDS = {name: 'password', most: 10, per};
// A mobile carrier puts thousands of people behind one address.
const WRONG_PASSWORDS_BY_ADDRESS = {name: 'password-address', most: 1000, per};

/** Counts in PostgreSQL, so that a limit holds across processes. */
@Injectable()
export class RateLimits {
  private readonly counters;
  private readonly inTurn = turnsByKey();

  constructor(
    pool: Pool,
    private readonly clock: NetworkClock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {
    this.counters = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix: '',
      // Each limit brings its own.
      points: 0,
      duration: 0,
    });
  }

  /** Counts one use or answers 429. Resolves to a function that gives the use back. */
  async spend(limit: Limit, subject: string): Promise<() => Promise<unknown>> {
    const now = this.clock.now();
    const window = Math.floor(now / limit.per);
    const key = `${limit.name}:${window}:${keyedHash(this.settings.hashSecret, subject)}`;
    const kept = {customDuration: limit.per / SECOND};
    const giveBack = () => this.counters.reward(key, 1, kept);

    const {consumedPoints} = await this.counters.penalty(key, 1, kept);
    if (consumedPoints > limit.most) {
      await giveBack();
      throw new Refusal('rate_limited', {
        retryAfterSeconds: Math.ceil(((window + 1) * limit.per - now) / SECOND),
      });
    }
    return giveBack;
  }

  /** One person's attempts take turns, so that right ones never fill the limit together. */
  passwordAttempt<Result>(
    attempter: Attempter,
    check: () => Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(attempter.who, () =>
      this.countIfWrong(attempter, check),
    );
  }

  /**
   * Only wrong passwords, for which `check` gives nothing, stay counted. Each is
   * counted before its check, so guesses sent at once cannot slip past together.
   */
  private async countIfWrong<Result>(
    {who, address}: Attempter,
    check: () => Promise<Result>,
  ): Promise<Result> {
    const spent = [];
    let wasWrong = false;
    try {
      spent.push(
        await this.spend(WRONG_PASSWORDS_BY_ADDRESS, addressBlockOf(address)),
      );
      spent.push(await this.spend(WRONG_PASSWORDS, who));
      const result = await check();
      wasWrong = !result;
      return result;
    } finally {
      if (!wasWrong) {
        await Promise.all(spent.map(giveBack => giveBack()));
      }
    }
  }
}
