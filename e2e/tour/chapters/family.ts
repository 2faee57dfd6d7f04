import {familyHolder, largeFamilyHolder} from '@douz/dev/sample/logins';
import {expect} from '@playwright/test';
import {openCard} from '../../app/support/gate';
import {pool} from '../../app/support/offers';
import * as wizard from '../../app/support/wizard';
import {words} from '../../harness/finder';
import type {Tour} from '../chapter';

const salma = {fullName: 'Salma Bennani'};

export async function family({app, show}: Tour) {
  await app.signInAs(familyHolder);
  await show('home', 'home.subscriptions');
  await app.tap('week.title');
  await show('week', 'week.showPast');
  await app.back();

  await app.goTo('Cards');
  await show('cards', 'cards.validUntil', {
    date: app.format.date('2027-03-13'),
  });
  await openCard(app, salma);
  await show('card', 'cards.refreshes');
  await app.back();
  await openCard(app, {fullName: 'Adam Alaoui'});
  await show('card-of-two-plans', 'cards.refreshes');
  await app.back();

  await app.goTo('Registrations');
  await show('registrations', 'link.title');
  await app.tap(words(salma.fullName, app.t('subscription.status.active')));
  await show('registration', 'registrations.visits.title');
  await app.tap('subscription.renew');
  await show('renewal', 'wizard.summary.total');
  await app.back();
  await app.back();

  await app.radio('subscription.status.expired').click();
  await app.tap(words('Lina Alaoui'));
  await show('expired-registration', 'registrations.visits.title');
  await app.tap('subscription.renew');
  await show('late-renewal', 'renewal.when');

  await app.phone.openLink('invoices');
  await show('invoices', 'invoices.kind.invoice');
  await app.button('invoices.kind.invoice').first().click();
  await expect(app.pdfPage).toBeVisible();
  await show('invoice', 'invoices.share');
}

/** Eight long names on the smallest phone. */
export async function largeFamily({app, show}: Tour) {
  await app.page.setViewportSize({width: 320, height: 640});
  await app.signInAs(largeFamilyHolder);
  await show('home', 'home.subscriptions');
  await app.tap('subscription.showCard');
  await show('card', 'cards.refreshes');
  await app.phone.openLink('week');
  await show('week', 'week.showPast');
  await app.phone.openLink('profile/family');
  await show('beneficiaries', 'profile.family.add');

  await wizard.openFacility(app, pool);
  await wizard.choosePlan(app, pool);
  await wizard.chooseSlots(app, pool);
  await show('wizard-people', 'wizard.people.hint');
  for (const person of await app.page.getByRole('checkbox').all()) {
    await person.click();
  }
  await app.tap('common.continue');
  await show('wizard-summary', 'wizard.summary.total');
}

export async function offline({app, show}: Tour) {
  await app.signInAs(familyHolder);
  await app.phone.hasSaved('passes', 'subscriptions', 'facilities', 'invoices');
  await app.phone.set({airplaneMode: true});
  await show('home', 'renewal.offline');

  await app.tap(words(salma.fullName));
  await show('registration', 'registrations.noHistory');
  await app.tap('subscription.showCard');
  await show('card', 'cards.present');
  await app.phone.leaveAppFor(10);
  await show('card-run-out', 'cards.connect');

  await wizard.openFacility(app, pool);
  await show('facility', 'facilities.plansOffline');
  await app.phone.openLink('registrations/link');
  await show('linking', 'link.offline');
  await app.phone.openLink('invoices');
  await app.button('invoices.kind.invoice').first().click();
  await show('invoice', 'invoices.offline');
}
