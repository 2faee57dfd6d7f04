import {withoutDirectionMarks, withWesternDigits} from './digits';

// Decomposition turns accents, and the hamza of أ إ آ ؤ ئ, into these marks.
const MARKS = /[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g;
const SAME_LETTER: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  گ: 'ك',
  ڭ: 'ك',
  ݣ: 'ك',
  œ: 'oe',
  æ: 'ae',
};
const VARIANT_LETTERS = new RegExp(
  `[${Object.keys(SAME_LETTER).join('')}]`,
  'g',
);

/** Text without case, accents, punctuation or Arabic letter variants. */
export function foldText(text: string): string {
  return withWesternDigits(withoutDirectionMarks(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(VARIANT_LETTERS, letter => SAME_LETTER[letter] ?? letter)
    .replace(/[\s'’.,_-]+/g, ' ')
    .trim();
}

/** Tests folded text for every word of what was typed, in any order. */
export function matcherFor(typed: string): (folded: string) => boolean {
  const words = foldText(typed).split(' ');
  return folded => words.every(word => folded.includes(word));
}
