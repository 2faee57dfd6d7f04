import {preferredLanguage} from '@douz/domain/format/language';
import {test as base} from '../../harness/test';
import {appOn, type App} from './app';
import {signUpParent, type Parent} from './parent';

interface Fixtures {
  /** Freshly installed and showing Welcome, in the language of `locale`. */
  app: App;
  /** Has an account, and nothing else yet. */
  parent: Parent;
  neighbour: Parent;
}

async function withNewParent({backstage, page}, provide) {
  const parent = await signUpParent(backstage);
  await provide(parent);
  // An app left open would meet the deleted account, and log the refusal.
  await page.close();
  await parent.leave();
}

export const test = base.extend<Fixtures>({
  viewport: {width: 390, height: 844},

  async app({page, locale}, provide) {
    const app = appOn(page, preferredLanguage([locale ?? 'en']));
    await page.goto('/');
    await app.see('auth.welcome.title');
    await provide(app);
  },

  parent: withNewParent,
  neighbour: withNewParent,
});
