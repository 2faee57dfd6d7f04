import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import * as z from 'zod';
import {savedAs} from './storage';

interface LockSettings {
  isEnabled: boolean;
  wasOffered: boolean;
  /** Since the last unlock. Saved, so that a restart gives no more tries. */
  biometricFailures: number;
}

const unset: LockSettings = {
  isEnabled: false,
  wasOffered: false,
  biometricFailures: 0,
};

const turnedOnSchema = z.object({isEnabled: z.literal(true)});

export const useLockSettings = create<LockSettings>()(
  persist(() => unset, {
    ...savedAs('lock', unset),
    // The session outlives a change of format, so its lock must too.
    migrate: saved =>
      turnedOnSchema.safeParse(saved).success
        ? {...unset, isEnabled: true, wasOffered: true}
        : unset,
  }),
);

export function resetLockSettings(): void {
  useLockSettings.setState(unset);
}
