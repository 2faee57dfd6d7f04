import {and, eq, isNotNull, isNull, or, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {accounts} from '../../../accounts/accounts.tables';
import {isHeldAt} from '../../../subscriptions/conditions';
import {subscriptions} from '../../../subscriptions/subscriptions.tables';
import type {ImportContext} from '../import-context';

const added = alias(subscriptions, 'added');

/**
 * Gives a family the imported periods that continue one that it has linked, or
 * share its seat. Left unlinked, they would take a second seat and have no card.
 */
export async function passToLinkedFamilies(
  {tx, moment}: ImportContext,
  importedIds: string[],
): Promise<void> {
  const followsLinked = and(
    sql`${added.id} = any(${sql.param(importedIds)})`,
    isNull(added.accountId),
    isNotNull(subscriptions.accountId),
    eq(subscriptions.onSitePersonId, added.onSitePersonId),
    or(
      eq(subscriptions.chainId, added.chainId),
      and(
        isHeldAt(moment.now),
        sql`${subscriptions.slotIds} && ${added.slotIds}`,
      ),
    ),
  );
  await tx.execute(sql`
    select from ${accounts}
    where id in (select subscriptions.account_id from subscriptions, subscriptions added where ${followsLinked})
    order by id for no key update`);
  await tx.execute(sql`
    update subscriptions added
    set account_id = subscriptions.account_id, beneficiary_id = subscriptions.beneficiary_id
    from subscriptions where ${followsLinked}`);
}
