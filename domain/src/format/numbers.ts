// Hermes has only part of Intl, so these are spelled out.
import type {Language} from '../contracts/values';

const SEPARATORS = {
  fr: {thousands: '.', decimal: ','},
  ar: {thousands: '.', decimal: ','},
  en: {thousands: ',', decimal: '.'},
};

export const currencyNames: Record<Language, string> = {
  fr: 'MAD',
  ar: 'د.م.',
  en: 'MAD',
};

export function writeNumber(
  value: number,
  language: Language,
  decimals = 0,
): string {
  const {thousands, decimal} = SEPARATORS[language];
  const [whole = '', fraction] = value.toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, thousands);
  return fraction ? grouped + decimal + fraction : grouped;
}

/** `1.234,50 MAD`. Whole amounts have no decimals unless they are asked for. */
export function writeAmount(
  dirhams: number,
  language: Language,
  decimals = Number.isInteger(dirhams) ? 0 : 2,
): string {
  return `${writeNumber(dirhams, language, decimals)}\u00a0${currencyNames[language]}`;
}
