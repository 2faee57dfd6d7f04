import {useEffect, useState, type PropsWithChildren} from 'react';
import {useLockSettings} from '../../store/lock';
import {usePendingCode} from '../../store/pendingCode';
import {usePreferences} from '../../store/preferences';

const stores = [usePreferences, useLockSettings, usePendingCode];

/** Shows its children once what the first screen depends on has been read. */
export function SavedSettings({children}: PropsWithChildren) {
  const [isRead, setRead] = useState(false);
  useEffect(() => {
    void Promise.all(stores.map(store => store.persist.rehydrate())).then(() =>
      setRead(true),
    );
  }, []);
  return isRead && children;
}
