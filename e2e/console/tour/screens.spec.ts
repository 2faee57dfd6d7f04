import {fromRoot} from '@douz/dev/web/folders';
import {languages} from '@douz/domain/contracts/values';
import {found} from '@douz/domain/failures/refusal';
import {expect, type Page} from '@playwright/test';
import {holdStill} from '../../harness/tour';
import {test} from '../support/test';
import {PHONE} from './chapter';
import {tourIn} from './tour';

const TALLEST = 2000;

/** The whole page or, under a dialog or a menu, just the window. */
async function capture(page: Page, path: string) {
  const {width} = found(page.viewportSize());
  const fullPage = (await page.locator('#root[inert]').count()) === 0;
  if (fullPage) {
    await page.evaluate(() => window.scrollTo(0, 0));
  }
  await holdStill(page);
  await page.screenshot({
    path,
    fullPage,
    clip: {x: 0, y: 0, width, height: TALLEST},
  });
  const pageWidth = await page.evaluate(
    () => document.documentElement.scrollWidth,
  );
  expect.soft(pageWidth, path).toBeLessThanOrEqual(width);
}

test.use({deviceScaleFactor: 1});

for (const language of languages) {
  for (const theme of ['light', 'dark'] as const) {
    tourIn({language, theme}, async (page, screen) => {
      const path = fromRoot(
        `e2e/screenshots/console/${language}-${theme}/${screen}`,
      );
      const desktop = found(page.viewportSize());
      await capture(page, `${path}.png`);
      await page.setViewportSize(PHONE);
      await capture(page, `${path}.phone.png`);
      await page.setViewportSize(desktop);
    });
  }
}
