import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's back button. The last to take it is the one called. */
export function useHardwareBack(isTaken: boolean, onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (isTaken && Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        handle();
        return true;
      });
      return () => listener.remove();
    }
  }, [isTaken]);
}
