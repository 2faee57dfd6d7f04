import type {FailureBody, FailureDetails} from '../contracts/failure';
import {catalogueFailures} from './catalogue';
import {counterFailures} from './counter';
import {managementFailures} from './management';
import {memberFailures} from './member';

export const failures = {
  ...memberFailures,
  ...counterFailures,
  ...catalogueFailures,
  ...managementFailures,
};

export type FailureCode = keyof typeof failures;

/** A request turned down for a reason that the caller is told. */
export class Refusal extends Error {
  readonly code: FailureCode;
  readonly status: number;
  readonly details: FailureDetails;

  constructor(
    code: FailureCode,
    details: FailureDetails = {},
    message: string = failures[code][1],
  ) {
    super(message);
    this.code = code;
    this.status = failures[code][0];
    this.details = details;
  }

  get body(): FailureBody {
    return {...this.details, code: this.code, message: this.message};
  }
}

/** The value, or a `not_found` refusal when there is none. */
export function found<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) {
    throw new Refusal('not_found');
  }
  return value;
}
