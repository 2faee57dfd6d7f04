import {found} from '@douz/domain/failures/refusal';
import {complex} from '../../app/support/offers';
import {approveAtBank, type Parent} from '../../app/support/parent';
import {son} from '../../app/support/people';
import {words} from '../../harness/finder';
import type {Desk} from './desk';

/** For the parent and her son, where the sample team works: 220 and 120 MAD. */
export async function familyCode(parent: Parent): Promise<string> {
  await parent.add(son);
  return found((await parent.order('counter', complex)).paymentCode);
}

/** The parent alone, by card. Her first session is today. */
export async function subscribe(parent: Parent, offer = complex) {
  await approveAtBank(await parent.order('card', offer));
  return found((await parent.subscriptions())[0]);
}

export async function openMember(
  desk: Desk,
  sought: string,
  fullName = sought,
) {
  await desk.search(sought);
  await desk.page.getByRole('rowheader', {name: words(fullName)}).click();
  await desk.heading(words(fullName)).waitFor();
}

export async function addPhoto({page}: Desk) {
  const logo = await page.getByRole('navigation').getByRole('img').screenshot();
  await page
    .locator('input[type=file]')
    .setInputFiles({name: 'photo.png', mimeType: 'image/png', buffer: logo});
}
