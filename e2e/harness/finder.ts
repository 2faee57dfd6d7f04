import type {Language} from '@douz/domain/contracts/values';
import {formatsIn} from '@douz/domain/format/formats';
import {expect, type Page} from '@playwright/test';
import escapeRegExp from 'escape-string-regexp';
import i18next from 'i18next';

/** A translation's key with its values, or `words` as they are shown. */
export type Wording = [name: string | RegExp, values?: Record<string, unknown>];

/** Matches these whole words or phrases, in this order. */
export function words(...phrases: string[]): RegExp {
  const patterns = phrases.map(phrase =>
    escapeRegExp(phrase).replace(/\s+/g, '\\s+'),
  );
  return new RegExp(`(?<!\\S)${patterns.join('.*')}(?![^\\s,،])`);
}

/** Finds things by role and by translation, so that a test runs in any language. */
export function finderOn(page: Page, language: Language, translation: object) {
  const i18n = i18next.createInstance();
  void i18n.init({
    lng: language,
    initAsync: false,
    resources: {[language]: {translation}},
    interpolation: {escapeValue: false},
    parseMissingKeyHandler(key) {
      throw new Error(`No translation has the key ${key}.`);
    },
  });

  const pattern = (...[name, values]: Wording) =>
    typeof name === 'string' ? words(i18n.t(name, values)) : name;
  const byRole =
    (role: Parameters<Page['getByRole']>[0]) =>
    (...wording: Wording) =>
      page.getByRole(role, {name: pattern(...wording)});
  // Screens under the top one stay in the page, hidden from screen readers.
  const inFront = page.locator(':visible:not([aria-hidden="true"] *)');
  const text = (...wording: Wording) =>
    page.getByText(pattern(...wording)).and(inFront);
  const button = byRole('button');

  return {
    page,
    language,
    t: i18n.t,
    format: formatsIn(language),
    byRole,
    text,
    button,
    checkbox: byRole('checkbox'),
    dialog: byRole('dialog'),
    field: byRole('textbox'),
    heading: byRole('heading'),
    picture: byRole('img'),
    radio: byRole('radio'),
    tab: byRole('tab'),
    tap: (...wording: Wording) => button(...wording).click(),
    see: (...wording: Wording) =>
      expect(text(...wording).first()).toBeVisible(),
    /** The value on the same line as a label. */
    seeFact: (key: string, value: string) =>
      expect(text(key).locator('xpath=following::*[1]')).toHaveText(value),
  };
}
