import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {operatorEnv} from '@douz/dev/server/operator';
import {expect, test} from 'vitest';
import {readSettings} from '../../src/settings/settings';

const complete = {
  ...operatorEnv,
  DATABASE_URL: 'postgres://douz@db.example/douz',
  PUBLIC_URL: 'https://douz.example/',
  SMTP_URL: 'smtp://mail.example:587',
};
const seed = (length = 32) => randomBytes(length).toString('base64url');

function faultsOf(env) {
  try {
    readSettings(env);
    return [];
  } catch (error) {
    return error.faults;
  }
}

test('what is left out takes a safe default, or is off', () => {
  expect(
    readSettings({...complete, PORT: ' ', CMI_CLIENT_ID: ''}),
  ).toMatchObject({
    publicUrl: 'https://douz.example',
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: ['127.0.0.1', '::1'],
    allowedOrigins: [],
    scheduledJobs: true,
    cmi: undefined,
    kannel: undefined,
    metrics: undefined,
  });
});

test('every missing variable is listed at once', () => {
  expect(faultsOf({}).sort()).toEqual(
    Object.keys(complete)
      .map(name => `${name} is not set`)
      .sort(),
  );
});

test('a group is set whole or not at all', () => {
  expect(faultsOf({...complete, CMI_CLIENT_ID: '600000000'})).toEqual([
    'CMI_GATEWAY_URL is not set',
    'CMI_STORE_KEY is not set',
  ]);
});

test.each([
  ['PUBLIC_URL', 'must start with https://', 'http://douz.example'],
  ['PUBLIC_URL', 'must be an address', 'douz.example'],
  ['DATABASE_URL', 'must be an address', 'mysql://root:hunter2@db/douz'],
  ['SMTP_URL', 'must be an address', 'mail.example:587'],
  ['HASH_SECRET', 'is too weak', 'hunter2'],
  ['HASH_SECRET', 'is too weak', 'changeme'.repeat(5)],
  ['CMI_STORE_KEY', 'is too weak', 'TEST1234'],
  ['PASS_SIGNING_KEYS', 'is too weak', `1:${seed(16)}`],
  ['PASS_SIGNING_KEYS', 'is too weak', `1:${'A'.repeat(43)}=`],
  ['PASS_SIGNING_KEYS', 'must list keys written id:base64', seed()],
  ['PASS_SIGNING_KEYS', 'needs ids up to 255', `256:${seed()}`],
  ['PASS_SIGNING_KEYS', 'must give each key an id', `1:${seed()},1:${seed()}`],
  ['TIME_ZONE', 'must be an IANA time zone', 'Africa/Rabat'],
  ['PORT', 'must be a whole number', 'eighty'],
  ['VAT_PERCENT', 'must be a number', '20 %'],
  ['SELLER_ICE', 'must be 15 digits', '1234'],
  ['TRUSTED_PROXIES', 'must list IP addresses', 'true'],
  ['TRUSTED_PROXIES', 'must list IP addresses', '1'],
  ['SCHEDULED_JOBS', 'must be true or false', 'sometimes'],
  ['LOG_LEVEL', 'must be one of info, warn', 'loud'],
])('%s %s, and its value is not quoted', (name, words, value) => {
  const faults = faultsOf({...complete, [name]: value}).join('\n');
  expect(faults).toContain(`${name} ${words}`);
  expect(faults).not.toContain(value);
});

test.each([
  ['PUBLIC_URL', 'http://localhost:3000'],
  ['PUBLIC_URL', 'http://[::1]:3000'],
  ['DATABASE_URL', 'postgresql:///douz?host=/var/run/postgresql'],
  ['TRUSTED_PROXIES', '127.0.0.1, ::1 10.0.0.0/8'],
])('%s may be %s', (name, value) => {
  expect(faultsOf({...complete, [name]: value})).toEqual([]);
});

test('signing keys keep their order', () => {
  const {passSigningKeys} = readSettings({
    ...complete,
    PASS_SIGNING_KEYS: `2:${seed()}, 1:${seed()}`,
  });
  expect(passSigningKeys.map(key => [key.id, key.seed.length])).toEqual([
    [2, 32],
    [1, 32],
  ]);
});

test.each(['.env.example', 'docs/deployment.md'])(
  '%s names every variable',
  file => {
    const text = readFileSync(
      new URL(`../../../${file}`, import.meta.url),
      'utf8',
    );
    const read = [];
    faultsOf(new Proxy({}, {get: (_env, name) => read.push(name) && ''}));
    expect(read).toContain('FATOURATI_API_KEY');
    expect(
      read.filter(name => !new RegExp(`\\b${name}\\b`).test(text)),
    ).toEqual([]);
  },
);
