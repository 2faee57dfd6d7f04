import type {NewBeneficiary} from '@douz/domain/contracts/beneficiaries';
import {
  PAYMENT_RETURN_PATH,
  type Processor,
} from '@douz/domain/contracts/orders';
import {capitalised} from '@douz/domain/format/dates';
import {expect} from '@playwright/test';
import {words} from '../../harness/finder';
import type {App} from './app';
import {pool, type Offer} from './offers';

type Collector = Processor | 'counter';
type Party = {fullName: string}[];

export async function openFacility(app: App, {facility}: Offer) {
  await app.phone.openLink(`facilities/${facility.id}`);
}

export async function choosePlan(app: App, {plan}: Offer) {
  await app.tap('facilities.register');
  await app.radio(words(app.format.name(plan.names))).click();
  await app.tap('common.continue');
}

export function slotRow(
  app: App,
  {weekday, start, end}: Offer['slots'][number],
) {
  const day = capitalised(app.format.weekday(weekday));
  return app.checkbox(words(day, app.format.ltr(`${start}–${end}`)));
}

export async function chooseSlots(app: App, {slots}: Offer) {
  for (const slot of slots) {
    await slotRow(app, slot).click();
  }
  await app.tap('common.continue');
}

export async function addPerson(app: App, person: NewBeneficiary) {
  await app.tap('wizard.people.add');
  await app.field('fields.fullName').fill(person.fullName);
  await app.radio(`fields.relations.${person.relation}`).click();
  await app.pickBirthDate(person.birthDate);
  await app.tap('common.save');
  await expect(app.checkbox(words(person.fullName))).toBeChecked();
}

export async function choosePeople(app: App, party: Party) {
  for (const {fullName} of party) {
    await app.checkbox(words(fullName)).click();
  }
  await app.tap('common.continue');
}

export async function reachSummary(app: App, party: Party, offer = pool) {
  await openFacility(app, offer);
  await choosePlan(app, offer);
  await chooseSlots(app, offer);
  await choosePeople(app, party);
}

export function expectTotal(app: App, dirhams: number) {
  return app.seeFact('wizard.summary.total', app.format.amount(dirhams));
}

/** Goes on from Summary, and gives the button that places the order. */
export async function chooseMethod(
  app: App,
  collector: Collector,
  total: number,
) {
  await app.checkbox('wizard.summary.terms').click();
  await app.tap('common.continue');
  await app.radio(`payment.methods.${collector}`).click();
  const amount = app.format.amount(total);
  return app.button(`wizard.method.${collector}.action`, {amount});
}

export async function placeOrder(
  app: App,
  collector: Collector,
  total: number,
) {
  await (await chooseMethod(app, collector, total)).click();
}

export function cmiButton({page}: App, outcome: 'approve' | 'decline') {
  return page.frameLocator('iframe').locator(`button[value=${outcome}]`);
}

export async function payByCard(app: App, total: number) {
  await placeOrder(app, 'cmi', total);
  await cmiButton(app, 'approve').click();
  await app.see('payment.success.title');
}

/** The digits of the counter's code or Fatourati's reference. */
export async function shownCode({page}: App): Promise<string> {
  return (await page.getByTestId('payment-code').innerText()).replace(
    /\D/g,
    '',
  );
}

/** Comes back from CMI's page before CMI has told the server anything. */
export async function returnUnconfirmed(app: App) {
  const {href} = new URL(`${PAYMENT_RETURN_PATH}ok`, app.page.url());
  await cmiButton(app, 'approve').evaluate(
    (_, url) => location.assign(url),
    href,
  );
  await app.see('payment.confirming.title');
}
