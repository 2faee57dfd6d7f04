import {MINUTE, SECOND} from '@douz/domain/rules/time';
import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import type {LocationOutcome, Locator} from '../prompts';

async function isAllowedOnAndroid(): Promise<boolean> {
  const answer = await PermissionsAndroid.request(
    'android.permission.ACCESS_COARSE_LOCATION',
  ).catch(() => 'denied');
  return answer === 'granted';
}

function readPosition(): Promise<LocationOutcome> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'found',
          coordinates: {lat: coords.latitude, lng: coords.longitude},
        }),
      ({code, PERMISSION_DENIED}) =>
        resolve({
          status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {
        enableHighAccuracy: false,
        timeout: 10 * SECOND,
        maximumAge: 15 * MINUTE,
      },
    ),
  );
}

export const location: Locator = {
  async locate() {
    // Left to itself, the library would ask Android for precise location too.
    const asksItself = Platform.OS === 'android';
    if (asksItself && !(await isAllowedOnAndroid())) {
      return {status: 'denied'};
    }
    Geolocation.setRNConfiguration({
      skipPermissionRequests: asksItself,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return readPosition();
  },
};
