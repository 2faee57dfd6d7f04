import type {PhoneSettings} from '@douz/dev/device/phone';
import type {Instant} from '@douz/domain/rules/time';
import {expect, type Page} from '@playwright/test';

/** The phone under the app. Time passes for it and for the server alike. */
export function phoneOn(page: Page) {
  const prompt = page.locator('#system').getByRole('dialog');

  return {
    /** What the system draws over the app. */
    prompt,
    answer: (name: string) => prompt.getByRole('button', {name}).click(),
    set: (settings: Partial<PhoneSettings>) =>
      page.evaluate(change => window.douz.phone.setState(change), settings),
    state: () => page.evaluate(() => window.douz.phone.getState()),
    /** Its keychain, files and plain storage, as one text. */
    storage: () => page.evaluate(() => JSON.stringify(localStorage)),
    async hasSaved(...entries: string[]) {
      for (const entry of entries) {
        await expect
          .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
          .toContain(entry);
      }
    },
    openLink: (path: string) =>
      page.evaluate(url => window.douz.openLink(url), `douz://${path}`),
    waitUntil: (instant: Instant) =>
      page.evaluate(to => window.douz.setClock(to), instant),
    letPass: (milliseconds: number) =>
      page.evaluate(span => window.douz.advanceClock(span), milliseconds),
    leaveAppFor: (minutes: number) =>
      page.evaluate(span => window.douz.leaveAppFor(span), minutes),
  };
}
