import * as z from 'zod';

/** Null or empty text means none. */
export function orNone(schema: z.ZodString) {
  return z
    .string()
    .nullish()
    .transform(text => text?.trim() || null)
    .pipe(schema.nullable());
}
