import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {foreground} from '../../src/device/native/foreground';
import {watchOnline} from '../../src/device/native/online';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const networkBecomes = state =>
  NetInfo.addEventListener.mock.lastCall[0](state);
const appBecomes = state => AppState.addEventListener.mock.lastCall[1](state);

test('the probe is pointed at our server before NetInfo starts', async () => {
  watchOnline('https://douz.example/');

  const [{reachabilityUrl, reachabilityTest}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://douz.example/health');
  expect(await reachabilityTest(new Response(null, {status: 200}))).toBe(true);
  expect(await reachabilityTest(new Response(null, {status: 503}))).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('the phone is online until known otherwise, and only changes are told', () => {
  const online = watchOnline('https://douz.example');
  const told = [];
  online.subscribe(isOnline => told.push(isOnline));
  expect(online.current()).toBe(true);

  networkBecomes({isConnected: true, isInternetReachable: null});
  networkBecomes({isConnected: true, isInternetReachable: false});
  networkBecomes({isConnected: false, isInternetReachable: false});
  networkBecomes({isConnected: true, isInternetReachable: true});
  expect(told).toEqual([false, true]);
});

test('the network is read again when the app comes back', () => {
  watchOnline('https://douz.example');
  ['background', 'active'].forEach(appBecomes);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('inactive is told apart from the background', () => {
  const told = [];
  const stop = foreground.subscribe(state => told.push(state));
  ['unknown', 'inactive', 'background'].forEach(appBecomes);
  stop();

  expect(told).toEqual(['active', 'inactive', 'background']);
  expect(
    AppState.addEventListener.mock.results.at(-1).value.remove,
  ).toHaveBeenCalled();
});
