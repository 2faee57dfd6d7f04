import {once} from 'node:events';
import {request} from 'node:http';
import {parseEnv} from 'node:util';
import {freePort, LOOPBACK} from '@douz/dev/server/loopback';
import {expect, test, vi} from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import {readSettings} from '../../src/settings/settings';
import {patiently, prepareDeployment} from './deployment';

const deployment = prepareDeployment();

const settings = (more = {}) => ({
  ...deployment.env,
  PUBLIC_URL: 'https://douz.example',
  ...more,
});

// A connection made as the last process stops listening is left open until the end.
const isHealthy = ({url}) =>
  fetch(`${url}/health`, {signal: AbortSignal.timeout(10_000)}).then(
    ({ok}) => ok,
    () => false,
  );

function stop({child, ended}) {
  child.kill('SIGTERM');
  return ended;
}

test('servers that start together on an empty database migrate it once', async () => {
  const servers = await Promise.all(
    [1, 2].map(() => deployment.startServer(settings())),
  );
  const {rowCount} = await deployment.pool.query(
    'select from drizzle.__drizzle_migrations',
  );
  expect(rowCount).toBe(journal.entries.length);
  expect(await Promise.all(servers.map(isHealthy))).toEqual([true, true]);
  expect(await Promise.all(servers.map(stop))).toMatchObject([
    {code: 0},
    {code: 0},
  ]);
});

test.each(['1', '2'])(
  'on SIGTERM, %s process(es) finish the request in hand and exit cleanly',
  async PROCESSES => {
    const server = await deployment.startServer(settings({PROCESSES}));
    const slow = request(`${server.url}/auth/otp`, {
      method: 'POST',
      headers: {'content-type': 'application/json', expect: '100-continue'},
    });
    await once(slow, 'continue');

    const ended = stop(server);
    await expect.poll(() => isHealthy(server), patiently).toBe(false);
    slow.end(JSON.stringify({identifier: 'someone@example.com'}));

    const [response] = await once(slow, 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await ended).toMatchObject({code: 0});
  },
);

test('a server process that is killed is replaced', async () => {
  const server = await deployment.startServer(settings({PROCESSES: '2'}));
  const pids = () =>
    server.output().match(/(?<="pid":)\d+(?=.*A server process is ready)/g) ??
    [];
  await vi.waitUntil(() => pids().length === 2, patiently);

  process.kill(Number(pids()[0]), 'SIGKILL');

  await expect.poll(pids, patiently).toHaveLength(3);
  expect(await isHealthy(server)).toBe(true);
  expect(await stop(server)).toMatchObject({code: 0});
});

test('a port in use stops it', async () => {
  const PORT = new URL(deployment.env.SMTP_URL).port;
  expect(
    await deployment.run('main.js', settings({PORT, PROCESSES: '2'})).ended,
  ).toEqual({
    code: 1,
    output: expect.stringContaining('EADDRINUSE'),
  });
});

test('bad settings stop it, with every fault listed', async () => {
  const {code, output} = await deployment.run(
    'main.js',
    settings({HASH_SECRET: 'weak', SMTP_URL: ''}),
  ).ended;
  expect(code).toBe(1);
  expect(output).toMatch(
    /^Douz cannot start.*\n {2}HASH_SECRET is too weak.*\n {2}SMTP_URL is not set\n$/,
  );
});

test('an absent database stops it, without showing its password', async () => {
  const address = `${LOOPBACK}:${await freePort()}`;
  const DATABASE_URL = `postgres://douz:hunter2@${address}/douz`;
  expect(
    await deployment.run('main.js', settings({DATABASE_URL})).ended,
  ).toEqual({
    code: 1,
    output: `Cannot use the database at DATABASE_URL: connect ECONNREFUSED ${address}\n`,
  });
});

test('the printed secrets are fresh, and strong enough', async () => {
  const print = async () =>
    parseEnv((await deployment.run('commands/print-secrets.js').ended).output);
  const [first, second] = [
    readSettings(settings(await print())),
    readSettings(settings(await print())),
  ];
  expect(first.hashSecret).not.toBe(second.hashSecret);
  expect(first.passSigningKeys).not.toEqual(second.passSigningKeys);
});

test('there is no administrator until the command makes one', async () => {
  const createAdmin = email =>
    deployment.run('commands/create-admin.js', settings(), [
      '--name',
      'Nadia Fassi',
      '--email',
      email,
    ]).ended;

  expect(await createAdmin('nadia')).toEqual({
    code: 1,
    output: 'email: must be an e-mail address\n',
  });
  expect(await createAdmin('Nadia@Example.com')).toEqual({
    code: 0,
    output: expect.stringContaining('\nhttps://douz.example/console/'),
  });
  const {rows} = await deployment.pool.query(
    'select email, role, password_hash from staff',
  );
  expect(rows).toEqual([
    {email: 'nadia@example.com', role: 'admin', password_hash: null},
  ]);
});
