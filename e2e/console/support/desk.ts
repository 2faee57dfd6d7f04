import type {Language} from '@douz/domain/contracts/values';
import {found} from '@douz/domain/failures/refusal';
import type {CalendarDate} from '@douz/domain/rules/calendar';
import {expect, type Locator, type Page} from '@playwright/test';
import ar from '@douz/console/translations/ar.json' with {type: 'json'};
import en from '@douz/console/translations/en.json' with {type: 'json'};
import fr from '@douz/console/translations/fr.json' with {type: 'json'};
import type {Login} from '../../app/support/app';
import {finderOn, type Wording} from '../../harness/finder';

type Role = Parameters<Page['getByRole']>[0];

/** Keys that come faster than a hand could press them are taken for a scanner's. */
const BY_HAND = {delay: 60};

/** The console, as a member of staff uses it. */
export function deskOn(page: Page, language: Language) {
  const finder = finderOn(page, language, {ar, en, fr}[language]);
  // A dialog leaves the page behind it visible, but inert.
  const byRole =
    (role: Role) =>
    (...wording: Wording) =>
      finder
        .byRole(role)(...wording)
        .and(page.locator(':not([inert] *)'));
  const button = byRole('button');
  const tap = (...wording: Wording) =>
    button(...wording)
      .first()
      .click();
  // Toasts and popovers have the role too.
  const dialogs = page.locator(
    '[role$=dialog]:not([aria-modal=false], [data-trigger])',
  );

  return {
    ...finder,
    dialogs,
    button,
    tap,
    group: byRole('group'),
    link: byRole('link'),
    row: (...phrases: string[]) =>
      page.getByRole('row').filter({hasText: new RegExp(phrases.join('.*'))}),
    open: (path = '') => page.goto(`/console/${path}`),
    goTo: (section: keyof typeof en.frame.sections) =>
      page
        .getByRole('navigation')
        .getByRole('link', {name: finder.t(`frame.sections.${section}`)})
        .click(),
    search: (text: string) => page.getByRole('searchbox').fill(text),
    type: (text: string) => page.keyboard.type(text, BY_HAND),
    press: (key: string) => page.keyboard.press(key, BY_HAND),
    /** From the list or the menu that is open. */
    pick: (...wording: Wording) =>
      byRole('option')(...wording)
        .or(byRole('menuitem')(...wording))
        .first()
        .click(),

    async signIn({email, password}: Login) {
      await finder.field('fields.email').fill(email);
      await finder.field('fields.password').fill(password);
      await tap('auth.signIn.action');
    },

    /** Follows the link to choose a password that a message holds. */
    followLink: (message: string) =>
      page.goto(found(/http\S+#[\w-]+/.exec(message))[0]),

    async tabTo(control: Locator) {
      await expect(async () => {
        await page.keyboard.press('Tab');
        expect(await control.evaluate(node => node.matches(':focus'))).toBe(
          true,
        );
      }).toPass({intervals: [0]});
    },

    async typeDate(key: string, date: CalendarDate) {
      await byRole('group')(key).getByRole('spinbutton').first().focus();
      await page.keyboard.type(date.split('-').reverse().join(''));
    },

    async closeDialog() {
      await dialogs
        .getByRole('button', {name: finder.t('common.close'), exact: true})
        .click();
      await expect(dialogs).toHaveCount(0);
    },
  };
}

export type Desk = ReturnType<typeof deskOn>;
