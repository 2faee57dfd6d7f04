import {startStack} from '@douz/dev/server/stack';
import {HOUR} from '@douz/domain/rules/time';
import {expect, onTestFinished, test} from 'vitest';
import {RateLimits} from '../../src/limits/rate-limits.service';
import {newEmail} from '../accounts/holders';
import {clientOf} from '../support/client';
import {startWorld} from '../support/world';

const world = startWorld();

/** Its proxy is on another machine. */
async function secondServer() {
  const {databaseUrl, clock} = world;
  const stack = await startStack({
    databaseUrl,
    clock,
    env: {SCHEDULED_JOBS: 'false', TRUSTED_PROXIES: '192.0.2.128/25'},
  });
  onTestFinished(stack.stop);
  return stack;
}

const askFrom = async (server, address) =>
  (
    await clientOf(server.url).post(
      '/auth/otp',
      {identifier: newEmail()},
      {'x-forwarded-for': address},
    )
  ).status;

async function leaveOneCodeTo(server, address) {
  await askFrom(server, address);
  await world.query(
    "update rate_limits set points = 999 where key like 'code-address:%'",
  );
}

test('a limit holds across servers, to the exact count', async () => {
  const servers = [world.server, (await secondServer()).server];
  const outcomes = await Promise.allSettled(
    Array.from({length: 20}, (_, turn) =>
      servers[turn % 2]
        .get(RateLimits)
        .spend({name: 'trial', most: 7, per: HOUR}, 'someone'),
    ),
  );
  expect(outcomes.filter(({status}) => status === 'fulfilled')).toHaveLength(7);
});

test.each([
  ['right passwords at once all get in', true, 30],
  ['wrong passwords at once get ten tries', false, 10],
])('thirty %s', async (_name, isRight, checked) => {
  const attempter = {who: newEmail(), address: '203.0.113.1'};
  const outcomes = await Promise.allSettled(
    Array.from({length: 30}, () =>
      world.server
        .get(RateLimits)
        .passwordAttempt(attempter, async () => isRight),
    ),
  );
  expect(outcomes.filter(({status}) => status === 'fulfilled')).toHaveLength(
    checked,
  );
});

test.each([
  ['203.0.113.7', '::ffff:203.0.113.7', '203.0.113.8'],
  ['2001:db8:0:1::1', '2001:db8:0:1::beef', '2001:db8:0:2::1'],
  ['198.51.100.1', '192.0.2.9, 198.51.100.1', '192.0.2.9'],
])(
  '%s shares its thousand codes with %s and not with %s',
  async (address, same, other) => {
    await leaveOneCodeTo(world, address);
    expect(await askFrom(world, address)).toBe(200);
    expect(await askFrom(world, same)).toBe(429);
    expect(await askFrom(world, other)).toBe(200);
  },
);

test('a caller that is not the trusted proxy cannot choose its address', async () => {
  const server = await secondServer();
  await leaveOneCodeTo(server, '192.0.2.1');
  expect(await askFrom(server, '192.0.2.2')).toBe(200);
  expect(await askFrom(server, '192.0.2.3')).toBe(429);
});
