import {configure} from '@testing-library/react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

setUpTests();
configure({asyncUtilTimeout: 20_000});

// Classes become styles through NativeWind's own runtime, as on a phone.
setupAllComponents();
beforeEach(() => registerCSS(process.env.PHONE_CSS, {inlineRem: 16}));

// The whole app runs, and answers and clock ticks come when they come. Tests
// wait for what they expect, so React need not ask for `act` around each.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const complaints = ['warn', 'error'].map(level => jest.spyOn(console, level));
afterEach(() => complaints.forEach(log => expect(log).not.toHaveBeenCalled()));
