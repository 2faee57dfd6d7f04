import {Platform} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import type {Device} from '../Device';

const FULL = 1;
const FOLLOW_SYSTEM = -1;

/** Android brightens our window alone, which needs no permission. */
const windowLevel = {
  raise: () => ScreenBrightness.setAppBrightness(FULL),
  restore: () => ScreenBrightness.setAppBrightness(FOLLOW_SYSTEM),
};

let ownersLevel: number | undefined;

/** iOS has one level for the whole phone, so the owner's is put back. */
const phoneLevel = {
  async raise() {
    ownersLevel ??= await ScreenBrightness.getBrightness();
    await ScreenBrightness.setBrightness(FULL);
  },
  async restore() {
    if (ownersLevel !== undefined) {
      await ScreenBrightness.setBrightness(ownersLevel);
      ownersLevel = undefined;
    }
  },
};

let lastChange: Promise<unknown> = Promise.resolve();

// In turn, or a card closed at once would be restored first and raised second.
function change(step: 'raise' | 'restore') {
  const level = Platform.OS === 'android' ? windowLevel : phoneLevel;
  lastChange = lastChange.then<unknown>(level[step]).catch(() => {});
}

export const brightness: Device['brightness'] = {
  raise: () => change('raise'),
  restore: () => change('restore'),
};
