import {
  checkRoomInFamily,
  isAdult,
  isSamePerson,
} from '@douz/domain/rules/people';
import {eq, sql} from 'drizzle-orm';
import {beneficiaries} from '../beneficiaries/beneficiaries.tables';
import type {Transaction} from '../database/database';
import {onlyRow} from '../database/rows';
import type {Moment} from '../time/network-clock';

/**
 * The id of the family's beneficiary for someone registered on site. The counter's
 * record is copied and not moved, so that it is whole if the account is deleted.
 */
export async function joinFamily(
  tx: Transaction,
  accountId: string,
  person: typeof beneficiaries.$inferSelect,
  {now, today}: Moment,
): Promise<string> {
  const family = await tx
    .select()
    .from(beneficiaries)
    .where(eq(beneficiaries.accountId, accountId));
  const known = family.find(relative => isSamePerson(relative, person));
  if (known) {
    return known.id;
  }
  checkRoomInFamily(family.length);
  const {fullName, searchName, birthDate, photoSetAt} = person;
  const relation = isAdult(birthDate, today) ? 'other' : 'child';
  const {id} = onlyRow(
    await tx
      .insert(beneficiaries)
      .values({
        accountId,
        fullName,
        searchName,
        birthDate,
        photoSetAt,
        relation,
        createdAt: now,
      })
      .returning(),
  );
  await tx.execute(sql`
    insert into photos (beneficiary_id, jpeg)
    select ${id}, jpeg from photos where beneficiary_id = ${person.id}`);
  return id;
}
