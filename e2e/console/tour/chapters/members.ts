import {addPhoto, openMember, subscribe} from '../../support/families';
import type {Tour} from '../chapter';

export async function members({
  desk,
  openAs,
  watchdog,
  show,
  showDialog,
}: Tour) {
  await openAs('admin', 'members');
  await show('start', 'members.search.start');
  await desk.search('Zzyzx');
  await show('no-match', 'members.search.none');
  await desk.search('06 00 00 01 02');
  await show('matches', 'members.search.count', {count: 8});

  await openMember(desk, 'Salma Bennani');
  await show('subscriptions', 'counter.renew.action');
  await desk.tap('members.correction.title');
  await showDialog('correction');
  await desk.tap('counter.renew.action');
  await showDialog('renewal');
  await desk.tab('members.visits.tab').click();
  await show('visits', 'members.visits.granted');
  await desk.tab('members.receipts.tab').click();
  await show('receipts', 'tenders.cmi');

  watchdog.expectRefusal(404, '/staff/members');
  await desk.open(`members/${crypto.randomUUID()}`);
  await show('missing', 'members.missing');
}

export async function member({desk, openAs, parent, show, showDialog}: Tour) {
  const {reference} = await subscribe(parent);
  await openAs('manager', 'members');
  await openMember(desk, reference, parent.fullName);
  await desk.tap('members.actionsFor', {reference});
  await desk.pick('members.cancel');
  await show('refund', 'money.refund.amount');
  await desk.tap('money.refund.confirm');
  await desk.see('money.refund.print');
  await showDialog('refunded');

  await addPhoto(desk);
  await desk.tab('members.visits.tab').click();
  await show('photo', 'members.photo.change');
  await desk.tap('members.photo.remove');
  await showDialog('photo-removal');
}
