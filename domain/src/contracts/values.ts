import * as z from 'zod';
import {toCentimes, toDirhams} from '../rules/money';

export const idSchema = z.guid().toLowerCase();

/** A list of different ids. */
export function idListSchema(least: number, most: number) {
  return z
    .array(idSchema)
    .min(least, 'required')
    .max(most, 'too_long')
    .refine(ids => new Set(ids).size === ids.length, 'repeated');
}

export const calendarDateSchema = z.iso
  .date({error: 'invalid_date', abort: true})
  .refine(date => date >= '1900' && date < '2200', 'invalid_date');

export const instantSchema = z.iso.datetime();

/** `24:00` is the end of the day. */
export const clockTimeSchema = z
  .string('required')
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'invalid_time');

/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);

export const dirhamsSchema = z
  .number('invalid_amount')
  .min(0, 'invalid_amount')
  .max(10_000_000, 'invalid_amount')
  .refine(
    // A client may have added up its total in floating point.
    amount => Math.abs(toDirhams(toCentimes(amount)) - amount) < 1e-6,
    'invalid_amount',
  );

export const languages = ['fr', 'ar', 'en'] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;

/** Catalogue text. French stands in for a missing language. */
export const localizedSchema = z.object({
  fr: z.string(),
  ar: z.string().optional(),
  en: z.string().optional(),
});
export type Localized = z.infer<typeof localizedSchema>;
