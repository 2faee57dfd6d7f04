import {passBatchSchema} from '@douz/domain/contracts/access';
import {
  subscriptionRecordSchema,
  subscriptionSchema,
} from '@douz/domain/contracts/subscriptions';
import {MINUTE} from '@douz/domain/rules/time';
import {expect, test} from 'vitest';
import {onSiteMembers} from '../../src/sample/on-site-members';
import {facilityIds} from '../../src/sample/venues';
import {read, refusal} from '../support/answers';
import {onEachBackend} from '../support/backends';
import {newFamily} from '../support/families';

const [grandmother, neighbour] = onSiteMembers('2027-03-01');

const recordOf = (http, id) =>
  read(subscriptionRecordSchema, http.get(`/subscriptions/${id}`));
const link = ({http}, {reference, birthDate}) =>
  http.post('/registrations/link', {reference, birthDate});

onEachBackend(backend => {
  test('ten tokens cover ten minutes, and there are none after the end', async () => {
    const {http, subscribe} = await newFamily(backend);
    const id = await subscribe();
    const {passes} = await read(
      passBatchSchema,
      http.get('/access-tokens', {params: {count: 10}}),
    );
    expect(passes).toHaveLength(10);
    expect(
      Date.parse(passes[9].expiresAt) - Date.parse(passes[0].issuedAt),
    ).toBe(10 * MINUTE);

    await backend.goTo('2027-04-01T00:00:00Z');
    expect((await http.get('/access-tokens')).data.passes).toEqual([]);
    expect(await recordOf(http, id)).toMatchObject({
      status: 'expired',
      daysRemaining: 0,
      nextSession: null,
    });
  });

  test('the gate admits once a session, and the visit is counted', async () => {
    const {http, subscribe, accessToken} = await newFamily(backend);
    const id = await subscribe();
    const stale = await accessToken(id);
    async function scanAt(time, facilityId = facilityIds.plain, token?) {
      await backend.goTo(`2027-03-01T${time}:00Z`);
      const {result, reason} = await backend.scan(
        facilityId,
        token ?? (await accessToken(id)),
      );
      return reason ?? result;
    }

    expect(await scanAt('17:40')).toBe('outside_slot');
    expect(await scanAt('17:45', facilityIds.plain, 'HELLO')).toBe(
      'invalid_token',
    );
    expect(await scanAt('17:46', facilityIds.plain, stale)).toBe(
      'token_expired',
    );
    expect(await scanAt('17:47', facilityIds.family)).toBe('wrong_facility');
    expect(await scanAt('17:48')).toBe('granted');
    expect(await scanAt('18:30')).toBe('already_entered');

    const record = await recordOf(http, id);
    expect(record).toMatchObject({
      daysRemaining: 30,
      sessionsThisMonth: 1,
      nextSession: '2027-03-02T09:00:00.000Z',
      payments: [{kind: 'receipt', amount: 100}],
    });
    expect(record.visits.slice(0, 2)).toMatchObject([
      {reason: 'already_entered'},
      {result: 'granted'},
    ]);
  });

  test('a renewal opens near the end, starts the day after it, and happens once', async () => {
    const {http, subscribe, order} = await newFamily(backend);
    const id = await subscribe();
    const renew = () => order({renewSubscriptionIds: [id]}, 'card');
    expect(await refusal(renew())).toMatchObject({code: 'renewal_closed'});

    await backend.goTo('2027-03-21T10:00:00Z');
    await backend.payByCard(await renew());
    const {successorId} = await recordOf(http, id);
    expect(await recordOf(http, successorId)).toMatchObject({
      status: 'active',
      startDate: '2027-04-01',
      endDate: '2027-04-30',
      renewedFromId: id,
    });
    expect(await refusal(renew())).toMatchObject({code: 'already_renewed'});
  });

  test('a registration links to one account, and is free again after its deletion', async () => {
    const first = await newFamily(backend);
    const second = await newFamily(backend);
    const linked = await read(subscriptionSchema, link(first, grandmother));
    expect(linked).toMatchObject({
      source: 'counter_linked',
      status: 'active',
      beneficiaryName: grandmother.fullName,
    });
    expect((await link(first, grandmother)).data).toEqual(linked);
    expect(await first.family()).toHaveLength(3);
    expect(await refusal(link(second, grandmother))).toMatchObject({
      status: 409,
      code: 'already_linked',
    });

    await first.http.delete('/account', {
      data: {password: first.details.password},
    });
    expect((await link(second, grandmother)).data.id).toBe(linked.id);
  });

  test('five wrong birth dates lock linking for fifteen minutes', async () => {
    const family = await newFamily(backend);
    const guess = () =>
      refusal(link(family, {...neighbour, birthDate: '2000-01-01'}));
    expect(
      await refusal(link(family, {...neighbour, reference: 'REG-22222222'})),
    ).toMatchObject({status: 404, code: 'reference_not_found'});

    for (const attemptsLeft of [4, 3, 2, 1]) {
      expect(await guess()).toMatchObject({status: 422, attemptsLeft});
    }
    expect(await guess()).toMatchObject({status: 423, code: 'link_locked'});
    expect(await refusal(link(family, neighbour))).toMatchObject({status: 423});

    await backend.goTo('2027-03-01T10:17:00Z');
    expect((await link(family, neighbour)).data.reference).toBe(
      neighbour.reference,
    );
  });
});
