import {expect, type Page} from '@playwright/test';
import {holdStill, type Look} from '../../harness/tour';
import {test} from '../support/test';
import {facility, network} from './chapters/catalogue';
import {counter, onSite} from './chapters/counter';
import {entry, frame} from './chapters/entry';
import {gate, gateKeys} from './chapters/gate';
import {imports, money, staff} from './chapters/management';
import {member, members} from './chapters/members';

const CHAPTERS = {
  entry,
  frame,
  counter,
  'on-site': onSite,
  members,
  member,
  gate,
  'gate-keys': gateKeys,
  network,
  facility,
  import: imports,
  money,
  staff,
};

/** Declares the tests that walk every page, tab and dialog, and calls `visit` at each. */
export function tourIn(
  {language, theme}: Look,
  visit: (page: Page, screen: string) => Promise<void>,
): void {
  test.describe(`console, ${language}, ${theme}`, () => {
    test.use({
      locale: language,
      colorScheme: theme,
      contextOptions: {reducedMotion: 'reduce'},
    });

    for (const [title, walk] of Object.entries(CHAPTERS)) {
      test(title, async ({desk, page, openAs, parent, backstage, watchdog}) => {
        async function stopAt(name: string) {
          await expect(page.getByRole('progressbar')).toHaveCount(0);
          await holdStill(page);
          await visit(page, `${title}-${name}`);
        }

        await walk({
          desk,
          openAs,
          parent,
          backstage,
          watchdog,
          async show(name, ...landmark) {
            await desk.see(...landmark);
            await stopAt(name);
          },
          async showDialog(name) {
            await expect(desk.dialogs).toBeVisible();
            await stopAt(name);
            await desk.closeDialog();
          },
        });
      });
    }
  });
}
