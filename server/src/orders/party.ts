import type {Basket} from '@douz/domain/contracts/orders';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {found} from '@douz/domain/failures/refusal';
import type {Applicant} from '@douz/domain/rules/checkout';
import {sharedPlanId} from '@douz/domain/rules/renewal';
import {eq} from 'drizzle-orm';
import {beneficiaries} from '../beneficiaries/beneficiaries.tables';
import type {Queryable} from '../database/database';
import {subscriptionsWithIds} from '../subscriptions/subscription.queries';
import type {Moment} from '../time/network-clock';

type Person = Pick<Applicant, 'id' | 'fullName' | 'birthDate'>;

/** Who wants which slots of a plan. */
export interface Party {
  planId: string;
  people: Omit<Applicant, 'holdings'>[];
}

export function renewingParty(
  renewed: readonly Subscription[],
  family: readonly Person[],
): Party {
  return {
    planId: sharedPlanId(renewed),
    people: renewed.map(renews => ({
      ...found(family.find(({id}) => id === renews.beneficiaryId)),
      slotIds: renews.slotIds,
      renews,
    })),
  };
}

function pick<Row extends {id: string}>(ids: string[], rows: Row[]): Row[] {
  return ids.map(id => found(rows.find(row => row.id === id)));
}

/** Another account's people and subscriptions are not found. */
export async function partyOf(
  db: Queryable,
  accountId: string,
  basket: Basket,
  moment: Moment,
): Promise<Party> {
  const {
    planId,
    slotIds = [],
    beneficiaryIds = [],
    renewSubscriptionIds,
  } = basket;
  const family = await db
    .select()
    .from(beneficiaries)
    .where(eq(beneficiaries.accountId, accountId));

  if (renewSubscriptionIds) {
    const named = await subscriptionsWithIds(db, renewSubscriptionIds, moment);
    const own = named.filter(each => each.accountId === accountId);
    return renewingParty(pick(renewSubscriptionIds, own), family);
  }
  return {
    planId: found(planId),
    people: pick(beneficiaryIds, family).map(person => ({...person, slotIds})),
  };
}
