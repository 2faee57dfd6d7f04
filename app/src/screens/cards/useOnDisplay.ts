import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {useDevice} from '../../device/DeviceProvider';

/** Whether this screen is the one in front of the member's eyes. */
export function useOnDisplay(): boolean {
  const {foreground} = useDevice();
  const state = useSyncExternalStore(foreground.subscribe, foreground.current);
  return useIsFocused() && state === 'active';
}

export function useFullBrightness(isWanted: boolean): void {
  const {brightness} = useDevice();
  const isRaised = useOnDisplay() && isWanted;
  useEffect(() => {
    if (isRaised) {
      brightness.raise();
      return () => brightness.restore();
    }
  }, [brightness, isRaised]);
}
