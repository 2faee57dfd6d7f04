import type {LinkRequest} from '@douz/domain/contracts/subscriptions';
import {Refusal} from '@douz/domain/failures/refusal';
import {
  linkLock,
  mismatchRefusal,
  withMismatch,
} from '@douz/domain/rules/linking';
import type {Instant} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {eq, inArray, sql, type SQL} from 'drizzle-orm';
import {lockAccount} from '../accounts/lock-account';
import {beneficiaries} from '../beneficiaries/beneficiaries.tables';
import {Database, type Transaction} from '../database/database';
import {NetworkClock} from '../time/network-clock';
import {isHeldAt} from './conditions';
import {joinFamily} from './linked-person';
import {
  linkMismatches,
  subscriptions,
  type SubscriptionRow,
} from './subscriptions.tables';

/** Locks the counter's record, so that guesses at one reference take turns. */
async function lockRegistration(tx: Transaction, reference: string) {
  const matches = eq(subscriptions.reference, reference);
  const [person] = await tx
    .select()
    .from(beneficiaries)
    .where(
      eq(
        beneficiaries.id,
        tx
          .select({id: subscriptions.onSitePersonId})
          .from(subscriptions)
          .where(matches),
      ),
    )
    .for('no key update');
  const [subscription] = await tx.select().from(subscriptions).where(matches);
  return {person, subscription};
}

/**
 * A registration's renewals, and the person's other periods in the same slots:
 * split between two records, they would take two seats.
 */
function linkedAlong(
  {id, onSitePersonId, chainId}: SubscriptionRow,
  now: Instant,
): SQL {
  const unlinked = sql`on_site_person_id = ${onSitePersonId} and account_id is null`;
  return sql`${unlinked} and chain_id in (
    select chain_id from subscriptions
    where ${unlinked} and (id = ${id} or ${isHeldAt(now)} and slot_ids && array(
      select unnest(slot_ids) from subscriptions where chain_id = ${chainId} and ${isHeldAt(now)}
    ))
  )`;
}

@Injectable()
export class LinkingService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  /** Gives the subscription's id. */
  async link(accountId: string, request: LinkRequest): Promise<string> {
    const outcome = await this.db.transaction(tx =>
      this.attempt(tx, accountId, request),
    );
    if (outcome instanceof Refusal) {
      throw outcome;
    }
    return outcome;
  }

  /** Returns its refusal, since throwing would roll back the count of mismatches. */
  private async attempt(
    tx: Transaction,
    accountId: string,
    {reference, birthDate}: LinkRequest,
  ): Promise<string | Refusal> {
    await lockAccount(tx, accountId);
    const {person, subscription} = await lockRegistration(tx, reference);
    const moment = this.clock.read();
    const keys = [accountId, reference];
    const tallies = await tx
      .select()
      .from(linkMismatches)
      .where(inArray(linkMismatches.key, keys));

    const lock = linkLock(tallies, moment.now);
    if (lock) {
      return lock;
    }
    if (subscription?.accountId && subscription.beneficiaryId) {
      return subscription.accountId === accountId
        ? subscription.id
        : new Refusal('already_linked');
    }
    if (!subscription || !person) {
      return new Refusal('reference_not_found');
    }
    if (person.birthDate !== birthDate) {
      const counted = keys.map(key => ({
        key,
        ...withMismatch(
          tallies.find(tally => tally.key === key),
          moment.now,
        ),
      }));
      await tx
        .insert(linkMismatches)
        .values(counted)
        .onConflictDoUpdate({
          target: linkMismatches.key,
          set: {count: sql`excluded.count`, lastAt: sql`excluded.last_at`},
        });
      return mismatchRefusal(counted, moment.now);
    }

    await tx
      .update(subscriptions)
      .set({
        accountId,
        beneficiaryId: await joinFamily(tx, accountId, person, moment),
      })
      .where(linkedAlong(subscription, moment.now));
    return subscription.id;
  }
}
