export type Direction = 'ltr' | 'rtl';

/** Arabic words in a row. It captures, so that `split` keeps them. */
export const ARABIC_RUN = /([\u0600-\u077f]+(?:\s+[\u0600-\u077f]+)*)/;

export function hasArabic(text: string): boolean {
  return ARABIC_RUN.test(text);
}

const hasLatin = (text: string) => /[a-z]/i.test(text);

export const DIRECTION_MARKS = {ltr: '\u200e', rtl: '\u200f'};

/** For a layout that runs a sentence the way of its first letter. */
export function withOpeningMark(text: string, ofScreen: Direction): string {
  return hasArabic(text) && hasLatin(text)
    ? text.replace(/^/gm, DIRECTION_MARKS[ofScreen])
    : text;
}

/** A name wholly in one script runs its own way, so it is cut at its own end. */
export function directionOfText(text: string, ofScreen: Direction): Direction {
  const isArabic = hasArabic(text);
  if (isArabic === hasLatin(text)) {
    return ofScreen;
  }
  return isArabic ? 'rtl' : 'ltr';
}
