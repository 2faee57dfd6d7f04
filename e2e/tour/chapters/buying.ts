import {familyHolder} from '@douz/dev/sample/logins';
import {PROMO_CODE} from '@douz/dev/sample/network';
import {facilityIds} from '@douz/dev/sample/venues';
import {complex, lastSeat} from '../../app/support/offers';
import {son} from '../../app/support/people';
import * as wizard from '../../app/support/wizard';
import {words} from '../../harness/finder';
import type {Tour} from '../chapter';

export async function facilities({app, show}: Tour) {
  await app.signInAs(familyHolder);
  await app.goTo('Facilities');
  await app.phone.answer('Don’t allow');
  await show('by-city', 'facilities.location.denied');

  await app.phone.set({locationPermission: 'granted'});
  await app.restart();
  await app.goTo('Facilities');
  await show('by-distance', 'facilities.location.found');
  await app.page.getByRole('searchbox').fill('Timbuktu');
  await show('no-match', 'facilities.noMatch.title');

  await app.goTo('Home');
  await app.tap('home.promotions');
  await show('promotions', 'promotions.needsCode');
  await app.tap('promotions.needsCode');
  await show('of-a-promotion', 'facilities.location.found');
  await app.tap(words(app.format.name(complex.facility.names)));
  await show('detail', 'promotions.selected');

  await app.phone.openLink(`facilities/${facilityIds.closed}`);
  await show('closed', 'facilities.closedUntil', {
    date: app.format.date('2027-03-19', 'dayAndMonth'),
  });
}

export async function registration({app, show, parent, watchdog}: Tour) {
  await parent.add(son);
  await parent.add({...son, fullName: 'Aya Tazi', birthDate: '2024-06-01'});
  await app.signInAs(parent);
  await wizard.openFacility(app, complex);
  await app.tap('facilities.register');
  await app.radio(words(app.format.name(complex.plan.names))).click();
  await show('1-plan', 'wizard.plan.rates');

  await app.tap('common.continue');
  await show('2-slots', 'wizard.slots.hint');
  await wizard.chooseSlots(app, lastSeat);
  watchdog.expectRefusal(409, '/orders/quote');
  await wizard.choosePeople(app, [parent, son]);
  await show('2-slots-full', 'errors.slots_full');

  await wizard.slotRow(app, complex.slotAt(6, '11:00')).click();
  await app.tap('common.continue');
  await show('3-people', 'errors.no_rate');

  await app.tap('common.continue');
  await show('4-summary', 'wizard.summary.total');
  await app.field('wizard.promo.label').fill(PROMO_CODE);
  await app.field('wizard.promo.label').press('Enter');
  await show('4-summary-with-code', 'wizard.summary.promotion', {percent: 25});

  await wizard.chooseMethod(app, 'cmi', 255);
  await show('5-method', 'wizard.method.secure');
  await app.phone.set({airplaneMode: true});
  await show('5-method-offline', 'payment.offline');
  await app.phone.set({airplaneMode: false});

  await app.tap('wizard.finishLater');
  await app.back();
  await show('draft', 'wizard.draft.registration');
}
