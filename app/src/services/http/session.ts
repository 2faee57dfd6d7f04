import {noteServerAnswers} from '../../store/connection';
import {endSession, useSession} from '../../store/session';
import {ApiError, isUnanswered} from './ApiError';

export function bearer(): string | undefined {
  const {token} = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
}

/** An answer that outlives its session must put nothing back on the phone. */
export function checkStillWanted(sentBearer: unknown): void {
  if (sentBearer && sentBearer !== bearer()) {
    throw new ApiError('unauthenticated');
  }
}

/** Tells the rest of the app what a failed call means, then throws its error. */
export function fail(error: ApiError, sentBearer: unknown): never {
  noteServerAnswers(!isUnanswered(error));
  // A late answer to an earlier session must not end the present one.
  const isPresent = sentBearer !== undefined && sentBearer === bearer();
  if (error.code === 'unauthenticated' && isPresent) {
    endSession('expired');
  }
  throw error;
}
