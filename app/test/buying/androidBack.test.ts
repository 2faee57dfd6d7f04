import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {control, goToPeople, openAsNadia} from './steps';

afterEach(() => jest.restoreAllMocks());

test('Android’s back button goes back a step at a time, then leaves', async () => {
  const listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  const back = () =>
    act(async () => [...listeners].reverse().some(listener => listener()));

  const app = await openAsNadia();
  jest.replaceProperty(Platform, 'OS', 'android');
  await goToPeople(app);

  await back();
  expect(await control('checkbox', 'Monday')).toBeChecked();
  await back();
  expect(await control('radio', 'Monthly plan')).toBeChecked();
  await back();
  expect(await screen.findByText('Opening hours')).toBeOnTheScreen();
});
