import type {Language, Localized} from '../contracts/values';
import {writeDate, writeInstant, writeWeekday, type DateStyle} from './dates';
import {inLanguage, leftToRight} from './language';
import {writeAmount, writeNumber} from './numbers';
import type {CalendarDate} from '../rules/calendar';
import {channelOf} from '../rules/sign-in';
import type {Instant, Zone} from '../rules/time';
import {readablePhone} from '../text/phone';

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
    list: (items: readonly string[]) =>
      items.join(language === 'ar' ? '، ' : ', '),
  };
}
