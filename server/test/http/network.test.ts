import {networkSchema} from '@douz/domain/contracts/network';
import {expect, test} from 'vitest';
import {ok} from '../support/client';
import {startWorld} from '../support/world';

const world = startWorld({ALLOWED_ORIGINS: 'https://kiosk.example/'});

test('the network describes itself, with Morocco on UTC since September 2026', async () => {
  const network = networkSchema.parse(await ok(world.anyone.get('/network')));
  expect(network).toMatchObject({
    serverTime: '2027-03-01T10:00:00.000Z',
    processors: ['cmi', 'fatourati'],
    channels: ['email', 'sms'],
    operator: {email: 'contact@douz.example'},
  });
  expect(network.zone.at(-1)).toEqual({
    since: '2026-09-20T01:00:00.000Z',
    minutes: 0,
  });
});

test.each(['/health', '/nowhere', '/account', '/%zz'])(
  '%s answers with the time and the security headers, and is never cached',
  async path => {
    const {headers} = await world.anyone.get(path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-server-time': '2027-03-01T10:00:00.000Z',
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
  },
);

test('only a listed origin may call from a browser', async () => {
  const allowed = async origin =>
    (
      await world.anyone.call('OPTIONS', '/account', undefined, {
        origin,
        'access-control-request-method': 'PATCH',
      })
    ).headers.get('access-control-allow-origin');
  expect(await allowed('https://kiosk.example')).toBe('https://kiosk.example');
  expect(await allowed('https://other.example')).toBeNull();
});

test('OpenAPI gives each route its body, answer, failure and caller', async () => {
  const {paths} = await ok(world.anyone.get('/openapi.json'));
  const fieldsOf = part =>
    Object.keys(part.content['application/json'].schema.properties);
  const {requestBody, responses, security} = paths['/beneficiaries'].post;
  expect(fieldsOf(requestBody)).toEqual(['fullName', 'birthDate', 'relation']);
  expect(fieldsOf(responses[200])).toContain('photoUrl');
  expect(fieldsOf(responses.default)).toContain('code');
  expect(security).toEqual([{member: []}]);
});
