import {fromRoot} from '@douz/dev/web/folders';
import {languages} from '@douz/domain/contracts/values';
import type {Page} from '@playwright/test';
import {holdStill} from '../harness/tour';
import {tourIn} from './tour';

const TALLEST = 2400;

/** How far the screen in front can scroll. */
function overflowOf(page: Page): Promise<number> {
  return page
    .locator('#app div:not([aria-hidden="true"] *)')
    .evaluateAll(views =>
      Math.max(
        0,
        ...views
          .filter(view => getComputedStyle(view).overflowY === 'auto')
          .map(view => view.scrollHeight - view.clientHeight),
      ),
    );
}

/** The screen as a phone shows it and, if it scrolls, at its full length too. */
async function capture(page: Page, path: string) {
  await page.screenshot({path: `${path}.png`});
  const phone = page.viewportSize();
  const overflow = await overflowOf(page);
  if (phone && overflow > 0) {
    const height = Math.min(phone.height + overflow, TALLEST);
    await page.setViewportSize({...phone, height});
    await holdStill(page);
    await page.screenshot({path: `${path}.full.png`});
    await page.setViewportSize(phone);
  }
}

for (const language of languages) {
  for (const theme of ['light', 'dark'] as const) {
    tourIn({language, theme}, (page, screen) =>
      capture(page, fromRoot(`e2e/screenshots/${language}-${theme}/${screen}`)),
    );
  }
}
