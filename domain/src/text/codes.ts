const PAYMENT_CODE_LENGTH = 10;
export const ONE_TIME_CODE_LENGTH = 6;

// No 0, 1, I, L or O: references are copied by hand from paper.
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const DIGITS = '0123456789';

/** A uniformly random whole number from 0 to `limit` - 1. */
export type RandomInt = (limit: number) => number;

function draw(alphabet: string, length: number, randomInt: RandomInt): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join(
    '',
  );
}

function luhnCheckDigit(digits: string): number {
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const value = Number(digit) * (place % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

export function drawPaymentCode(randomInt: RandomInt): string {
  const digits = draw(DIGITS, PAYMENT_CODE_LENGTH - 1, randomInt);
  return digits + luhnCheckDigit(digits);
}

export function isPaymentCode(code: string): boolean {
  return (
    code.length === PAYMENT_CODE_LENGTH &&
    /^\d+$/.test(code) &&
    luhnCheckDigit(code.slice(0, -1)) === Number(code.slice(-1))
  );
}

export function drawOneTimeCode(randomInt: RandomInt): string {
  return draw(DIGITS, ONE_TIME_CODE_LENGTH, randomInt);
}

export function drawReference(randomInt: RandomInt): string {
  return `REG-${draw(REFERENCE_ALPHABET, 8, randomInt)}`;
}

/** Groups a long number so that it can be read aloud: `123 456 7890`. */
export function groupDigits(code: string): string {
  return code.replace(/(\d{3})(?=\d{2})/g, '$1 ');
}
