import {spawn} from 'node:child_process';
import {once} from 'node:events';
import axios from 'axios';
import {expect, onTestFinished, test, vi} from 'vitest';
import {actAsMember, logIn} from '../src/backstage/member';
import {serverBackstage} from '../src/backstage/server-backstage';
import {readClock} from '../src/backstage/time';
import {createScratchDatabase, dropDatabase} from '../src/database';
import {familyHolder} from '../src/sample/logins';
import {freePort} from '../src/server/loopback';
import {fromRoot} from '../src/web/folders';

const SLOW = {timeout: 240_000};

/** What `npm run dev:server` runs. */
function runServerCommand(env) {
  const child = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'src/commands/server.ts'],
    {
      cwd: fromRoot('dev'),
      env: {...process.env, ...env},
    },
  );
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', text => (output += text));
  }
  function interrupt() {
    child.kill('SIGINT');
    return exitCode;
  }
  onTestFinished(interrupt);
  const printed = text =>
    vi.waitFor(() => expect(output).toContain(text), {timeout: 100_000});
  return {exitCode, interrupt, printed};
}

async function missingDatabase() {
  const url = await createScratchDatabase();
  await dropDatabase(url);
  onTestFinished(() => dropDatabase(url));
  return url;
}

async function placeServerOn(DATABASE_URL) {
  const env = {
    DATABASE_URL,
    PORT: await freePort(),
    DEV_PORT: await freePort(),
  };
  const controlsUrl = `http://127.0.0.1:${env.DEV_PORT}`;
  const apiUrl = `http://127.0.0.1:${env.PORT}`;
  return {env, controlsUrl, backstage: serverBackstage({apiUrl, controlsUrl})};
}

test(
  'creates and seeds its database once, and answers the dev controls',
  SLOW,
  async () => {
    const {env, controlsUrl, backstage} = await placeServerOn(
      await missingDatabase(),
    );
    const controls = axios.create({
      baseURL: controlsUrl,
      proxy: false,
      validateStatus: null,
    });

    const first = runServerCommand(env);
    await first.printed('Test logins');
    const {holders, staff, gates, cmiStoreKey} = (await controls.get('/seed'))
      .data;
    const facilityIds = new Set(
      (await backstage.http.get('/facilities')).data.map(({id}) => id),
    );
    const placesOf = rows => new Set(rows.map(({facilityId}) => facilityId));
    expect(placesOf(gates)).toEqual(facilityIds);
    expect(placesOf(staff.filter(({role}) => role === 'cashier'))).toEqual(
      facilityIds,
    );
    expect(cmiStoreKey).toEqual(expect.any(String));
    for (const role of ['admin', 'manager', 'cashier', 'guard']) {
      const {email, password} = staff.find(person => person.role === role);
      expect(
        (await backstage.http.post('/staff/login', {email, password})).data,
      ).toHaveProperty('token');
    }

    const holder = actAsMember(backstage, await logIn(backstage, holders[0]));
    const {invoices, visits} = (await holder.http.get('/account/export')).data;
    expect(invoices).toHaveLength(12);
    expect(new Set(visits.map(({result}) => result))).toEqual(
      new Set(['granted']),
    );

    await backstage.http.post('/auth/otp', {identifier: holders[0].email});
    expect(await backstage.inbox()).toContainEqual(
      expect.objectContaining({
        channel: 'email',
        to: holders[0].email,
        text: expect.stringMatching(/\s\d{6}\s/),
      }),
    );

    await controls.post('/clock', {now: '2031-05-01T10:00:00Z'});
    await controls.post('/clock', {advanceSeconds: 73 * 3600});
    expect((await controls.post('/clock', {now: 'noon'})).status).toBe(400);
    expect((await readClock(backstage)).today).toBe('2031-05-04');
    expect(await first.interrupt()).toBe(0);

    await runServerCommand(env).printed('Test logins');
    expect((await holder.http.get('/invoices')).data).toEqual(invoices);
  },
);

test(
  'two started together on one database share its samples and its inbox',
  SLOW,
  async () => {
    const url = await missingDatabase();
    const servers = [await placeServerOn(url), await placeServerOn(url)];
    await Promise.all(
      servers.map(({env}) => runServerCommand(env).printed('Test logins')),
    );

    await servers[0].backstage.http.post('/auth/otp', {
      identifier: familyHolder.email,
    });
    for (const {backstage} of servers) {
      expect(await backstage.inbox()).toContainEqual(
        expect.objectContaining({
          to: familyHolder.email,
          text: expect.stringMatching(/\s\d{6}\s/),
        }),
      );
    }
  },
);

test('without PostgreSQL it stops, and says what to do', SLOW, async () => {
  const address = `127.0.0.1:${await freePort()}`;
  const command = runServerCommand({
    DATABASE_URL: `postgres://douz:secret@${address}/douz`,
  });

  expect(await command.exitCode).toBe(1);
  await command.printed(`postgres://douz:***@${address}/douz`);
  await command.printed('npm run dev:app');
});
