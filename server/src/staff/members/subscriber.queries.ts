import type {Scope} from '@douz/domain/contracts/money';
import {found} from '@douz/domain/failures/refusal';
import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {accounts} from '../../accounts/accounts.tables';
import {beneficiaries, photos} from '../../beneficiaries/beneficiaries.tables';
import type {Queryable} from '../../database/database';
import {ofMember, ofRecord} from '../../subscriptions/conditions';
import {subscriptions} from '../../subscriptions/subscriptions.tables';
import {inScope} from '../scope';

const onSite = alias(beneficiaries, 'on_site');

/**
 * The people behind subscriptions. Once a registration made on site is linked,
 * `person` is the family's record and `onSite` the counter's. Until then they are one.
 */
export function selectSubscribers(db: Queryable, where: SQL | undefined) {
  const {id, reference, facilityId, chainId} = subscriptions;
  return db
    .select({
      subscription: {id, reference, facilityId, chainId},
      person: beneficiaries,
      onSite,
      holder: {fullName: accounts.fullName, phone: accounts.phone},
    })
    .from(subscriptions)
    .innerJoin(beneficiaries, eq(beneficiaries.id, subscriptions.beneficiaryId))
    .leftJoin(onSite, eq(onSite.id, subscriptions.onSitePersonId))
    .leftJoin(accounts, eq(accounts.id, beneficiaries.accountId))
    .where(where);
}

export type Subscriber = Awaited<ReturnType<typeof selectSubscribers>>[number];

export const heldIn = (scope: Scope) =>
  inScope(subscriptions.facilityId, scope);

export interface MemberFile extends Subscriber {
  /** Every subscription in scope, of either record. */
  held: Subscriber['subscription'][];
}

/** By the id of either record. Someone with no subscription in scope is not found. */
export async function memberFile(
  db: Queryable,
  id: string,
  scope: Scope,
): Promise<MemberFile> {
  const rows = await selectSubscribers(db, ofMember(id, heldIn(scope))).orderBy(
    sql`beneficiaries.account_id is null`,
    // Separated parents may each have linked a registration of one child.
    sql`beneficiaries.id <> ${id}`,
    desc(subscriptions.createdAt),
  );
  return {
    ...found(rows[0]),
    onSite: rows.find(row => row.onSite)?.onSite ?? null,
    held: rows.map(row => row.subscription),
  };
}

export async function photoOfRecord(
  db: Queryable,
  id: string,
  scope: Scope,
): Promise<Buffer> {
  const [photo] = await db
    .select({jpeg: photos.jpeg})
    .from(photos)
    .where(
      and(
        eq(photos.beneficiaryId, id),
        sql`exists(select from subscriptions where ${ofRecord(id, heldIn(scope))})`,
      ),
    );
  return found(photo).jpeg;
}
