import {expect, test} from 'vitest';
import {addMember} from '../support/callers';
import {refused} from '../support/client';
import {startWorld} from '../support/world';

const world = startWorld();

const send = (body, type = 'application/json') =>
  world.anyone.post('/auth/otp', body, {'content-type': type});

const withExtra = json =>
  `{"identifier":"someone@example.com","extra":${json}}`;
const nested = levels => '['.repeat(levels) + ']'.repeat(levels);

test.each([
  ['cut short', '{"identifier":', 'is not valid JSON'],
  ['not text', Buffer.from([0xff, 0xfe, 0x00]), 'is not valid JSON'],
  ['out to change prototypes', '{"__proto__":{"a":1}}', 'is not valid JSON'],
  ['17 levels deep', withExtra(nested(16)), 'nested more than 16 levels'],
  ['30,000 levels deep', nested(30_000), 'nested more than 16 levels'],
  ['not an object', '42', 'expected object'],
])(
  'a body that is %s gets 400 with the reason',
  async (_what, body, reason) => {
    expect(await send(body)).toMatchObject(
      refused(400, 'invalid_input', {
        field: 'body',
        message: expect.stringContaining(reason),
      }),
    );
  },
);

test.each([
  ['16 levels', withExtra(nested(15))],
  ['60 kB', withExtra(`"${'a'.repeat(60_000)}"`)],
  ['a byte-order mark', `\ufeff${withExtra('1')}`],
])('a body with %s is taken', async (_what, body) => {
  expect((await send(body, 'Application/JSON; charset=utf-8')).status).toBe(
    200,
  );
});

test('a body over 64 kB gets 413', async () => {
  expect(await send(withExtra(`"${'a'.repeat(66_000)}"`))).toMatchObject(
    refused(413, 'too_large'),
  );
});

test.each(['application/xml', 'multipart/form-data; boundary=x', 'nonsense'])(
  '%s gets 415',
  async type => {
    expect(await send('<a/>', type)).toMatchObject(
      refused(415, 'unsupported_type'),
    );
  },
);

test('an empty JSON body counts as none', async () => {
  expect(await send('')).toMatchObject(
    refused(400, 'invalid_input', {field: 'identifier'}),
  );
  const member = await addMember(world);
  expect(
    (await member.delete('/session', '', {'content-type': 'application/json'}))
      .status,
  ).toBe(204);
});

test.each([
  ['/nowhere', refused(404, 'not_found')],
  ['/facilities/%zz', refused(400, 'invalid_input', {field: 'url'})],
  ['/facilities/seven', refused(400, 'invalid_input', {field: 'id'})],
  ['/console/missing.js', refused(404, 'not_found')],
  ['/console/..%2f..%2fpackage.json', refused(404, 'not_found')],
  ['/console/%00.js', refused(400, 'invalid_input')],
])('GET %s fails in the usual shape', async (path, refusal) => {
  expect(await world.anyone.get(path)).toMatchObject(refusal);
});

test('headers over 16 kB get 413', async () => {
  expect(
    await world.anyone.get('/health', {cookie: 'a'.repeat(17_000)}),
  ).toMatchObject(refused(413, 'too_large'));
});
