import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDevice} from '../../device/DeviceProvider';
import {useForeground} from '../../device/useForeground';
import {useLocked} from '../../utils/lock/useLocked';

/** Whether this screen is the one in front of the member's eyes. */
export function useOnDisplay(): boolean {
  const state = useForeground();
  const isLocked = useLocked();
  return useIsFocused() && state === 'active' && !isLocked;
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
