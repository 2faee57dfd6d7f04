import type {Account} from '@douz/domain/contracts/account';
import {Refusal} from '@douz/domain/failures/refusal';
import {channelOf} from '@douz/domain/rules/sign-in';
import {toIso} from '@douz/domain/rules/time';
import {and, desc, eq, sql} from 'drizzle-orm';
import type {Queryable} from '../database/database';
import {prepared} from '../database/prepared';
import {onlyRow} from '../database/rows';
import {accounts} from './accounts.tables';
import type {AccountRow} from './lock-account';

const MOST_ACCOUNTS_TRIED = 10;

export const accountWithId = prepared(db =>
  db
    .select()
    .from(accounts)
    .where(eq(accounts.id, sql.placeholder('id')))
    .prepare('account_with_id'),
);

/** The caller's account, which may have been deleted since the guard saw it. */
export async function ownAccount(
  db: Queryable,
  id: string,
): Promise<AccountRow> {
  const [account] = await accountWithId(db).execute({id});
  if (!account) {
    throw new Refusal('unauthenticated');
  }
  return account;
}

/** One row at most, since only a confirmed contact has an owner. */
export function ownerOf(db: Queryable, contact: string) {
  return db
    .select()
    .from(accounts)
    .where(
      channelOf(contact) === 'email'
        ? eq(accounts.email, contact)
        : and(eq(accounts.phone, contact), eq(accounts.phoneConfirmed, true)),
    );
}

/** Several accounts can give one phone number. Its owner comes first. */
export function accountsGiving(
  db: Queryable,
  contact: string,
): Promise<AccountRow[]> {
  const column =
    channelOf(contact) === 'email' ? accounts.email : accounts.phone;
  return db
    .select()
    .from(accounts)
    .where(eq(column, contact))
    .orderBy(desc(accounts.phoneConfirmed), accounts.createdAt)
    .limit(MOST_ACCOUNTS_TRIED);
}

export async function updateAccount(
  db: Queryable,
  id: string,
  values: Partial<AccountRow>,
): Promise<AccountRow> {
  return onlyRow(
    await db
      .update(accounts)
      .set(values)
      .where(eq(accounts.id, id))
      .returning(),
  );
}

export function accountView(account: AccountRow): Account {
  return {
    id: account.id,
    // Douz signs people in itself, so there is no second identity.
    authUid: account.id,
    fullName: account.fullName,
    email: account.email,
    phone: account.phone,
    phoneConfirmed: account.phoneConfirmed,
    birthDate: account.birthDate,
    theme: account.theme,
    language: account.language,
    createdAt: toIso(account.createdAt),
    deletedAt: null,
  };
}
