import {useEffect, useState} from 'react';
import {useDevice} from '../../device/DeviceProvider';
import {resetLockSettings, useLockSettings} from '../../store/lock';
import {useSession, useSignedIn} from '../../store/session';
import {timeAbsence} from '../../utils/lock/absence';

export interface Lock {
  lockedBy: 'launch' | 'absence' | null;
  /** The app is protected, and not in front. */
  isAway: boolean;
  unlock: () => void;
}

/** Locks at launch and after an absence, for a member who has turned it on. */
export function useLock(): Lock {
  const {clock, foreground} = useDevice();
  const isEnabled = useLockSettings(settings => settings.isEnabled);
  const isArmed = useSignedIn() && isEnabled;
  const [lockedBy, setLockedBy] = useState<Lock['lockedBy']>(
    isArmed ? 'launch' : null,
  );
  const [isAway, setAway] = useState(false);

  // Reset as a session begins, not as one ends: should the keychain fail to
  // drop a token, its lock must stay with it.
  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        if (session.token && !before.token) {
          resetLockSettings();
          setLockedBy(null);
        }
      }),
    [],
  );

  useEffect(() => {
    let callsForLock: (() => boolean) | undefined;
    return foreground.subscribe(state => {
      if (state === 'background') {
        callsForLock ??= timeAbsence(clock);
      } else if (state === 'active') {
        if (useLockSettings.getState().isEnabled && callsForLock?.()) {
          setLockedBy(cause => cause ?? 'absence');
        }
        callsForLock = undefined;
      }
      setAway(state !== 'active');
    });
  }, [clock, foreground]);

  function unlock() {
    useLockSettings.setState({biometricFailures: 0});
    setLockedBy(null);
  }

  return {
    lockedBy: isArmed ? lockedBy : null,
    isAway: isArmed && isAway,
    unlock,
  };
}
