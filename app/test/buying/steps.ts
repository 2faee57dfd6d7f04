import {signUp} from '@douz/dev/backstage/member';
import {facilityIds} from '@douz/dev/sample/venues';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

const holder = {
  fullName: 'Nadia Tazi',
  email: 'nadia@example.test',
  phone: '+212612345678',
  birthDate: '1988-05-02',
  password: 'a long password',
};

/** A Monday morning, and a new account: Nadia, and Omar who is 10. */
export async function openAsNadia(phone = {}) {
  const app = await renderApp({now: Date.parse('2027-03-01T10:00Z'), phone});
  const member = await signUp(app.api.backstage, holder);
  await member.add({
    fullName: 'Omar Tazi',
    birthDate: '2016-09-01',
    relation: 'child',
  });
  await app.signIn(holder);
  await screen.findByText('No subscription yet');
  return {...app, member};
}

export const control = (role, name) => screen.findByRole(role, {name});

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export const tick = name => press(name, 'checkbox');

export async function openFacility(app, facilityId = facilityIds.plain) {
  await app.setPhone({incomingLink: {url: `douz://facilities/${facilityId}`}});
  await app.setPhone({incomingLink: undefined});
}

export const monthlyPlanOf = ({api}, facilityId = facilityIds.plain) =>
  api.network.plans.find(
    plan => plan.facilityId === facilityId && plan.durationMonths === 1,
  );

export async function goToSlots(app, facilityId) {
  await openFacility(app, facilityId);
  await press('Register');
  await press('Monthly plan', 'radio');
  await press('Continue');
}

export async function goToPeople(app, facilityId) {
  await goToSlots(app, facilityId);
  await tick('Monday');
  await tick('Friday');
  await press('Continue');
}

export async function goToSummary(app, facilityId) {
  await goToPeople(app, facilityId);
  await tick('Nadia Tazi');
  await tick('Omar Tazi');
  await press('Continue');
  await screen.findByText('Total');
}

export async function acceptSummary() {
  await tick('I accept the terms of sale');
  await press('Continue');
}

export async function goToMethod(app, facilityId) {
  await goToSummary(app, facilityId);
  await acceptSummary();
}

export async function askForCode() {
  await press('Cash at the counter', 'radio');
  await press('Get a payment code');
}

export async function openHostedPage(app) {
  await press('Bank card', 'radio');
  await press(/^Pay \d/);
  await waitFor(() => expect(app.phone.getState().hostedPage).toBeDefined());
  return app.api.records.orders.at(-1);
}

export async function applyCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Promo code'), code);
  await press('Apply');
}

/** Gives the sample code another discount, at one facility. */
export function offerCode({api}, percentOff, facilityId = facilityIds.plain) {
  const promotion = api.network.promotions.find(({code}) => code);
  Object.assign(promotion, {percentOff, facilityIds: [facilityId]});
  return promotion.code;
}
