import fc from 'fast-check';
import {expect, test} from 'vitest';
import {hashPassword} from '../../src/secrets/passwords';
import {expectBooksToBalance} from '../support/books';
import {addGate} from '../support/callers';
import {addPlan, booked} from '../support/catalogue';
import {ok} from '../support/client';
import {START, startWorld} from '../support/world';
import {CAPACITY, Model} from './model';
import {addFamily, PASSWORD, steps} from './steps';

const world = startWorld();

const WEIGHTS = {
  order: 4,
  pay: 6,
  renew: 4,
  wait: 4,
  scan: 3,
  link: 2,
  sellOnSite: 1,
  fail: 1,
  leave: 1,
};
const anyStep = fc.tuple(
  fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  fc.noBias(fc.nat(999)),
);
const ALL_DAY_BUT_SUNDAY = [1, 2, 3, 4, 5, 6].map(weekday => ({
  weekday,
  start: '00:00',
  end: '24:00',
}));

async function expectSameState({model, families, plan}) {
  expect(await booked(world, plan)).toBe(model.seated.size);
  const lineOf = ({id, startDate, endDate}, status) =>
    `${id} ${startDate} ${endDate} ${status}`;
  for (const member of families) {
    const listed = await ok(member.get('/subscriptions'));
    const expected = model.subscriptions.filter(each => each.member === member);
    expect(listed.map(each => lineOf(each, each.status)).sort()).toEqual(
      expected.map(each => lineOf(each, model.statusOf(each))).sort(),
    );
  }
}

test(
  'random histories leave the server agreeing with the model',
  {timeout: 240_000},
  async () => {
    const passwordHash = await hashPassword(PASSWORD);
    const happened = new Set();

    const property = fc.asyncProperty(
      fc.array(anyStep, {minLength: 70, maxLength: 70}),
      async history => {
        world.setTime(START);
        const plan = await addPlan(world, {
          capacity: CAPACITY,
          slotsPerWeek: 6,
          times: ALL_DAY_BUT_SUNDAY,
        });
        const run = {
          world,
          passwordHash,
          plan,
          gate: await addGate(world, plan.facilityId),
          model: new Model(Date.parse(START)),
          families: [],
        };
        run.families.push(await addFamily(run), await addFamily(run));
        for (const [name, choice] of history) {
          happened.add(await steps[name](run, choice));
          await expectSameState(run);
        }
        await expectBooksToBalance(world);
        // The next history sets the clock back, which would bring these seats to life again.
        await world.query('update slots set capacity = 1000');
      },
    );
    await fc.assert(property, {seed: 8, numRuns: 8, endOnFailure: true});

    expect([...happened]).toEqual(
      expect.arrayContaining([
        'paid',
        'paid too late',
        'failed',
        'renewed',
        'already_renewed',
        'slots_full',
        'linked',
        'already_linked',
        'granted',
        'already_entered',
        'order_pending',
        'deleted',
      ]),
    );
  },
);
