import {setImmediate as settled} from 'node:timers/promises';
import ScreenBrightness from 'react-native-screen-brightness';
import {brightness} from '../../src/device/native/brightness';
import {runOn} from './platform';

jest.mock('react-native-screen-brightness', () => {
  let current = 0.3;
  return {
    getBrightness: async () => current,
    setBrightness: jest.fn(async level => (current = level)),
    setAppBrightness: jest.fn(async level => level),
  };
});

async function perform(...steps) {
  steps.forEach(step => brightness[step]());
  await settled();
}

describe('on iOS', () => {
  runOn('ios');

  test.each([
    [
      ['raise', 'restore'],
      [1, 0.3],
    ],
    [
      ['raise', 'raise', 'restore', 'restore'],
      [1, 1, 0.3],
    ],
    [['restore'], []],
  ])('%j ends at the owner’s level', async (steps, levels) => {
    await perform(...steps);
    expect(ScreenBrightness.setBrightness.mock.calls.flat()).toEqual(levels);
  });
});

describe('on Android', () => {
  runOn('android');

  test('the window is brightened, then handed back to the system', async () => {
    await perform('raise', 'restore');
    expect(ScreenBrightness.setAppBrightness.mock.calls.flat()).toEqual([
      1, -1,
    ]);
    expect(ScreenBrightness.setBrightness).not.toHaveBeenCalled();
  });

  test('a refusal stops nothing that follows', async () => {
    ScreenBrightness.setAppBrightness.mockRejectedValueOnce(
      new Error('Unable to access the current window'),
    );
    await perform('raise', 'restore');
    expect(ScreenBrightness.setAppBrightness).toHaveBeenLastCalledWith(-1);
  });
});
