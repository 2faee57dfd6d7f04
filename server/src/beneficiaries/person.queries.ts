import type {NewBeneficiary} from '@douz/domain/contracts/beneficiaries';
import {found} from '@douz/domain/failures/refusal';
import type {Instant} from '@douz/domain/rules/time';
import {foldText} from '@douz/domain/text/search';
import {and, eq, ne, sql, type SQL} from 'drizzle-orm';
import {lockAccount} from '../accounts/lock-account';
import type {Transaction} from '../database/database';
import {prepared} from '../database/prepared';
import {onlyRow} from '../database/rows';
import {beneficiaries, photos} from './beneficiaries.tables';

export type PersonRow = typeof beneficiaries.$inferSelect;

const inFamily = eq(beneficiaries.accountId, sql.placeholder('accountId'));

/** The holder, then the others in the order they were added. */
export const familyOfAccount = prepared(db =>
  db
    .select()
    .from(beneficiaries)
    .where(inFamily)
    .orderBy(
      ne(beneficiaries.relation, 'self'),
      beneficiaries.createdAt,
      beneficiaries.birthDate,
      beneficiaries.id,
    )
    .prepare('family_of_account'),
);

export const familyPhoto = prepared(db =>
  db
    .select({jpeg: photos.jpeg})
    .from(photos)
    .innerJoin(beneficiaries, eq(beneficiaries.id, photos.beneficiaryId))
    .where(and(inFamily, eq(beneficiaries.id, sql.placeholder('id'))))
    .prepare('family_photo'),
);

export async function insertPerson(
  tx: Transaction,
  accountId: string,
  {fullName, birthDate, relation}: NewBeneficiary,
  createdAt: Instant,
): Promise<PersonRow> {
  const searchName = foldText(fullName);
  return onlyRow(
    await tx
      .insert(beneficiaries)
      .values({accountId, fullName, searchName, birthDate, relation, createdAt})
      .returning(),
  );
}

async function lockInFamily(
  tx: Transaction,
  accountId: string,
  who: SQL,
): Promise<PersonRow> {
  await lockAccount(tx, accountId);
  const [person] = await tx
    .select()
    .from(beneficiaries)
    .where(and(eq(beneficiaries.accountId, accountId), who))
    .for('no key update');
  return found(person);
}

/** Locks the account, then the person. Someone of another family is not found. */
export const lockRelative = (tx: Transaction, accountId: string, id: string) =>
  lockInFamily(tx, accountId, eq(beneficiaries.id, id));

export const lockHolder = (tx: Transaction, accountId: string) =>
  lockInFamily(tx, accountId, eq(beneficiaries.relation, 'self'));
