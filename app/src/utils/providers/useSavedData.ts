import type {QueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useDevice} from '../../device/DeviceProvider';
import {useClock} from '../../store/clock';
import {eraseSecrets, restoreSession, useSignedIn} from '../../store/session';
import {forgetWizard, useWizard} from '../../store/wizard';
import {
  forgetAnswers,
  keepSavingAnswers,
  restoreAnswers,
} from '../query/savedAnswers';

/** Loads what the phone holds, and keeps it for as long as the session lasts. */
export function useSavedData(client: QueryClient): {isRestored: boolean} {
  const {storage, files} = useDevice();
  const isSignedIn = useSignedIn();
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      restoreSession(),
      restoreAnswers(client, storage),
      useClock.persist.rehydrate(),
      useWizard.persist.rehydrate(),
    ]).then(() => setRestored(true));
  }, [client, storage]);

  useEffect(() => {
    if (!isRestored) {
      return;
    }
    if (isSignedIn) {
      return keepSavingAnswers(client, storage);
    }
    // This runs at launch too: for a fresh install, or a sign-out cut short.
    forgetWizard();
    void Promise.allSettled([
      eraseSecrets(),
      forgetAnswers(client, storage),
      files.wipe(),
    ]);
  }, [isRestored, isSignedIn, client, storage, files]);

  return {isRestored};
}
