const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Keeps a code or a range on one line. In Arabic its halves would be read out of order. */
export function unbroken(text: string): string {
  return text
    .replaceAll(' ', NO_BREAK_SPACE)
    .replace(/[-–]/g, dash => dash + WORD_JOINER);
}
