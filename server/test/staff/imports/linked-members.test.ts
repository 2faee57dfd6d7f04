import {expect, test} from 'vitest';
import {addMember} from '../../support/callers';
import {ok} from '../../support/client';
import {link} from '../../support/desk';
import {placeOrder} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {headerOf, offerOf, problemsOf, stockedOffice} from './support';

const world = startWorld();
const BORN = '1990-05-05';

/** Years that take one of the Saturday slot's two seats. */
const yearsOf = (name, ...starts) =>
  headerOf('members') +
  starts
    .map(
      start =>
        `${name},${BORN},Piscine Saïss,Natation,Annuel,${start},lundi 17h30 samedi 9h\n`,
    )
    .join('');
const takenOnSaturday = async () =>
  (await offerOf(world)).plans[1].slots[2].booked;
const startsOf = async member =>
  (await ok(member.get('/subscriptions')))
    .filter(({status}) => status === 'active')
    .map(({startDate}) => startDate)
    .sort();

/** Ali has linked the year that ends on 9 March, and his Saturday slot is full. */
async function linkedInFullClass(...laterStarts) {
  const office = await stockedOffice(world);
  await office.members(
    yearsOf('Ali', '2026-03-10', ...laterStarts) +
      yearsOf('Sara', '2027-01-01'),
  );
  const [first] = await world.query(
    'select reference from subscriptions order by start_date',
  );
  const member = await addMember(world);
  return {office, member, linked: await link(member, first, BORN)};
}

test.each(['2027-03-10', '2027-04-01'])(
  'a later year from %s reaches the app and takes no second seat',
  async start => {
    const {office, member} = await linkedInFullClass();
    expect(problemsOf(await office.members(yearsOf('Ali', start)))).toEqual([]);
    expect(await startsOf(member)).toEqual(['2026-03-10', start]);
    expect(await takenOnSaturday()).toBe(2);
  },
);

test('linking one of two periods in a slot brings both, so the class stays within capacity', async () => {
  const {member} = await linkedInFullClass('2027-04-01');
  expect(await startsOf(member)).toEqual(['2026-03-10', '2027-04-01']);
  expect(await takenOnSaturday()).toBe(2);
});

test('a year ordered in the app is not imported again, even under a new name', async () => {
  const {office, member, linked} = await linkedInFullClass();
  await ok(placeOrder(member, {renewSubscriptionIds: [linked.id]}));
  await ok(
    member.patch(`/beneficiaries/${linked.beneficiaryId}`, {fullName: 'علي'}),
  );
  expect(
    problemsOf(await office.members(yearsOf('Ali', '2027-03-15'))),
  ).toEqual(['2 Nom complet already_subscribed']);
});

test('a renewal left unpaid does not block the row, though no job has run', async () => {
  const {office, member, linked} = await linkedInFullClass();
  await ok(placeOrder(member, {renewSubscriptionIds: [linked.id]}));
  world.setTime('2027-03-01T10:30:00Z');
  expect(
    problemsOf(await office.members(yearsOf('Ali', '2027-03-10'))),
  ).toEqual([]);
  expect(await startsOf(member)).toEqual(['2026-03-10', '2027-03-10']);
});
