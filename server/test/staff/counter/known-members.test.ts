import {expect, test} from 'vitest';
import {addMember} from '../../support/callers';
import {addPlan} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {addSubscriber, link, openFacility} from '../../support/desk';
import {registerOnSite} from '../../support/purchases';
import {startWorld} from '../../support/world';

const world = startWorld();
const identityOf = ({self: {id, fullName, birthDate}}) => ({
  memberId: id,
  fullName,
  birthDate,
});

test('a plan sold to a member who has the app is in that app at once, and is not sold twice', async () => {
  const {plan, facilityId, cashier} = await openFacility(world);
  const member = await addSubscriber(world, plan);
  const freeAccess = await addPlan(world, {facilityId, slotsPerWeek: 0});
  expect(await registerOnSite(cashier, plan, identityOf(member))).toMatchObject(
    refused(422, 'already_subscribed'),
  );

  const sale = await ok(
    registerOnSite(cashier, freeAccess, identityOf(member)),
  );
  expect(await ok(member.get(`/subscriptions/${sale.id}`))).toMatchObject({
    beneficiaryId: member.self.id,
    status: 'active',
    source: 'counter_linked',
  });
  expect(
    (await ok(cashier.post('/staff/members/search', {text: 'amina'}))).members,
  ).toHaveLength(1);
  expect(
    await world.query(
      'select person.account_id from subscriptions join beneficiaries person on person.id = on_site_person_id where subscriptions.id = $1',
      [sale.id],
    ),
  ).toEqual([{account_id: null}]);
});

test('a plan that a linked member holds unlinked is not sold again', async () => {
  const {plan, facilityId, cashier} = await openFacility(world);
  const freeAccess = await addPlan(world, {facilityId, slotsPerWeek: 0});
  const {beneficiaryId: memberId} = await link(
    await addMember(world),
    await ok(registerOnSite(cashier, plan)),
  );
  await ok(registerOnSite(cashier, freeAccess));
  expect(await registerOnSite(cashier, freeAccess, {memberId})).toMatchObject(
    refused(422, 'already_subscribed'),
  );
});

test("another name is another person, and another facility's member is not found", async () => {
  const [{plan, cashier}, elsewhere] = [
    await openFacility(world),
    await openFacility(world),
  ];
  const member = await addSubscriber(world, plan);
  expect(
    await ok(
      registerOnSite(cashier, plan, {
        ...identityOf(member),
        fullName: 'Nadia Alaoui',
      }),
    ),
  ).toMatchObject({accountId: null, beneficiaryName: 'Nadia Alaoui'});
  expect(
    await registerOnSite(elsewhere.cashier, elsewhere.plan, identityOf(member)),
  ).toMatchObject(refused(404, 'not_found'));
});
