import {
  failureSchema,
  type FailureDetails,
} from '@douz/domain/contracts/failure';
import {
  memberFailures,
  type MemberFailureCode,
} from '@douz/domain/failures/member';
import {AxiosError} from 'axios';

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

// For answers without a readable body: a proxy's page, or a refused download.
const CODE_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthenticated',
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
  502: 'unavailable',
  503: 'unavailable',
  504: 'timeout',
};

export function errorForStatus(status: number): ApiError {
  return new ApiError(CODE_BY_STATUS[status] ?? 'server_error');
}

function isMemberFailure(code: string): code is MemberFailureCode {
  return Object.keys(memberFailures).includes(code);
}

export function toApiError({response, code}: AxiosError): ApiError {
  if (!response) {
    const isLate =
      code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return new ApiError(isLate ? 'timeout' : 'offline');
  }
  const failure = failureSchema.safeParse(response.data).data;
  return failure && isMemberFailure(failure.code)
    ? new ApiError(failure.code, failure)
    : errorForStatus(response.status);
}
