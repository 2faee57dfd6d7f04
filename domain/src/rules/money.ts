/** A whole number. All arithmetic on money is done in these. */
export type Centimes = number;

export function toCentimes(dirhams: number): Centimes {
  return Math.round(dirhams * 100);
}

export function toDirhams(centimes: Centimes): number {
  return centimes / 100;
}

export function sumOf(amounts: readonly Centimes[]): Centimes {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/**
 * Takes a percentage off each line. The total is rounded once, half up, and its
 * odd centimes go to the lines that rounding down cost most, so the lines add up.
 */
export function discountLines(
  lines: readonly Centimes[],
  percentOff: number,
): Centimes[] {
  const hundredths = lines.map(line => line * (100 - percentOff));
  const roundedDown = hundredths.map(line => Math.floor(line / 100));
  const total = Math.floor((sumOf(hundredths) + 50) / 100);
  const roundedUp = hundredths
    .map((line, index) => ({index, lost: line % 100}))
    .sort((a, b) => b.lost - a.lost || a.index - b.index)
    .slice(0, total - sumOf(roundedDown))
    .map(({index}) => index);
  return roundedDown.map((line, index) =>
    roundedUp.includes(index) ? line + 1 : line,
  );
}

/** Splits an amount that includes VAT. */
export function splitVat(
  gross: Centimes,
  ratePercent: number,
): {net: Centimes; vat: Centimes} {
  const net = Math.round((gross * 100) / (100 + ratePercent));
  return {net, vat: gross - net};
}
