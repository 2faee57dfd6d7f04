import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand';
import type {Signal} from '../signals';
import {foreground} from './foreground';

/** Online means that our server answers. No other host is probed. */
export function watchOnline(serverUrl: string): Signal<boolean> {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl.replace(/\/$/, '')}/health`,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  // Online until known otherwise, so that launch flashes no banner.
  const online = createStore<boolean>(() => true);
  NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
    online.setState(isConnected !== false && isInternetReachable !== false),
  );
  // iOS tells a suspended app nothing of the network.
  foreground.subscribe(state => state === 'active' && NetInfo.refresh());

  return {current: online.getState, subscribe: online.subscribe};
}
