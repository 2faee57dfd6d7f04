import {SECOND} from '@douz/domain/rules/time';
import {focusManager, noop, onlineManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {useDevice} from '../../device/DeviceProvider';
import {useForeground} from '../../device/useForeground';
import type {Services} from '../../services/backend';
import {noteNetwork} from '../../store/connection';
import {useOnline} from '../hooks/connection';

const PROBE_EVERY = 5 * SECOND;

/** Refetches when the app comes to the front, or the connection comes back. */
export function useDeviceSignals({network}: Services): void {
  const {online} = useDevice();
  const hasNetwork = useSyncExternalStore(online.subscribe, online.current);
  const isInFront = useForeground() !== 'background';
  const isOnline = useOnline();

  useEffect(() => noteNetwork(hasNetwork), [hasNetwork]);
  useEffect(() => focusManager.setFocused(isInFront), [isInFront]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  const isServerLost = hasNetwork && !isOnline;
  useEffect(() => {
    if (isServerLost && isInFront) {
      const timer = setInterval(() => network.probe().catch(noop), PROBE_EVERY);
      return () => clearInterval(timer);
    }
  }, [isServerLost, isInFront, network]);
}
