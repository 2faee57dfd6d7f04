// Through HTTP and the import's own process.
import {startStack} from '@douz/dev/server/stack';
import {
  LARGEST_IMPORT_BYTES,
  MOST_IMPORT_ROWS,
} from '@douz/domain/contracts/imports';
import {languages} from '@douz/domain/contracts/values';
import {strToU8} from 'fflate';
import {expect, onTestFinished, test} from 'vitest';
import {lockCatalogue} from '../../../src/staff/catalogue/lock-catalogue';
import {addStaff} from '../../support/callers';
import {clientOf, ok, refused} from '../../support/client';
import {startWorld} from '../../support/world';
import {
  emptyOffice,
  headerOf,
  problemsOf,
  sample,
  stockedOffice,
  storedMembers,
  talliesOf,
  workbookWithSheet,
} from './support';

const world = startWorld();

const upload = (client, file, type = 'application/octet-stream') =>
  client.post(
    '/staff/imports?kind=members&mode=apply&fileName=liste.csv',
    file,
    {'content-type': type},
  );

async function outcome(client, {id}) {
  const read = () => ok(client.get(`/staff/imports/${id}`));
  await expect
    .poll(async () => (await read()).status, {timeout: 55_000, interval: 200})
    .not.toBe('running');
  return read();
}

test('two servers take the same file at once, and each tells the other’s progress', async () => {
  const {admin} = await stockedOffice(world);
  const second = await startStack({
    databaseUrl: world.databaseUrl,
    clock: world.clock,
  });
  onTestFinished(second.stop);
  const elsewhere = clientOf(second.url, admin.token);

  const [here, there] = await Promise.all(
    [admin, elsewhere].map(client => ok(upload(client, sample('members')))),
  );
  expect(here).toMatchObject({
    status: 'running',
    fileName: 'liste.csv',
    report: null,
  });
  const runs = await Promise.all([
    outcome(elsewhere, here),
    outcome(admin, there),
  ]);

  expect(runs).toMatchObject([
    {status: 'applied', percent: 100},
    {status: 'applied', percent: 100},
  ]);
  expect(runs.map(run => talliesOf(run).members[0]).sort()).toEqual([0, 3]);
  expect(await storedMembers(world)).toHaveLength(3);
});

test('three imports can wait; if the server stops, they are interrupted', async () => {
  const {admin} = await stockedOffice(world);
  const second = await startStack({
    databaseUrl: world.databaseUrl,
    clock: world.clock,
  });
  const send = () =>
    upload(clientOf(second.url, admin.token), sample('members'));
  const {run, fourth} = await world.db.transaction(async tx => {
    await lockCatalogue(tx);
    const answers = [await send(), await send(), await send(), await send()];
    await second.stop();
    return {run: answers[0].body, fourth: answers[3]};
  });

  expect(fourth).toMatchObject(refused(429, 'rate_limited'));
  expect(
    await world.query("select from imports where status = 'running'"),
  ).toEqual([]);
  expect((await outcome(admin, run)).status).toBe('interrupted');
  expect(await storedMembers(world)).toEqual([]);
});

test('so is one whose server died without a word', async () => {
  const office = await emptyOffice(world);
  const run = await office.members('');
  await world.query(`update imports set status = 'running'`);
  world.setTime('2027-03-01T10:01:00Z');
  expect((await outcome(office.admin, run)).status).toBe('interrupted');
});

test('a sheet that exhausts the memory is refused, and the server lives on', async () => {
  const admin = await addStaff(world, 'admin');
  const farCorner =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  const run = await ok(
    upload(admin, await workbookWithSheet(() => strToU8(farCorner))),
  );
  expect(problemsOf(await outcome(admin, run))).toEqual(['too_much_data']);
});

test('a small archive that unpacks past the limit is refused', async () => {
  const office = await emptyOffice(world);
  const bomb = await workbookWithSheet(() => new Uint8Array(81_000_000));
  expect(bomb.length).toBeLessThan(1_000_000);
  expect(problemsOf(await office.members(bomb))).toEqual(['too_much_data']);
});

test('too many rows, too many bytes and the wrong content type are refused', async () => {
  const {admin, members} = await emptyOffice(world);
  const rows = 'x,,,,,,,,,\n'.repeat(MOST_IMPORT_ROWS + 1);
  const oversized = await world.server.inject({
    method: 'POST',
    url: '/staff/imports',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/octet-stream',
    },
    payload: Buffer.alloc(LARGEST_IMPORT_BYTES + 1),
  });

  expect(problemsOf(await members(headerOf('members') + rows))).toEqual([
    'too_many_rows',
  ]);
  expect(oversized.json().code).toBe('too_large');
  expect(await upload(admin, sample('members'), 'text/csv')).toMatchObject(
    refused(415, 'unsupported_type'),
  );
});

test('problems are all counted, and the first 200 listed', async () => {
  const {members} = await emptyOffice(world);
  const {report} = await members(headerOf('members') + 'Ali\n'.repeat(100));
  expect([report.problemCount, report.problems.length]).toEqual([500, 200]);
});

test.each(languages)(
  'the templates in %s are read back as empty tables',
  async language => {
    const office = await emptyOffice(world);
    for (const name of [
      'catalogue.xlsx',
      'facilities.csv',
      'plans.csv',
      'slots.csv',
      'members.xlsx',
      'members.csv',
    ]) {
      const {bytes} = await office.admin.get(
        `/staff/imports/templates/${name}`,
        {'accept-language': language},
      );
      const kind = name.startsWith('members') ? 'members' : 'catalogue';
      expect(problemsOf(await office[kind](bytes))).toEqual(['no_rows']);
    }
  },
);
