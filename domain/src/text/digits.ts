const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Text copied from an Arabic message carries invisible direction marks. */
export function withoutDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

/** Turns the digits of Arabic and Persian keyboards into 0–9. */
export function withWesternDigits(text: string): string {
  return text.replace(EASTERN_DIGITS, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

/** A code as typed or pasted, without its case, spaces and dashes. */
export function compactCode(text: string): string {
  return withWesternDigits(withoutDirectionMarks(text))
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
}
