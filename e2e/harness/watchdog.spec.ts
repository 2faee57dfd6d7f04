import {expect} from '@playwright/test';
import {test} from './test';
import {isOutside} from './watchdog';

test('the watchdog notes errors, and excuses only the refusal that was declared', async ({
  page,
  watchdog,
}) => {
  watchdog.expectRefusal(401, '/account');
  await page.goto('/');
  await page.evaluate(async () => {
    await fetch('/account');
    await fetch('/invoices');
    console.error('logged');
    reportError(new Error('thrown'));
  });

  await expect
    .poll(() => watchdog.faults.toSorted())
    .toEqual([
      expect.stringMatching(/^Console: .* 401 .*\/invoices$/),
      expect.stringMatching(/^Console: logged/),
      expect.stringMatching(/^Page: Error: thrown/),
    ]);
  watchdog.faults.length = 0;

  expect(isOutside(page.url())).toBe(false);
  expect(isOutside('https://tracker.invalid/127.0.0.1')).toBe(true);
});
