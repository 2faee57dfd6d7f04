// What stands for a person who has no photo.
import type {Tone} from './tones';

const TONES = ['violet', 'lime', 'sky', 'mauve', 'warning', 'success'] as const;

// The first letter, after the article if there is one.
const ARABIC_INITIAL = /(?:ال)?([\u0600-\u077f])/;

/** Arabic has no custom of initials, and two of its letters would join up. */
export function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return (
    ARABIC_INITIAL.exec(name)?.[1] ??
    (first + (others.at(-1) ?? '')).toUpperCase()
  );
}

/** The same for a name on every screen. */
export function toneOf(name: string): Tone {
  const sum = [...name].reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  return TONES[sum % TONES.length] ?? 'violet';
}
