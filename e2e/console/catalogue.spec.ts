import {expect} from '@playwright/test';
import {SESSION} from '../app/support/gate';
import {complex} from '../app/support/offers';
import {words} from '../harness/finder';
import {TODAY} from '../harness/test';
import {subscribe} from './support/families';
import {chooseFile, faultyList, memberList} from './support/spreadsheets';
import {test} from './support/test';

test('a refused slot says why beside its field, and keeps what was typed', async ({
  desk,
  openAs,
  watchdog,
}) => {
  watchdog.expectRefusal(422, '/staff/catalogue');
  await openAs('manager', 'catalogue?tab=slots');
  await desk.radio(words('Karate')).click();
  await desk.tap('catalogue.slots.addOn', {day: 'Sunday'});
  const start = desk.field('catalogue.slots.start');
  const end = desk.field('catalogue.slots.end');

  await start.fill('7h30');
  await end.fill('9h15');
  await desk.tap('common.save');
  await expect(start).toHaveAccessibleDescription(
    desk.t('errors.slot_outside_hours'),
  );
  await expect(start).toBeFocused();
  await expect(end).toHaveValue('09:15');

  await start.fill('8h');
  await desk.tap('common.save');
  await expect(desk.button(/Sunday.*08:00.*09:15/)).toBeVisible();
});

test('a closure tells the family and shuts the gate until it is lifted', async ({
  desk,
  openAs,
  parent,
  backstage,
}) => {
  const {id} = await subscribe(parent);
  const mails = async () =>
    (await backstage.inbox())
      .filter(({to}) => to === parent.email)
      .map(({text}) => text);
  async function tryGate() {
    await backstage.setClock(SESSION);
    return backstage.scan(complex.facility.id, await parent.accessToken(id));
  }

  await openAs('manager', 'catalogue?tab=closures');
  await desk.tap('catalogue.closures.add');
  await desk.typeDate('catalogue.closures.firstDay', TODAY);
  await desk.typeDate('catalogue.closures.lastDay', TODAY);
  await desk.field(words('Reason in French')).fill('Vidange du bassin');
  await desk.tap('catalogue.closures.confirm');
  await desk.see('catalogue.running');
  await expect
    .poll(mails)
    .toContainEqual(expect.stringContaining('Vidange du bassin'));
  expect(await tryGate()).toEqual({
    result: 'denied',
    reason: 'facility_closed',
  });

  await desk.tap('catalogue.closures.lift');
  await desk.see('catalogue.closures.liftTitle');
  await desk.tap('catalogue.closures.lift');
  await desk.see('catalogue.closures.empty.title');
  expect(await tryGate()).toEqual({result: 'granted'});
});

test('an import names each error by row and column, and saves nothing until all are corrected', async ({
  desk,
  page,
  openAs,
}) => {
  await openAs('manager', 'import?tab=members');
  await chooseFile(desk, faultyList);
  await expect(
    page.getByRole('rowheader').or(page.getByRole('gridcell')),
  ).toContainText([
    ...[
      '4',
      'Date de naissance',
      '31/02/1990',
      desk.t('import.problems.invalid_date'),
    ],
    ...[
      '5',
      'Formule',
      'Formule dorée',
      desk.t('import.problems.unknown_plan'),
    ],
  ]);
  await expect(desk.button('import.apply')).toBeHidden();

  const corrected = memberList(
    ['Hind Mernissi', '03/04/1995'],
    ['Omar Mernissi', '28/02/1990'],
    ['Sara Mernissi', '12/11/2001'],
  );
  await chooseFile(desk, corrected, 'import.corrected');
  await expect(desk.row('Hind Mernissi')).toContainText(/3 Apr\w* 1995/);
  await desk.tap('import.apply');
  await desk.see('import.outcomes.applied.title');
  await desk.seeFact('import.added.members', '3');

  await desk.goTo('members');
  await desk.search('mernissi');
  await desk.see('members.search.count', {count: 3});
});
