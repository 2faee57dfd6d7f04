import {create} from 'zustand';
import {persist} from 'zustand/middleware';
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

export const useLockSettings = create<LockSettings>()(
  persist(() => unset, savedAs('lock', unset)),
);

export function resetLockSettings(): void {
  useLockSettings.setState(unset);
}
