import {
  cmiNotice,
  openHostedPage,
  sendCallback,
} from '@douz/dev/processors/cmi-notices';
import {found} from '@douz/domain/failures/refusal';
import {expect} from '@playwright/test';
import {complex} from '../../../app/support/offers';
import {newcomer} from '../../../app/support/people';
import {words} from '../../../harness/finder';
import {chooseFile, faultyList, memberList} from '../../support/spreadsheets';
import {sampleStaff} from '../../support/test';
import type {Tour} from '../chapter';

export async function imports({desk, openAs, show}: Tour) {
  await openAs('manager', 'import');
  await show('catalogue', 'import.template.catalogue');
  await desk.tab('frame.sections.members').click();
  await show('members', 'import.template.members');

  await chooseFile(desk, faultyList);
  await show('problems', 'import.outcomes.rejected.message');
  await chooseFile(
    desk,
    memberList(
      ['Ghita Lamrani', '03/04/1995'],
      ['يوسف العمراني', '27/11/1984'],
    ),
    'import.corrected',
  );
  await show('preview', 'import.outcomes.previewed.title');
  await desk.tap('import.apply');
  await show('applied', 'import.outcomes.applied.title');
  await desk.tab('import.history.tab').click();
  await show('history', 'import.history.by');
}

export async function money({desk, openAs, parent, show}: Tour) {
  const order = await parent.order('card', complex);
  const request = await openHostedPage(found(order.hostedPageUrl));
  // Paid twice, so that one payment is to be returned.
  await sendCallback(cmiNotice(request, 'approve'));
  await sendCallback(cmiNotice(request, 'approve'));

  await openAs('admin');
  await show('takings', 'money.takings.byFacility');
  await desk.tap('money.showTable');
  await desk.tap('money.export', {title: desk.t('money.takings.byDay')});
  await show('table', 'money.formats.csv');
  await desk.press('Escape');
  await desk.tab('money.visits.tab').click();
  await show('visits', 'money.visits.byHour');
  await desk.tab('money.fill.tab').click();
  await show('fill', 'money.fill.byFacility');
  await desk.row(desk.format.name(complex.facility.names)).click();
  await show('fill-by-slot', 'money.fill.bySlot');

  await desk.tab('money.returns.tab').click();
  await show('returns', 'money.returns.mark');
  await desk.tap('money.returns.mark');
  await show('return', 'money.returns.confirmTitle');
  await desk.tap('money.returns.mark');
  await expect(desk.dialogs).toBeHidden();
  await show('returned', 'money.returns.title');
}

export async function staff({desk, openAs, backstage, show, showDialog}: Tour) {
  const {email} = newcomer();
  const cashier = {name: sampleStaff('cashier').fullName};
  await openAs('admin', 'staff');
  await desk.tap('frame.workingAt');
  await desk.page.getByRole('combobox').fill('boustane');
  await desk.pick(words(desk.format.name(complex.facility.names)));
  for (const [name, action] of Object.entries({
    edit: 'common.edit',
    reset: 'staff.reset.action',
    disable: 'staff.disable.action',
  })) {
    await desk.tap('staff.actionsFor', cashier);
    await desk.pick(action);
    await showDialog(name);
  }

  await desk.tap('staff.invite');
  await desk.field('fields.fullName').fill('Houda Chraïbi');
  await desk.field('fields.email').fill(email);
  await desk.tap('staff.role');
  await show('invitation', 'staff.duties.guard');
  await desk.pick('roles.guard');
  await desk.tap('staff.sendInvitation');
  await show('team', words(email));
  await desk.goTo('audit');
  await show('audit', 'audit.description');

  const invitation = async () =>
    (await backstage.inbox()).find(({to}) => to === email)?.text;
  await expect.poll(invitation).toBeDefined();
  await desk.followLink(found(await invitation()));
  await show('first-password', 'auth.set.action');
}
