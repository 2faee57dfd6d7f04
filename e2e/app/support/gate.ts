import type {Backstage} from '@douz/dev/backstage/backstage';
import {expect} from '@playwright/test';
import {words} from '../../harness/finder';
import {scanScreen} from '../../harness/qr';
import {TODAY} from '../../harness/test';
import type {App} from './app';
import {pool} from './offers';

/** The start of the first slot that the tests book. */
export const SESSION = Date.parse(`${TODAY}T15:00:00Z`);

export async function openCard(app: App, person: {fullName: string}) {
  await app.goTo('Cards');
  await app.tap(words(person.fullName));
  await expect(app.accessCode(person)).toBeVisible();
}

/** Holds the screen up to the pool's reader. */
export async function passGate({page}: App, backstage: Backstage) {
  return backstage.scan(pool.facility.id, await scanScreen(page));
}
