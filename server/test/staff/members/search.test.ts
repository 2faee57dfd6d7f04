import {MOST_MEMBERS_FOUND} from '@douz/domain/contracts/members';
import {beforeAll, expect, test} from 'vitest';
import {addMember, addPerson, addStaff} from '../../support/callers';
import {addPlan} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {addSubscriber, link, openFacility} from '../../support/desk';
import {basketOf, buy, registerOnSite} from '../../support/purchases';
import {startWorld} from '../../support/world';

const world = startWorld();
const search = (caller, text, scope = {}) =>
  caller.post('/staff/members/search', {text, ...scope});

async function namesFound(caller, text, scope?) {
  const {members} = await ok(search(caller, text, scope));
  return members.map(member => member.fullName).sort();
}

let here;
let elsewhere;
let zoe;
let stranger;

beforeAll(async () => {
  [here, elsewhere] = [await openFacility(world), await openFacility(world)];
  const register = person =>
    ok(registerOnSite(here.cashier, here.plan, person));
  zoe = await register({fullName: 'Zoé El-Fassi', phone: '0655443322'});
  await register({fullName: 'فاطمة الإدريسي'});
  await register({fullName: 'Oumayma Bo'});
  const mother = await addMember(world, {
    fullName: 'Houda Tazi',
    phone: '+212677889900',
  });
  const son = await addPerson(world, mother, {fullName: 'Anas Tazi'});
  await buy(world, mother, basketOf(mother, here.plan, [son]));
  stranger = await ok(
    registerOnSite(elsewhere.cashier, elsewhere.plan, {
      fullName: 'Karim Tazi',
      phone: '0611223344',
    }),
  );
});

test.each([
  ['zoe', 'Zoé El-Fassi'],
  ['  FASSI  zoé ', 'Zoé El-Fassi'],
  ['el fas', 'Zoé El-Fassi'],
  ['zo', 'Zoé El-Fassi'],
  ['فاطمه الادريسى', 'فاطمة الإدريسي'],
  ['إدريسي فَاطِمَة', 'فاطمة الإدريسي'],
  ['Oumayma B', 'Oumayma Bo'],
  ['tazi', 'Anas Tazi'],
  ['06 55 44 33 22', 'Zoé El-Fassi'],
  ['06.55.44.33.22', 'Zoé El-Fassi'],
  ['٠٦٥٥٤٤٣٣٢٢', 'Zoé El-Fassi'],
  ['+212 677-889900', 'Anas Tazi'],
  ['00212677889900', 'Anas Tazi'],
])('"%s" finds %s alone', async (text, name) => {
  expect(await namesFound(here.cashier, text)).toEqual([name]);
});

test('a reference is found in any case, with or without its prefix', async () => {
  const {reference} = zoe;
  for (const text of [
    reference,
    ` ${reference.toLowerCase()}`,
    reference.slice(4),
  ]) {
    expect(await ok(search(here.cashier, text))).toMatchObject({
      members: [{id: zoe.beneficiaryId, subscription: {reference}}],
      hasMore: false,
    });
  }
});

test('nothing typed is a wildcard, and one letter is refused', async () => {
  for (const text of ['%%%', '___', "\\' --"]) {
    expect(await namesFound(here.cashier, text)).toEqual([]);
  }
  expect(await search(here.cashier, 'z')).toMatchObject(
    refused(400, 'invalid_input', {field: 'text'}),
  );
});

test('only an administrator searches beyond one facility', async () => {
  const admin = await addStaff(world, 'admin');
  const {facilityId} = elsewhere;
  for (const text of ['karim', '0611223344', stranger.reference]) {
    expect(await namesFound(here.manager, text)).toEqual([]);
  }
  expect(await search(here.cashier, 'tazi', {facilityId})).toMatchObject(
    refused(404, 'not_found'),
  );
  expect(await namesFound(admin, 'tazi')).toEqual(['Anas Tazi', 'Karim Tazi']);
  expect(await namesFound(admin, 'tazi', {facilityId})).toEqual(['Karim Tazi']);
});

test('a linked person is one member, found by either name and either phone', async () => {
  const {cashier, plan, facilityId} = await openFacility(world);
  const person = {fullName: 'Salma Idrissi', phone: '0633333333'};
  const mother = await addMember(world, {phone: '+212644444444'});
  const {beneficiaryId} = await link(
    mother,
    await ok(registerOnSite(cashier, plan, person)),
  );
  const freeAccess = await addPlan(world, {facilityId, slotsPerWeek: 0});
  const unlinked = await ok(registerOnSite(cashier, freeAccess, person));
  await ok(
    mother.patch(`/beneficiaries/${beneficiaryId}`, {
      fullName: 'Selma Idrissi',
    }),
  );

  for (const text of [
    'salma',
    'selma',
    'idrissi',
    '0633333333',
    '0644444444',
    unlinked.reference,
  ]) {
    const {members} = await ok(search(cashier, text));
    expect(members).toMatchObject([
      {
        id: beneficiaryId,
        fullName: 'Selma Idrissi',
        onSite: {fullName: 'Salma Idrissi'},
      },
    ]);
  }
  const record = await ok(cashier.get(`/staff/members/${beneficiaryId}`));
  expect(record.subscriptions).toHaveLength(2);
});

test('a match shows the running subscription, not the renewal that follows', async () => {
  const {plan, facilityId} = await openFacility(world);
  const member = await addSubscriber(world, plan);
  world.setTime('2027-03-25T10:00:00Z');
  await buy(world, member, {renewSubscriptionIds: [member.subscriptionId]});
  const cashier = await addStaff(world, 'cashier', facilityId);
  expect((await ok(search(cashier, 'amina'))).members).toMatchObject([
    {subscription: {id: member.subscriptionId}},
  ]);
});

test('a common name gives a page of matches and says that there are more', async () => {
  const {cashier, plan} = await openFacility(world, {slotsPerWeek: 0});
  const holder = await addMember(world);
  const enrol = async count => {
    const people = await Promise.all(
      Array.from({length: count}, () =>
        addPerson(world, holder, {fullName: 'Mohamed Sebti'}),
      ),
    );
    await buy(world, holder, basketOf(holder, plan, people));
    const {members, hasMore} = await ok(search(cashier, 'mohamed'));
    return [members.length, hasMore];
  };
  expect(await enrol(MOST_MEMBERS_FOUND)).toEqual([MOST_MEMBERS_FOUND, false]);
  expect(await enrol(1)).toEqual([MOST_MEMBERS_FOUND, true]);
});
