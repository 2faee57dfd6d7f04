// Signed-in callers, written straight to the database: passwords are slow on purpose.
import {randomUUID} from 'node:crypto';
import {foldText} from '@douz/domain/text/search';
import {gates} from '../../src/access/access.tables';
import {accounts} from '../../src/accounts/accounts.tables';
import {beneficiaries} from '../../src/beneficiaries/beneficiaries.tables';
import {drawSecret, fingerprintOf} from '../../src/secrets/bearer-secrets';
import {SessionsService} from '../../src/secrets/sessions.service';
import {staff} from '../../src/staff/staff.tables';
import {clientOf} from './client';

async function insert(world, table, values) {
  const [row] = await world.db
    .insert(table)
    .values({createdAt: world.clock.now(), ...values})
    .returning();
  return row;
}

/** Ten years old at START, unless told otherwise. */
export function addPerson(
  world,
  member,
  {
    fullName = 'Yassine Alaoui',
    birthDate = '2016-06-15',
    relation = 'child',
  } = {},
) {
  const searchName = foldText(fullName);
  return insert(world, beneficiaries, {
    accountId: member.id,
    fullName,
    searchName,
    birthDate,
    relation,
  });
}

/** A client, with the account's columns and its `self` beneficiary. */
export async function addMember(world, values = {}) {
  const account = await insert(world, accounts, {
    fullName: 'Amina Alaoui',
    email: `${randomUUID()}@example.com`,
    phone: '+212612345678',
    birthDate: '1988-04-12',
    passwordHash: 'none',
    language: 'en',
    ...values,
  });
  const self = await addPerson(world, account, {...account, relation: 'self'});
  const token = await world.server
    .get(SessionsService)
    .openForMember(world.db, account.id);
  return {...account, self, ...clientOf(world.url, token)};
}

export async function addStaff(world, role, facilityId = null) {
  const row = await insert(world, staff, {
    fullName: `Samir the ${role}`,
    email: `${randomUUID()}@example.com`,
    role,
    facilityId,
  });
  const token = await world.server
    .get(SessionsService)
    .openForStaff(world.db, row.id);
  return {...row, ...clientOf(world.url, token)};
}

export async function addGate(world, facilityId) {
  const key = drawSecret('gate');
  const row = await insert(world, gates, {
    facilityId,
    name: 'Entrance',
    fingerprint: fingerprintOf(key),
  });
  const client = clientOf(world.url, key);
  const scan = async (token, scanId = randomUUID()) =>
    (await client.post('/gate/scans', {scanId, token})).body;
  return {...row, ...client, scan};
}
