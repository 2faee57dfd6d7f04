import {expect, test} from 'vitest';
import {startWorld} from '../support/world';

const world = startWorld();

const LARGE =
  '{beneficiaries,member_sessions,orders,subscriptions,seats,payments,invoices,visits}';
const DELETED_FROM =
  '{accounts,beneficiaries,facilities,plans,slots,promotions}';

test('no deletion has to read a large table to check a foreign key', async () => {
  const keys = await world.query(
    `select conname, exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]) as indexed
    from pg_constraint
    where contype = 'f' and conrelid = any($1::regclass[]) and confrelid = any($2::regclass[])`,
    [LARGE, DELETED_FROM],
  );
  expect(keys).not.toEqual([]);
  expect(keys.filter(({indexed}) => !indexed)).toEqual([]);
});
