// How the app and the console read what the server answers.
import type * as z from 'zod';
import {failureSchema, type FailureDetails} from '../contracts/failure';

export async function parsed<Schema extends z.ZodType>(
  schema: Schema,
  call: Promise<{data: unknown}>,
): Promise<z.output<Schema>> {
  return schema.parse((await call).data);
}

// For answers without a readable body: a proxy's page, or a refused download.
const CODE_BY_STATUS = [
  [401, 'unauthenticated'],
  [404, 'not_found'],
  [413, 'too_large'],
  [429, 'rate_limited'],
  [502, 'unavailable'],
  [503, 'unavailable'],
  [504, 'timeout'],
] as const;

export function codeForStatus(status: number) {
  return (
    CODE_BY_STATUS.find(([each]) => each === status)?.[1] ?? 'server_error'
  );
}

/** The part of an axios error that tells what happened. */
interface FailedCall {
  code?: string;
  response?: {status: number; data: unknown};
}

/** Why a call failed. A code that is not in `known` is judged by its status. */
export function failureOf<Code extends string>(
  {code, response}: FailedCall,
  known: Record<Code, unknown>,
): {
  code: Code | ReturnType<typeof codeForStatus> | 'offline';
  details?: FailureDetails;
} {
  if (!response) {
    const isLate = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return {code: isLate ? 'timeout' : 'offline'};
  }
  const isKnown = (text: string): text is Code =>
    Object.keys(known).includes(text);
  const failure = failureSchema.safeParse(response.data).data;
  return failure && isKnown(failure.code)
    ? {code: failure.code, details: failure}
    : {code: codeForStatus(response.status)};
}
