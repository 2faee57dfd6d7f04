import * as z from 'zod';

/** For a text field that may be left empty. */
export function blankAsNull(schema: z.ZodString) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}
