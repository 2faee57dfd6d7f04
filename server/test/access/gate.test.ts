import {describe, expect, test} from 'vitest';
import {closures} from '../../src/catalogue/catalogue.tables';
import {addGate, addMember} from '../support/callers';
import {addFacility, addPlan} from '../support/catalogue';
import {clientOf, ok, refused} from '../support/client';
import {basketOf, buy, placeOrder, tokenOf} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();
const WEDNESDAYS = {
  slotsPerWeek: 1,
  times: [{weekday: 3, start: '17:00', end: '18:00'}],
};
const outcome = ({result, reason}) => reason ?? result;

async function arrive(planOptions = WEDNESDAYS) {
  const member = await addMember(world);
  const plan = await addPlan(world, planOptions);
  const order = await buy(world, member, basketOf(member, plan));
  const gate = await addGate(world, plan.facilityId);
  const tokenAt = time => {
    world.setTime(`2027-03-${time}Z`);
    return tokenOf(member);
  };
  const enterAt = async time => outcome(await gate.scan(await tokenAt(time)));
  const record = () =>
    ok(member.get(`/subscriptions/${order.subscriptionIds[0]}`));
  return {member, plan, gate, tokenAt, enterAt, record};
}

describe('the gate', () => {
  test.each([
    ['03T16:44:59', 'outside_slot'],
    ['03T16:45', 'granted'],
    ['03T17:59:59', 'granted'],
    ['03T18:00', 'outside_slot'],
    ['04T17:00', 'outside_slot'],
    ['31T17:00', 'granted'],
  ])(
    'for Wednesdays from 17:00 to 18:00, on March %s: %s',
    async (time, expected) => {
      const {enterAt} = await arrive();
      expect(await enterAt(time)).toBe(expected);
    },
  );

  test('admits once a session, whichever token is shown, and stores the refusal', async () => {
    const {enterAt, record} = await arrive();
    expect([
      await enterAt('03T16:50'),
      await enterAt('03T17:20'),
      await enterAt('10T17:00'),
    ]).toEqual(['granted', 'already_entered', 'granted']);
    expect(await record()).toMatchObject({
      sessionsThisMonth: 2,
      visits: [{}, {reason: 'already_entered'}, {}],
    });
  });

  test('admits once where two slots follow each other', async () => {
    const times = [
      {weekday: 3, start: '17:00', end: '18:00'},
      {weekday: 3, start: '18:00', end: '19:00'},
    ];
    const {enterAt} = await arrive({slotsPerWeek: 2, times});
    expect([await enterAt('03T17:50'), await enterAt('03T17:51')]).toEqual([
      'granted',
      'already_entered',
    ]);
  });

  test('admits free access once a day, in opening hours', async () => {
    const {enterAt} = await arrive({slotsPerWeek: 0});
    const answers = [];
    for (const time of [
      '02T07:59',
      '02T08:00',
      '02T20:00',
      '03T21:30',
      '04T22:00',
    ]) {
      answers.push(await enterAt(time));
    }
    expect(answers).toEqual([
      'facility_closed',
      'granted',
      'already_entered',
      'granted',
      'facility_closed',
    ]);
  });

  test('gives a repeated scan id the same answer and no second visit', async () => {
    const {gate, tokenAt, record} = await arrive();
    const token = await tokenAt('03T17:00');
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => gate.scan(token, 'scan-1')),
    );
    world.setTime('2027-03-03T19:00:00Z');
    answers.push(await gate.scan(token, 'scan-1'));
    expect(answers.map(outcome)).toEqual(Array(5).fill('granted'));
    expect((await record()).visits).toHaveLength(1);
  });

  test('checks the facility, closures and the live status', async () => {
    const {plan, gate, tokenAt} = await arrive();
    const token = await tokenAt('03T17:00');
    const elsewhere = await addGate(world, (await addFacility(world)).id);
    expect(outcome(await elsewhere.scan(token))).toBe('wrong_facility');
    await world.db.insert(closures).values({
      facilityId: plan.facilityId,
      startDate: '2027-03-03',
      endDate: '2027-03-03',
      reasons: {fr: 'Aïd'},
    });
    expect(outcome(await gate.scan(token))).toBe('facility_closed');
    await world.query(
      "update subscriptions set status = 'cancelled' where plan_id = $1",
      [plan.id],
    );
    expect(outcome(await gate.scan(token))).toBe('not_active');
  });

  test('refuses a token fetched on the last evening once midnight has passed', async () => {
    const {gate, tokenAt} = await arrive();
    const token = await tokenAt('31T23:59:30');
    world.setTime('2027-04-01T00:00:00Z');
    expect(outcome(await gate.scan(token))).toBe('ended');
  });

  test('with an unknown or revoked key is turned away', async () => {
    const {gate, tokenAt, record} = await arrive();
    const scan = {scanId: '1', token: await tokenAt('03T17:00')};
    await world.query(
      'update gates set revoked_at = created_at where id = $1',
      [gate.id],
    );
    for (const caller of [gate, clientOf(world.url, 'gate_unknown')]) {
      expect(await caller.post('/gate/scans', scan)).toMatchObject(
        refused(401, 'unauthenticated'),
      );
    }
    expect((await record()).visits).toEqual([]);
  });
});

describe('tokens', () => {
  test('come in ten consecutive windows, each accepted from 15 s before it until its end', async () => {
    const {member, gate} = await arrive();
    world.setTime('2027-03-03T17:00:00Z');
    const {passes} = await ok(member.get('/access-tokens?count=10'));
    expect(passes.slice(1).map(pass => pass.issuedAt)).toEqual(
      passes.slice(0, -1).map(pass => pass.expiresAt),
    );
    const last = passes[9];
    expect(last).toMatchObject({
      token: expect.stringMatching(/^[A-Z2-7]{162}$/),
      expiresAt: '2027-03-03T17:10:00.000Z',
    });

    const answers = [];
    for (const time of ['17:08:44', '17:10:00', '17:08:45']) {
      world.setTime(`2027-03-03T${time}Z`);
      answers.push(outcome(await gate.scan(` ${last.token.toLowerCase()}\n`)));
    }
    expect(answers).toEqual([
      'token_not_yet_valid',
      'token_expired',
      'granted',
    ]);
  });

  test('are not issued for an unpaid subscription, or more than ten at once', async () => {
    const member = await addMember(world);
    await ok(placeOrder(member, basketOf(member, await addPlan(world))));
    expect((await ok(member.get('/access-tokens'))).passes).toEqual([]);
    expect(await member.get('/access-tokens?count=11')).toMatchObject(
      refused(400, 'invalid_input', {field: 'count'}),
    );
  });
});

test('a Vguang reader opens for a valid card only, and its heartbeat is no visit', async () => {
  const {gate, tokenAt} = await arrive();
  const token = await tokenAt('03T17:00');
  const read = (scan, key = gate.token) =>
    ok(
      world.anyone.post(
        `/gate/vguang/${key}`,
        `vgdecoderesult=${scan}&&devicenumber=7&&otherparams=`,
        {'content-type': 'text/html'},
      ),
    );

  expect([
    await read('www.vguang.cn'),
    await read(token, 'gate_unknown'),
  ]).toEqual(['code=9999', 'code=9999']);
  expect(
    await world.query('select from visits where scanner_id = $1', [gate.id]),
  ).toEqual([]);
  expect([await read(token), await read(token), await read('junk')]).toEqual([
    'code=0000',
    'code=9999',
    'code=9999',
  ]);
});
