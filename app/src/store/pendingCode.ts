import type {Challenge} from '@douz/domain/contracts/auth';
import type {Instant} from '@douz/domain/rules/time';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {serverNow} from './clock';
import {savedAs} from './storage';

export interface SentCode extends Challenge {
  contact: string;
  sentAt: Instant;
}

export interface PendingCode extends SentCode {
  purpose: 'signUp' | 'signIn' | 'reset' | 'contact';
}

interface State {
  pending: PendingCode | null;
  /** From the sign-up form, for the lock's verifier. It is never saved. */
  password?: string;
}

const none: State = {pending: null, password: undefined};

/** Saved, as the system may end the app while the member reads her mail. */
export const usePendingCode = create<State>()(
  persist(() => none, {
    ...savedAs('pendingCode', none),
    partialize: ({pending}): State => ({pending}),
  }),
);

export function justSent({challengeId}: Challenge, contact: string): SentCode {
  return {challengeId, contact, sentAt: serverNow()};
}

export function forgetPendingCode(): void {
  usePendingCode.setState(none);
}
