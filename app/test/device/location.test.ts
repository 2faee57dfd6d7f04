import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid} from 'react-native';
import {location} from '../../src/device/native/location';
import {runOn} from './platform';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(found =>
    found({coords: {latitude: 34.02, longitude: -6.84}}),
  ),
}));

const inRabat = {status: 'found', coordinates: {lat: 34.02, lng: -6.84}};

describe('on iOS', () => {
  runOn('ios');

  test('the library asks for use in the foreground only', async () => {
    expect(await location.locate()).toEqual(inRabat);
    expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
      skipPermissionRequests: false,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
  });

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'unavailable'],
  ])('error %i is %s', async (code, status) => {
    Geolocation.getCurrentPosition.mockImplementationOnce((_found, failed) =>
      failed({code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3}),
    );
    expect(await location.locate()).toEqual({status});
  });
});

describe('on Android', () => {
  runOn('android');
  const ask = jest.spyOn(PermissionsAndroid, 'request');

  test('only approximate location is asked for', async () => {
    ask.mockResolvedValue('granted');
    expect(await location.locate()).toEqual(inRabat);
    expect(ask.mock.calls).toEqual([
      ['android.permission.ACCESS_COARSE_LOCATION'],
    ]);
    expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
      skipPermissionRequests: true,
    });
  });

  test.each(['denied', 'never_ask_again'])(
    '%s reads no position',
    async answer => {
      ask.mockResolvedValue(answer);
      expect(await location.locate()).toEqual({status: 'denied'});
      expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
    },
  );
});
