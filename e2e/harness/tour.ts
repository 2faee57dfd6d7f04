import type {Language} from '@douz/domain/contracts/values';
import type {Page} from '@playwright/test';

export interface Look {
  language: Language;
  theme: 'light' | 'dark';
}

/** Waits for the fonts, and then for a few frames in which nothing changes. */
export function holdStill(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    for (; stillFrames < 6; stillFrames += 1) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}
