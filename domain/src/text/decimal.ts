import {withoutDirectionMarks, withWesternDigits} from './digits';

/** Each captures the whole part, then the fraction. */
const SPELLINGS = [
  /^([+-]?\d+)(?:[.,](\d*))?$/,
  /^([+-]?[1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^([+-]?[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([+-]?[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
];

function readingsOf(typed: string): number[] {
  const text = withWesternDigits(withoutDirectionMarks(typed))
    .replace(/[٫،]/g, ',')
    .replace(/[\s٬]+/g, ' ')
    .replace('−', '-')
    .trim();
  return SPELLINGS.flatMap(spelling => {
    const [, whole, fraction = ''] = spelling.exec(text) ?? [];
    return whole ? Number(`${whole.replace(/[ .,]/g, '')}.${fraction}`) : [];
  });
}

/** `12,5`, `1 234,50` or `1,234.50`. `33.573` is a fraction, as in a latitude. */
export function readDecimal(typed: string): number | undefined {
  return readingsOf(typed)[0];
}

/** The same for money and counts, where `1.500` could mean two things and is refused. */
export function readAmount(typed: string): number | undefined {
  const readings = readingsOf(typed);
  return readings.length === 1 ? readings[0] : undefined;
}
