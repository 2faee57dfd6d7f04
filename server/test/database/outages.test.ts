import {createScratchDatabase, dropDatabase} from '@douz/dev/database';
import {startStack} from '@douz/dev/server/stack';
import {sql} from 'drizzle-orm';
import {
  afterAll,
  beforeAll,
  expect,
  inject,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {
  Database,
  databaseOn,
  droppingSilent,
  openPool,
} from '../../src/database/database';
import {isOutage} from '../../src/database/outage';
import {Mailer} from '../../src/notifications/mailer';
import {applicant, signUp} from '../accounts/holders';
import {patiently} from '../production/deployment';
import {addMember} from '../support/callers';
import {clientOf, refused} from '../support/client';
import {startDatabaseLink} from '../support/database-link';

let databaseUrl;
let link;

beforeAll(async () => {
  databaseUrl = await createScratchDatabase(inject('templateUrl'));
  link = await startDatabaseLink(databaseUrl);
});

afterAll(async () => {
  await link.stop();
  await dropDatabase(databaseUrl);
});

async function startServer() {
  const env = {LOG_LEVEL: 'silent', SCHEDULED_JOBS: 'false'};
  const stack = await startStack({databaseUrl: link.url, env});
  onTestFinished(stack.stop);
  return {
    ...stack,
    db: stack.server.get(Database),
    anyone: clientOf(stack.url),
  };
}

test('without its database the server answers 503, then recovers unaided, jobs included', async () => {
  const world = await startServer();
  const member = await addMember(world);

  link.cut();
  for (const answer of [
    await member.get('/health'),
    await member.patch('/account', {theme: 'dark'}),
    await member.post('/auth/login', {
      identifier: member.email,
      password: 'a guess',
    }),
  ]) {
    expect(answer).toMatchObject(refused(503, 'unavailable'));
    expect(answer.headers.get('retry-after')).toBe('2');
  }

  link.restore();
  expect((await member.get('/health')).status).toBe(200);
  expect(await signUp(world)).toMatchObject({self: {relation: 'self'}});
});

test.each(['succeeds', 'fails'])(
  'a job that %s while the database is away runs again afterwards',
  async outcome => {
    const world = await startServer();
    const send = vi
      .spyOn(world.server.get(Mailer), 'send')
      .mockImplementationOnce(async () => {
        link.cut();
        if (outcome === 'fails') {
          throw new Error('The mail server is down too.');
        }
      });
    await world.anyone.post('/auth/signup', applicant());
    await vi.waitUntil(
      () => send.mock.calls.length && link.refusals() >= 5,
      patiently,
    );

    link.restore();
    await expect.poll(world.inbox.messages, patiently).toHaveLength(1);
  },
);

test('a server that stops finishes the job in hand and records it', async () => {
  const stack = await startStack({databaseUrl, env: {SCHEDULED_JOBS: 'false'}});
  const mailer = stack.server.get(Mailer);
  const stopped = new Promise(resolve => {
    vi.spyOn(mailer, 'send').mockImplementationOnce((...letter) => {
      resolve(stack.stop());
      return mailer.send(...letter);
    });
  });
  await clientOf(stack.url).post('/auth/signup', applicant());
  await stopped;

  const pool = openPool(databaseUrl);
  onTestFinished(() => pool.end());
  expect(stack.inbox.messages()).toHaveLength(1);
  expect((await pool.query('select from graphile_worker.jobs')).rows).toEqual(
    [],
  );
});

test('a row that stays locked gives 503 and not an endless wait', async () => {
  const world = await startServer();
  const member = await addMember(world);
  await world.db.transaction(async tx => {
    await tx.execute(sql`select from accounts for update`);
    expect(await member.patch('/account', {theme: 'dark'})).toMatchObject(
      refused(503, 'unavailable'),
    );
  });
  expect((await member.patch('/account', {theme: 'dark'})).status).toBe(200);
});

test.each(['at its start', 'half-way'])(
  'a transaction that hangs %s is an outage, writes nothing and costs the pool no place',
  async when => {
    const pool = droppingSilent(openPool(link.url, {max: 1}), 2000);
    onTestFinished(() => pool.end());
    const db = databaseOn(pool);
    await pool.query('select');

    if (when === 'at its start') {
      link.hang();
    }
    await expect(
      db.transaction(async tx => {
        await tx.execute(sql`insert into rate_limits values ('hung', 1)`);
        link.hang();
      }),
    ).rejects.toSatisfy(isOutage);

    const {rows} = await pool.query(
      "select from rate_limits where key = 'hung'",
    );
    expect(rows).toEqual([]);
  },
);

test('a faulty statement is no outage', async () => {
  const pool = openPool(databaseUrl);
  onTestFinished(() => pool.end());
  await expect(
    databaseOn(pool).execute(sql`select 1 / 0`),
  ).rejects.not.toSatisfy(isOutage);
});
