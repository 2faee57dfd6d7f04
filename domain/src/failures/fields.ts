import type * as z from 'zod';
import {Refusal} from './refusal';

/** Schemas use these keys as their error messages, and forms translate them. */
const fieldProblems = {
  required: 'is required',
  invalid: 'is not valid',
  too_long: 'is too long',
  repeated: 'holds the same value twice',
  invalid_name: 'must be a name of at least two characters',
  invalid_email: 'must be an e-mail address',
  invalid_phone: 'must be a phone number',
  invalid_contact: 'must be an e-mail address or a phone number',
  invalid_date: 'must be a date written YYYY-MM-DD, from 1900 to 2199',
  future_date: 'cannot be in the future',
  invalid_time: 'must be a time written HH:mm',
  invalid_amount: 'must be an amount in MAD with at most two decimals',
  short_password: 'must have at least 8 characters',
  invalid_code: 'must be six digits',
  invalid_reference: 'must be REG- and eight letters or digits',
  invalid_payment_code: 'must be the ten digits of a payment code',
  ends_before_start: 'must come after the start',
};

export type FieldProblem = keyof typeof fieldProblems;

function isFieldProblem(message: string): message is FieldProblem {
  return Object.keys(fieldProblems).includes(message);
}

/** The problem to show beside a field, for any message from a schema. */
export function problemOf(message = ''): FieldProblem {
  return isFieldProblem(message) ? message : 'invalid';
}

interface InputIssue {
  path: readonly PropertyKey[];
  message: string;
  /** Fields that the schema does not know. */
  keys?: readonly string[];
}

const MOST_FIELDS_NAMED = 20;

/** The 400 answer for bad input, naming each field. */
export function invalidInput(issues: readonly InputIssue[]): Refusal {
  const named = issues
    .slice(0, MOST_FIELDS_NAMED)
    .map(({path, keys = [], message}) => ({
      field: [...path, ...keys.slice(0, 1)].map(String).join('.') || 'body',
      problem: problemOf(message),
      words: isFieldProblem(message) ? fieldProblems[message] : message,
    }));
  return new Refusal(
    'invalid_input',
    {
      field: named[0]?.field,
      fields: named.map(({field, problem}) => ({field, problem})),
    },
    named.map(({field, words}) => `${field}: ${words}`).join('; '),
  );
}

export function invalidField(field: string, problem: FieldProblem): Refusal {
  return invalidInput([{path: [field], message: problem}]);
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  path: readonly string[] = [],
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw invalidInput(
      result.error.issues.map(issue => ({
        ...issue,
        path: [...path, ...issue.path],
      })),
    );
  }
  return result.data;
}
