import ReactNativeBiometrics from 'react-native-biometrics';
import {biometrics} from '../../src/device/native/biometrics';

const sensor = jest.spyOn(ReactNativeBiometrics.prototype, 'isSensorAvailable');
const systemPrompt = jest.spyOn(
  ReactNativeBiometrics.prototype,
  'simplePrompt',
);
const prompt = () =>
  biometrics.prompt({title: 'Déverrouiller', cancel: 'Annuler'});
const faceId = {available: true, biometryType: 'FaceID'};

test.each([
  [faceId, 'faceId'],
  [{available: true, biometryType: 'TouchID'}, 'touchId'],
  [{available: true, biometryType: 'Biometrics'}, 'biometrics'],
  [{available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED'}, undefined],
])('the sensor %j is %s', async (answer, kind) => {
  sensor.mockResolvedValue(answer);
  expect(await biometrics.enrolled()).toBe(kind);
});

test('a sensor that cannot be asked counts as none', async () => {
  sensor.mockRejectedValue(new Error('Error detecting biometrics'));
  expect(await biometrics.enrolled()).toBeUndefined();
});

test.each([
  [{success: true}, 'confirmed'],
  [{success: false, error: 'User cancellation'}, 'cancelled'],
])('the answer %j is %s', async (answer, outcome) => {
  systemPrompt.mockResolvedValue(answer);
  expect(await prompt()).toBe(outcome);
  expect(systemPrompt).toHaveBeenCalledWith({
    promptMessage: 'Déverrouiller',
    cancelButtonText: 'Annuler',
  });
});

test.each([
  ['Error Domain=com.apple.LocalAuthentication Code=-1', 'failed', faceId],
  ['Error Domain=com.apple.LocalAuthentication Code=-4', 'cancelled', faceId],
  [
    'Error Domain=com.apple.LocalAuthentication Code=-8',
    'unavailable',
    {available: false},
  ],
])('the rejection "%s" is %s', async (message, outcome, afterwards) => {
  systemPrompt.mockRejectedValue(new Error(message));
  sensor.mockResolvedValue(afterwards);
  expect(await prompt()).toBe(outcome);
});
