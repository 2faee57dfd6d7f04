import {programmes} from '@douz/dev/sample/sports';
import {expect} from '@playwright/test';
import {SESSION} from '../../../app/support/gate';
import {words} from '../../../harness/finder';
import {subscribe} from '../../support/families';
import {keepVerdicts, scan} from '../../support/scanner';
import type {Tour} from '../chapter';

export async function gate({
  desk,
  openAs,
  parent,
  backstage,
  watchdog,
  show,
}: Tour) {
  const {id} = await subscribe(parent);
  await keepVerdicts(desk);
  // A manager's tabs leave less room than a guard has.
  await openAs('manager', 'gate');
  await show('ready', 'gate.ready.title');
  await scan(desk, await parent.accessToken(id));
  await show('refused', 'gate.reasons.outside_slot.title');

  await backstage.setClock(SESSION);
  await scan(desk, await parent.accessToken(id));
  await desk.tap(words(desk.format.name(programmes.swimming.names)));
  await show('granted', 'gate.granted');

  await desk.search('Alaoui');
  await desk.tap(words('Yasmine Alaoui'));
  await show('by-hand', 'gate.candidate.title');
  await desk.tap('common.cancel');

  watchdog.expectRefusal(503, '/staff/gate/scans');
  await desk.page.route(
    '/staff/gate/scans',
    route => route.fulfill({status: 503}),
    {times: 1},
  );
  await scan(desk, '6111234567890');
  await show('unanswered', 'gate.unanswered');
  await desk.tap('common.retry');
  await show('not-a-card', 'gate.reasons.invalid_token.title');

  // As on an iPhone. A window in true full screen could not be resized.
  await desk.page.evaluate(() => {
    Object.defineProperty(document, 'fullscreenEnabled', {value: false});
  });
  await desk.tap('gate.fullScreen');
  await scan(desk, await parent.accessToken(id));
  await show('full-screen', 'gate.reasons.already_entered.title');
}

export async function gateKeys({
  desk,
  openAs,
  watchdog,
  show,
  showDialog,
}: Tour) {
  await openAs('manager', 'gate');
  await desk.tap('gate.camera.label');
  await show('no-camera', 'gate.camera.failed');
  // qr-scanner warns of plain HTTP, which the server allows on loopback alone.
  expect(watchdog.faults.splice(0)).toEqual([
    expect.stringContaining('via https'),
  ]);

  await desk.tab('gate.keys.tab').click();
  await desk.tap('gate.keys.add');
  await desk.field('gate.keys.name').fill('Entrée nord');
  await show('add', 'gate.keys.nameHint');
  await desk.tap('common.add');
  await desk.see('gate.keys.shownOnce');
  await showDialog('shown-once');
  await show('list', 'gate.keys.inService');
  await desk.tap('gate.keys.revoke');
  await showDialog('revoke');
}
