import {failureOf} from '@douz/domain/client/answers';
import type {FailureDetails} from '@douz/domain/contracts/failure';
import {failures, type FailureCode} from '@douz/domain/failures/refusal';
import type {AxiosError} from 'axios';

export type ErrorCode = FailureCode | 'offline' | 'timeout';

/** What every failed call rejects with. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: FailureDetails;

  constructor(cause: AxiosError) {
    const {code, details = {}} = failureOf(cause, failures);
    super(code);
    this.code = code;
    this.details = details;
  }
}

export function hasCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
