// Ids, references and contacts that show whose something is.

const OF_FACILITY = `
  with facility as (select $1::uuid as id)
  select unnest(array[id::text, names ->> 'fr']) as mark from facilities join facility using (id)
  union select promotions.id::text from promotions join facility on facility_ids = array[facility.id]
  union select unnest(array[held.id::text, reference, beneficiary_id::text, account_id::text])
    from subscriptions held join facility on facility_id = facility.id
  ${[
    'plans',
    'slots',
    'closures',
    'gates',
    'staff',
    'orders',
    'invoices',
    'imports',
  ]
    .map(
      table =>
        `union select ${table}.id::text from ${table} join facility on facility_id = facility.id`,
    )
    .join('\n')}`;

const OF_FAMILY = `
  with account as (
    select accounts.* from accounts join member_sessions on account_id = id where fingerprint = fingerprint_of($1)
  )
  select unnest(array[id::text, email]) as mark from account
  ${['beneficiaries', 'subscriptions', 'orders']
    .map(
      table =>
        `union select ${table}.id::text from ${table} join account on account_id = account.id`,
    )
    .join('\n')}`;

async function marks(world, query, owner) {
  const rows = await world.query(query, [owner]);
  return rows.map(({mark}) => mark).filter(Boolean);
}

export const marksOfFacility = (world, id) => marks(world, OF_FACILITY, id);

export const marksOfFamily = (world, token) => marks(world, OF_FAMILY, token);
