// Iconsax's solid set has these only inside a box or a disc.
import type {Glyph} from './Icon';

function mark(path: string): Glyph {
  return ({size, variant, ...svg}) => (
    <svg
      viewBox="0 0 24 24"
      width={size}
      height={size}
      fill="none"
      stroke="currentColor"
      strokeWidth={2.2}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...svg}>
      <path d={path} />
    </svg>
  );
}

export const Tick = mark('m5.5 12.5 4.5 4.5 8.5-9.5');
export const Cross = mark('m7 7 10 10M17 7 7 17');
export const ChevronDown = mark('m7 10 5 5 5-5');
export const ChevronBack = mark('m14.5 6-6 6 6 6');
export const ChevronNext = mark('m9.5 6 6 6-6 6');
export const Bars = mark('M5 7h14M5 12h14M5 17h14');
export const Dots = mark(
  'M5 12a.5.5 0 1 0 1 0 .5.5 0 1 0-1 0m6.5 0a.5.5 0 1 0 1 0 .5.5 0 1 0-1 0m6.5 0a.5.5 0 1 0 1 0 .5.5 0 1 0-1 0',
);
