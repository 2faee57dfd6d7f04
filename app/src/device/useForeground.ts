import {useSyncExternalStore} from 'react';
import {useDevice} from './DeviceProvider';
import type {ForegroundState} from './signals';

export function useForeground(): ForegroundState {
  const {foreground} = useDevice();
  return useSyncExternalStore(foreground.subscribe, foreground.current);
}
