// What the processors' protocols have in common.
import {hash, timingSafeEqual} from 'node:crypto';
import {dirhamsSchema} from '@douz/domain/contracts/values';
import {toDirhams, type Centimes} from '@douz/domain/rules/money';
import * as z from 'zod';

/** The dirham's number in ISO 4217. */
export const MAD = '504';

export function wireAmount(amount: Centimes): string {
  return toDirhams(amount).toFixed(2);
}

/** In MAD, from `270`, `"270.0"` or `"270,00"`. */
export const wireAmountSchema = z
  .union([z.number(), z.string().regex(/^\d+([.,]\d+)?$/)])
  .transform(amount => Number(String(amount).replace(',', '.')))
  .pipe(dirhamsSchema);

export const wireIdSchema = z.string().regex(/^[ -~]{1,100}$/);

export function isSameSignature(given: string, expected: string): boolean {
  return timingSafeEqual(
    hash('sha256', given, 'buffer'),
    hash('sha256', expected, 'buffer'),
  );
}
