import {PROMO_CODE} from '@douz/dev/sample/network';
import {programmes} from '@douz/dev/sample/sports';
import {found} from '@douz/domain/failures/refusal';
import {plusDays} from '@douz/domain/rules/calendar';
import {words} from '../../../harness/finder';
import {familyCode} from '../../support/families';
import {previewPrint} from '../../support/paper';
import {scan} from '../../support/scanner';
import type {Tour} from '../chapter';

export async function counter({desk, openAs, parent, watchdog, show}: Tour) {
  const elsewhere = await parent.order('counter');
  await openAs('manager', 'counter');
  await show('ready', 'counter.collect.ready');

  watchdog.expectRefusal(404, '/staff/cash-payments/lookup');
  await scan(desk, found(elsewhere.paymentCode));
  await show('other-facility', 'counter.collect.elsewhere.title');
  await parent.http.post(`/orders/${elsewhere.id}/cancel`);

  const paymentCode = await familyCode(parent);
  await scan(desk, paymentCode);
  await desk.field('counter.cash.received').fill('400');
  await show('cash', 'counter.cash.change');
  await desk.tap('counter.cash.confirm');
  await show('taken', 'counter.collect.taken.title');
  await scan(desk, paymentCode);
  await show('already-paid', 'counter.collect.alreadyPaid.title');

  await desk.tab('counter.till.tab').click();
  await show('till', 'counter.till.byCashier');
  await desk.group('counter.till.day').getByRole('button').click();
  await show('calendar', words('31'));
  await desk.page.getByRole('gridcell').getByText('31').click();
  await show('till-empty', 'counter.till.empty');
}

// Another child each time, as one cannot hold a plan twice.
let birthDate = '2015-04-02';

export async function onSite({desk, openAs, show}: Tour) {
  birthDate = plusDays(birthDate, 1);
  await openAs('cashier', 'counter?tab=register');
  await desk.tap('counter.sale.continue');
  await show('mistakes', 'fields.problems.required');

  await desk.field('fields.fullName').fill('Mehdi Ouazzani');
  await desk.typeDate('fields.birthDate', birthDate);
  await desk.tap('counter.register.plan');
  await desk.pick(words(desk.format.name(programmes.football.names)));
  await desk.page.getByText(/20:00/).click();
  await desk.page.getByText(/15:00/).click();
  await desk.field('counter.sale.promoCode').fill(PROMO_CODE);
  await show('form', 'counter.register.slotsChosen', {chosen: 2, needed: 2});

  await desk.tap('counter.sale.continue');
  await desk.field('counter.cash.received').fill('100');
  await show('cash', 'counter.cash.change');
  await desk.tap('counter.cash.confirm');
  await show('done', 'counter.register.done');
  await previewPrint(desk, () => desk.tap('counter.slip.print'));
  await show('slip', 'counter.slip.withoutApp');
}
