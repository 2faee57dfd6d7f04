// People made for one call, written straight to the database: passwords are slow on purpose.
import {randomUUID} from 'node:crypto';
import type {StaffRole} from '@douz/domain/contracts/staff';
import {drawSecret} from '@douz/server/secrets/bearer-secrets';
import {idOf} from '../numbering';
import type {Scene} from './example';

export const newEmail = () => `${randomUUID()}@douz.example`;

/** A signed-in holder with no subscription, and with everyone's password. */
export async function addHolder({pool, clock, family}: Scene) {
  const [holderId, email, token] = [
    randomUUID(),
    newEmail(),
    drawSecret('member'),
  ];
  await pool.query(
    `with account as (
      insert into accounts (full_name, email, phone, birth_date, password_hash, language, created_at)
      select 'Nadia Filali', $2, '+212700000000', '1985-05-20', password_hash, 'fr', $4 from accounts where id = $5
      returning *
    ), holder as (
      insert into beneficiaries (id, account_id, full_name, search_name, birth_date, relation, created_at)
      select $1, id, full_name, lower(full_name), birth_date, 'self', created_at from account
    )
    insert into member_sessions select fingerprint_of($3), id, created_at from account`,
    [
      holderId,
      email,
      token,
      new Date(clock.now()),
      idOf('account', family.number),
    ],
  );
  return {holderId, email, token};
}

/** A signed-in colleague of the numbered staff, with everyone's password. */
export async function hire({pool, clock, facility}: Scene, role: StaffRole) {
  const [id, email, token] = [randomUUID(), newEmail(), drawSecret('staff')];
  await pool.query(
    `with hired as (
      insert into staff (id, full_name, email, role, facility_id, password_hash, created_at)
      select $1, full_name, $2, role, facility_id, password_hash, $4 from staff where id = $5
      returning *
    )
    insert into staff_sessions select fingerprint_of($3), id, created_at from hired`,
    [
      id,
      email,
      token,
      new Date(clock.now()),
      idOf(role, role === 'admin' ? 0 : facility),
    ],
  );
  return {id, email, token};
}
