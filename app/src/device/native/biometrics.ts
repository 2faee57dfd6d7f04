import ReactNativeBiometrics, {
  type BiometryType,
} from 'react-native-biometrics';
import type {BiometricKind, Biometrics} from '../prompts';

const KINDS: Record<BiometryType, BiometricKind> = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
};

// LAError.systemCancel, as when a call comes in. The library passes on only its text.
const WITHDRAWN_BY_IOS = /\bCode=-4\b/;

// The phone's passcode, which children tend to know, does not unlock Douz.
const sensor = new ReactNativeBiometrics({allowDeviceCredentials: false});

async function enrolled(): Promise<BiometricKind | undefined> {
  try {
    const {available, biometryType} = await sensor.isSensorAvailable();
    return available && biometryType ? KINDS[biometryType] : undefined;
  } catch {
    return undefined;
  }
}

export const biometrics: Biometrics = {
  enrolled,

  async prompt({title, cancel}) {
    try {
      const {success} = await sensor.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancel,
      });
      return success ? 'confirmed' : 'cancelled';
    } catch (error) {
      if (WITHDRAWN_BY_IOS.test(String(error))) {
        return 'cancelled';
      }
      return (await enrolled()) ? 'failed' : 'unavailable';
    }
  },
};
