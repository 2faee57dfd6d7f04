import type {FailureDetails} from '@douz/domain/contracts/failure';
import type {MemberFailureCode} from '@douz/domain/failures/member';

export type ErrorCode = MemberFailureCode | 'offline' | 'timeout';

/** What every failed call rejects with. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: FailureDetails;

  constructor(code: ErrorCode, details: FailureDetails = {}) {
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

/** The server gave no verdict, so the call may or may not have taken effect. */
export function isUnanswered(error: unknown): boolean {
  return hasCode(error, 'offline', 'timeout', 'unavailable');
}
