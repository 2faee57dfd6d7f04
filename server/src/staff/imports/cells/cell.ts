import type {ImportProblemCode} from '@douz/domain/contracts/imports';
import {lineSchema} from '@douz/domain/contracts/typed';
import {
  withoutDirectionMarks,
  withWesternDigits,
} from '@douz/domain/text/digits';
import {canonicalPhone} from '@douz/domain/text/phone';
import * as z from 'zod';

export type Refuse = (code: ImportProblemCode) => never;

/** A schema for a cell that is not free text. `read` gets it in lower case, with digits 0–9. */
export function cell<Value>(read: (text: string, refuse: Refuse) => Value) {
  return z
    .string('required')
    .max(500, 'too_long')
    .transform((text, context) =>
      read(
        withWesternDigits(withoutDirectionMarks(text))
          .normalize('NFKC')
          .toLowerCase()
          .replace(/[‐-―−]/g, '-')
          // Excel's mark for "keep this as text".
          .replace(/^'/, '')
          .trim(),
        code => {
          context.addIssue(code);
          return z.NEVER;
        },
      ),
    );
}

// What is left of Arabic after Excel's plain "CSV", or of any bad conversion.
const LOST_LETTERS = /\?\?|\ufffd/;

export function textCell(schema = lineSchema(200)) {
  return schema.refine(text => !LOST_LETTERS.test(text), 'garbled_text');
}

/** Also takes a number whose leading zero a spreadsheet has dropped. */
export const phoneCell = cell(
  (text, refuse) => canonicalPhone(text) ?? refuse('invalid_phone'),
);
