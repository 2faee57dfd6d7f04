import {isWithinHours} from '@douz/domain/rules/opening';
import {renewalOf} from '@douz/domain/rules/renewal';
import {slotsOverlap} from '@douz/domain/rules/slots';
import {hasCard, isEndingSoon} from '@douz/domain/rules/subscriptions';
import {expect, test} from 'vitest';
import {actAsMember, logIn} from '../src/backstage/member';
import {createMemoryApi} from '../src/memory/api';
import {playHistory} from '../src/sample/history';
import {familyHolder, largeFamilyHolder} from '../src/sample/logins';
import {sampleNetwork} from '../src/sample/network';
import {samplePlan} from '../src/sample/plans';
import {facilityIds} from '../src/sample/venues';

const {facilities, plans, promotions, onSiteMembers} =
  sampleNetwork('2027-03-01');

test('every plan offers more slots than it needs, in opening hours and apart', () => {
  for (const {facilityId, slots, slotsPerWeek} of plans.filter(
    plan => plan.slotsPerWeek > 0,
  )) {
    const {openingHours} = facilities.find(({id}) => id === facilityId);
    const clashes = slot =>
      slots.some(other => other !== slot && slotsOverlap(slot, other));

    expect(slots.length).toBeGreaterThan(slotsPerWeek);
    expect(
      slots.filter(slot => clashes(slot) || !isWithinHours(slot, openingHours)),
    ).toEqual([]);
  }
});

test('the plain facility has round prices, empty seats and no promotion', () => {
  const {slots, ...plan} = samplePlan(facilityIds.plain);

  expect(plan).toMatchObject({
    durationMonths: 1,
    slotsPerWeek: 2,
    priceBands: [
      {minAge: 0, maxAge: 17, price: 100},
      {minAge: 18, maxAge: 120, price: 200},
    ],
  });
  expect(slots.map(({capacity}) => capacity)).toEqual(Array(12).fill(20));
  expect(onSiteMembers.map(({facilityId}) => facilityId)).not.toContain(
    facilityIds.plain,
  );
  expect(promotions.flatMap(promotion => promotion.facilityIds)).not.toContain(
    facilityIds.plain,
  );
});

// Short and long months, a leap day and a new year lie behind these dates.
test.each([
  '2027-01-10',
  '2027-03-26',
  '2027-03-28',
  '2027-08-25',
  '2028-03-01',
])('on %s the families have cards, and subscriptions to renew', async today => {
  const {backstage, payByCard, records} = createMemoryApi({
    now: Date.parse(`${today}T00:30Z`),
  });
  await playHistory(backstage, payByCard);
  const heldBy = async login =>
    actAsMember(backstage, await logIn(backstage, login)).subscriptions();
  const carded = held =>
    new Set(
      held.filter(each => hasCard(each, today)).map(each => each.beneficiaryId),
    );
  const held = await heldBy(familyHolder);

  expect(carded(held).size).toBe(4);
  expect(carded(await heldBy(largeFamilyHolder)).size).toBe(8);
  expect(held.filter(each => isEndingSoon(each, today))).toHaveLength(1);
  expect(
    held.filter(each => renewalOf(each, today).state === 'open'),
  ).toHaveLength(3);
  expect(new Set(records.visits.map(({result}) => result))).toEqual(
    new Set(['granted']),
  );
});
