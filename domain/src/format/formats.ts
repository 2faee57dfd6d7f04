import type {Language, Localized} from '../contracts/values';
import {writeDate, writeInstant, writeWeekday, type DateStyle} from './dates';
import {inLanguage, leftToRight} from './language';
import {writeAmount, writeNumber} from './numbers';
import type {CalendarDate} from '../rules/calendar';
import {channelOf} from '../rules/sign-in';
import type {Instant, Zone} from '../rules/time';
import {readablePhone} from '../text/phone';

const AND = {en: ' and ', fr: ' et '};

/** Arabic's "and" is joined to its word, but would read as part of a Latin one. */
const arabicAnd = (name: string) =>
  /^[\u0600-\u077f]/.test(name) ? `و${name}` : `و\u00a0${name}`;

/** `Adam, Lina and Yasmine`. Hermes has no `Intl.ListFormat`. */
function writeNames(names: readonly string[], language: Language): string {
  if (language === 'ar') {
    return [names[0], ...names.slice(1).map(arabicAnd)].join(' ');
  }
  return [names.slice(0, -1).join(', '), names.at(-1)]
    .filter(Boolean)
    .join(AND[language]);
}

/** Every format, bound to one language. */
export function formatsIn(language: Language) {
  return {
    amount: (dirhams: number) => writeAmount(dirhams, language),
    number: (value: number, decimals?: number) =>
      writeNumber(value, language, decimals),
    date: (date: CalendarDate, style?: DateStyle) =>
      writeDate(date, language, style),
    weekday: (weekday: number, style?: 'weekday' | 'shortWeekday') =>
      writeWeekday(weekday, language, style),
    instant: (at: Instant | string, zone: Zone, style?: DateStyle) =>
      writeInstant(new Date(at).getTime(), zone, language, style),
    name: (text: Localized) => inLanguage(text, language),
    phone: (phone: string) => leftToRight(readablePhone(phone), language),
    contact: (contact: string) =>
      leftToRight(
        channelOf(contact) === 'sms' ? readablePhone(contact) : contact,
        language,
      ),
    ltr: (text: string) => leftToRight(text, language),
    names: (names: readonly string[]) => writeNames(names, language),
    list: (items: readonly string[]) =>
      items.join(language === 'ar' ? '، ' : ', '),
  };
}
