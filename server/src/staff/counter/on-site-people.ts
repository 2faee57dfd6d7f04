import {randomUUID} from 'node:crypto';
import type {OnSiteRegistration} from '@douz/domain/contracts/counter';
import {found} from '@douz/domain/failures/refusal';
import type {Instant} from '@douz/domain/rules/time';
import {foldText} from '@douz/domain/text/search';
import {and, eq, isNull, sql} from 'drizzle-orm';
import {lockAccountIfAny} from '../../accounts/lock-account';
import {beneficiaries} from '../../beneficiaries/beneficiaries.tables';
import type {Transaction} from '../../database/database';
import {lockName} from '../../database/named-lock';
import {expireLapsedOrders} from '../../orders/order-state';

export function newcomerOf(
  {fullName, birthDate, phone}: OnSiteRegistration,
  createdAt: Instant,
) {
  return {
    id: randomUUID(),
    fullName,
    searchName: foldText(fullName),
    birthDate,
    phone,
    relation: 'other' as const,
    createdAt,
  };
}

/**
 * Someone with the same name and birth date at this facility is the same person,
 * unless both gave a phone number and they differ.
 */
export async function lockNamesake(
  tx: Transaction,
  facilityId: string,
  {searchName, birthDate, phone}: ReturnType<typeof newcomerOf>,
) {
  await lockName(tx, `${facilityId} ${searchName} ${birthDate}`);
  const namesakes = await tx
    .select()
    .from(beneficiaries)
    .where(
      and(
        isNull(beneficiaries.accountId),
        eq(beneficiaries.searchName, searchName),
        eq(beneficiaries.birthDate, birthDate),
        sql`exists(select from subscriptions
          where on_site_person_id = beneficiaries.id and facility_id = ${facilityId})`,
      ),
    )
    .for('no key update');
  return namesakes.find(
    person => !phone || !person.phone || person.phone === phone,
  );
}

export async function lockPerson(
  tx: Transaction,
  {id, accountId}: {id: string; accountId: string | null},
  now: Instant,
) {
  const account = await lockAccountIfAny(tx, accountId);
  const [person] = await tx
    .select()
    .from(beneficiaries)
    .where(eq(beneficiaries.id, id))
    .for('no key update');
  if (account) {
    await expireLapsedOrders(tx, now, account.id);
  }
  return found(person);
}
