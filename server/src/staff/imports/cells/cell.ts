import type {ImportProblemCode} from '@douz/domain/contracts/imports';
import {lineSchema} from '@douz/domain/contracts/typed';
import {
  withoutDirectionMarks,
  withWesternDigits,
} from '@douz/domain/text/digits';
import {canonicalPhone} from '@douz/domain/text/phone';
import * as z from 'zod';

/** `#REF!`, `#N/A`, `#NOM?` and the like. */
const noFormulaError = z.refine<string>(
  text => !/^#[A-Z/0]+[!?]?$/.test(text),
  {error: 'formula_error', abort: true},
);

/** Excel's mark, which a CSV file sometimes keeps. */
const KEEP_AS_TEXT = /^'/;

type Refuse = (code: ImportProblemCode) => never;

function plain(text: string): string {
  return withWesternDigits(withoutDirectionMarks(text))
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replace(KEEP_AS_TEXT, '')
    .trim();
}

/** A schema for a cell that is not free text. `read` gets it in lower case, with digits 0–9. */
export function cell<Value>(read: (text: string, refuse: Refuse) => Value) {
  // Rows repeat the same slots and dates, and the process ends with its one file.
  const known = new Map<string, Value>();
  return z
    .string('required')
    .max(500, 'too_long')
    .check(noFormulaError)
    .transform((text, context) => {
      const value =
        known.get(text) ??
        read(plain(text), code => {
          context.addIssue(code);
          return z.NEVER;
        });
      if (context.issues.length === 0) {
        known.set(text, value);
      }
      return value;
    });
}

// What is left of Arabic after Excel's plain "CSV", or of any bad conversion.
const LOST_LETTERS = /\?\?|\ufffd/;

export function textCell(schema = lineSchema(200)) {
  return schema
    .check(noFormulaError)
    .refine(text => !LOST_LETTERS.test(text), 'garbled_text');
}

/** Also takes a number whose leading zero a spreadsheet has dropped. */
export const phoneCell = cell(
  (text, refuse) => canonicalPhone(text) ?? refuse('invalid_phone'),
);
