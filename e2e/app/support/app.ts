import ar from '@douz/app/translations/ar.json' with {type: 'json'};
import en from '@douz/app/translations/en.json' with {type: 'json'};
import fr from '@douz/app/translations/fr.json' with {type: 'json'};
import type {Language} from '@douz/domain/contracts/values';
import type {CalendarDate} from '@douz/domain/rules/calendar';
import {expect, type Page} from '@playwright/test';
import {finderOn} from '../../harness/finder';
import {phoneOn} from './phone';

export interface Login {
  email: string;
  password: string;
}

export function appOn(page: Page, language: Language) {
  const finder = finderOn(page, language, {ar, en, fr}[language]);
  const phone = phoneOn(page);
  const home = finder.button('home.account');

  return {
    ...finder,
    phone,
    /** Seen only while Home is in front. */
    home,
    pdfPage: page.getByRole('document').locator('canvas'),
    /** The system ends the app, and the member opens it again. */
    restart: () => page.reload(),
    goTo: (tab: keyof typeof en.common.tabs) =>
      finder.tab(`common.tabs.${tab}`).click(),
    back: () => finder.tap('common.back'),
    accessCode: ({fullName}: {fullName: string}) =>
      finder.picture('cards.code', {name: fullName}),

    /** Skips the typing, for tests that are about something else. */
    async signInAs({email, password}: Login) {
      await page.evaluate(login => window.douz.signIn(login), {
        email,
        password,
      });
      await expect(home).toBeVisible();
    },

    async pickBirthDate(date: CalendarDate) {
      await finder.tap('fields.birthDate');
      await phone.prompt.getByLabel('Date', {exact: true}).fill(date);
      await phone.answer('OK');
    },
  };
}

export type App = ReturnType<typeof appOn>;
