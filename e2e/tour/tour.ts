import {expect, type Page} from '@playwright/test';
import {test} from '../app/support/test';
import {holdStill, type Look} from '../harness/tour';
import {facilities, registration} from './chapters/buying';
import {signIn, signUp} from './chapters/entry';
import {family, largeFamily, offline} from './chapters/family';
import {emptyStates, linking} from './chapters/newcomer';
import {cardPayment, codePayment} from './chapters/payment';
import {account, lock, profile} from './chapters/profile';
import {troubles} from './chapters/troubles';

const CHAPTERS = {
  'sign-up': signUp,
  'sign-in': signIn,
  empty: emptyStates,
  linking,
  facilities,
  wizard: registration,
  'card-payment': cardPayment,
  'code-payment': codePayment,
  family,
  'large-family': largeFamily,
  offline,
  profile,
  account,
  lock,
  troubles,
};

/** Declares the tests that walk every screen, and calls `visit` at each. */
export function tourIn(
  {language, theme}: Look,
  visit: (page: Page, screen: string) => Promise<void>,
): void {
  test.describe(`${language}, ${theme}`, () => {
    test.use({
      locale: language,
      colorScheme: theme,
      contextOptions: {reducedMotion: 'reduce'},
    });

    for (const [title, walk] of Object.entries(CHAPTERS)) {
      test(title, async ({app, page, parent, backstage, watchdog}) => {
        const skeletons = page.getByRole('progressbar', {
          name: app.t('common.loading'),
        });
        async function stopAt(name: string) {
          await holdStill(page);
          await visit(page, `${title}-${name}`);
        }

        await walk({
          app,
          parent,
          backstage,
          watchdog,
          async show(name, ...landmark) {
            await app.see(...landmark);
            await expect(skeletons).toHaveCount(0);
            await stopAt(name);
          },
          async showLoading(name) {
            await expect(skeletons).toBeVisible();
            await stopAt(name);
          },
        });
      });
    }
  });
}
