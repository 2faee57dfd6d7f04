import {MINUTE} from '@douz/domain/rules/time';
import {expect} from '@playwright/test';
import {SESSION} from '../app/support/gate';
import {words} from '../harness/finder';
import type {Desk} from './support/desk';
import {subscribe} from './support/families';
import {keepVerdicts, scan} from './support/scanner';
import {sampleStaff, test} from './support/test';

const verdictOn = ({page, t}: Desk) =>
  page.getByRole('region', {name: t('members.visits.result')});

/** What a guard sees from a few steps away. */
async function colourOn(desk: Desk) {
  const ground = await verdictOn(desk)
    .locator('> *')
    .evaluate(node => getComputedStyle(node).backgroundColor);
  const [red, green] = ground.match(/\d+/g).map(Number);
  return Math.abs(red - green) > 50 && (red > green ? 'red' : 'green');
}

test.beforeEach(({desk}) => keepVerdicts(desk));

for (const layout of ['azerty', 'arabic'] as const) {
  test(`a scanner on the ${layout} layout lets a member in, once`, async ({
    desk,
    page,
    openAs,
    parent,
    backstage,
  }) => {
    const {id} = await subscribe(parent);
    await openAs('guard');
    await desk.see('gate.ready.title');

    await backstage.setClock(SESSION);
    await scan(desk, await parent.accessToken(id), layout);
    await desk.see('gate.granted');
    await expect(verdictOn(desk)).toContainText(parent.fullName);
    await expect(verdictOn(desk)).toContainText(
      desk.t('members.age', {count: 38}),
    );
    expect(await colourOn(desk)).toBe('green');

    // This time the guard has left the cursor in the search box.
    await page.getByRole('searchbox').focus();
    await backstage.setClock(SESSION + MINUTE);
    await scan(desk, await parent.accessToken(id), layout);
    await desk.see('gate.reasons.already_entered.message', {time: '15:00'});
    await expect(page.getByRole('searchbox')).toBeEmpty();
  });
}

test('a refusal is red, and gives its reason in words', async ({
  desk,
  openAs,
  parent,
  backstage,
}) => {
  const {id} = await subscribe(parent);
  await openAs('guard');
  await desk.see('gate.ready.title');

  async function expectRefusal(text: string, reason: string) {
    await scan(desk, text);
    await desk.see(`gate.reasons.${reason}.title`);
    expect(await colourOn(desk)).toBe('red');
  }

  const morningToken = await parent.accessToken(id);
  await expectRefusal(morningToken, 'outside_slot');
  await backstage.setClock(SESSION);
  await expectRefusal(morningToken, 'token_expired');
  await expectRefusal('6111234567890', 'invalid_token');
});

test('a member with a dead phone is let in by hand, under the guard’s name', async ({
  desk,
  page,
  openAs,
  parent,
  backstage,
}) => {
  const {reference} = await subscribe(parent);
  await backstage.setClock(SESSION);
  await openAs('guard');

  await desk.search(parent.phone);
  await desk.tap(words(parent.fullName));
  await desk.see('gate.candidate.title');
  await desk.tap('gate.candidate.letIn');
  await desk.see('gate.granted');
  expect(await parent.subscriptions()).toMatchObject([{sessionsThisMonth: 1}]);

  await page.goto('about:blank');
  await openAs('manager', 'audit');
  await expect(desk.row(reference)).toContainText(
    sampleStaff('guard').fullName,
  );
});
