import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {codeIn} from '@douz/dev/backstage/codes';
import {
  cmiNotice,
  openHostedPage,
  sendCallback,
} from '@douz/dev/processors/cmi-notices';
import {freePort, LOOPBACK} from '@douz/dev/server/loopback';
import {beforeAll, expect, test, vi} from 'vitest';
import domainPackage from '../../../domain/package.json';
import serverPackage from '../../package.json';
import {applicant} from '../accounts/holders';
import {picture, uploadOf} from '../beneficiaries/pictures';
import {databaseOn} from '../../src/database/database';
import {addPlan} from '../support/catalogue';
import {clientOf, ok} from '../support/client';
import {basketOf, placeOrder} from '../support/purchases';
import {patiently, prepareDeployment} from './deployment';

const deployment = prepareDeployment(['server', 'console']);
let server;
let anyone;
let metricsUrl;

beforeAll(async () => {
  const METRICS_PORT = await freePort();
  metricsUrl = `http://${LOOPBACK}:${METRICS_PORT}/metrics`;
  server = await deployment.startServer({
    ...deployment.env,
    PROCESSES: '2',
    METRICS_PORT,
  });
  anyone = clientOf(server.url);
});

const nthMailTo = (email, index) =>
  vi.waitUntil(
    () => deployment.inbox.messages().filter(({to}) => to === email)[index],
    patiently,
  );

async function signUp(details) {
  const challenge = await ok(anyone.post('/auth/signup', details));
  const code = codeIn((await nthMailTo(details.email, 0)).text);
  const {token} = await ok(
    anyone.post('/auth/otp/verify', {...challenge, code}),
  );
  return clientOf(server.url, token);
}

test('from an empty database, a member signs up, adds a photo, pays and gets the receipt', async () => {
  const plan = await addPlan({db: databaseOn(deployment.pool)});
  const details = applicant();
  const member = await signUp(details);
  const [self] = await ok(member.get('/beneficiaries'));
  await ok(
    member.put(
      `/beneficiaries/${self.id}/photo`,
      await uploadOf(picture().jpeg()),
    ),
  );
  const order = await ok(placeOrder(member, basketOf(member, plan, [self])));
  await sendCallback(
    cmiNotice(await openHostedPage(order.hostedPageUrl), 'approve'),
  );

  const [pdf] = (await nthMailTo(details.email, 1)).attachments;
  expect(pdf.content.toString('latin1')).toContain('IBMPlexSansArabic');
});

test('any console route gives its page, and its assets are cached for good', async () => {
  expect((await anyone.get('/console')).headers.get('location')).toBe(
    '/console/',
  );
  const page = await anyone.get('/console/catalogue/some-facility');
  expect(page.body).toBe(await ok(anyone.get('/console/')));
  expect(page.headers.get('content-security-policy')).toContain(
    "default-src 'self'",
  );
  expect(page.headers.get('cache-control')).toBe('no-cache');

  const script = await anyone.get(
    /src="(\/console\/assets\/[^"]+)"/.exec(page.body)[1],
  );
  expect(script.headers.get('content-type')).toContain('javascript');
  expect(script.headers.get('cache-control')).toContain('immutable');
});

test('metrics add up the processes, by route pattern, and are not on the public port', async () => {
  await Promise.all(
    Array.from({length: 10}, () => anyone.get('/facilities/seven')),
  );
  await expect
    .poll(() => ok(anyone.get(metricsUrl)), patiently)
    .toContain(
      'douz_http_request_duration_seconds_count{method="GET",route="/facilities/:id",status="400"} 10',
    );
  expect((await anyone.get('/metrics')).status).toBe(404);
});

test('a failure is logged by its route, without tokens, ids, queries or personal data', async () => {
  const details = applicant();
  const member = await signUp(details);
  const [self] = await ok(member.get('/beneficiaries'));
  await deployment.pool.query(
    "alter table accounts add constraint trap check (full_name <> 'Zoubida')",
  );

  const {status, body} = await member.patch(
    `/beneficiaries/${self.id}?from=Ouarzazate`,
    {fullName: 'Zoubida'},
  );

  expect([status, Object.keys(body)]).toEqual([500, ['code', 'message']]);
  await expect
    .poll(server.output, patiently)
    .toMatch(/"route":"\/beneficiaries\/:id".*23514.*accounts trap/);
  for (const secret of [
    member.token,
    self.id,
    details.email,
    details.phone,
    'Zoubida',
    'Ouarzazate',
    'argon2',
  ]) {
    expect(server.output()).not.toContain(secret);
  }
});

test('the build imports production dependencies alone', () => {
  const declared = Object.keys({
    ...serverPackage.dependencies,
    ...domainPackage.dependencies,
  }).filter(name => !name.startsWith('@douz/'));
  const files = readdirSync(deployment.dist, {recursive: true}).filter(file =>
    file.endsWith('.js'),
  );
  const imported = files.flatMap(
    file =>
      readFileSync(join(deployment.dist, file), 'utf8').match(
        /(?<=^import (.* from )?")(?!\.|node:)(@[^/]+\/)?[^/"]+/gm,
      ) ?? [],
  );
  expect(imported).toContain('@nestjs/core');
  expect(imported.filter(name => !declared.includes(name))).toEqual([]);
  expect(files.filter(file => /^dev\b/.test(file))).toEqual([]);
});
