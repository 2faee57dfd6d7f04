import {familyHolder} from '@douz/dev/sample/logins';
import {screen} from '@testing-library/react-native';
import {renderApp} from './support/renderApp';

const welcome = () => screen.findByRole('button', {name: 'Create an account'});

test('a new phone opens on Welcome', async () => {
  await renderApp();
  expect(await welcome()).toBeOnTheScreen();
});

test('the session survives a restart with no network', async () => {
  const {setPhone, restart} = await renderApp({as: familyHolder});
  await setPhone({airplaneMode: true});
  await restart();
  expect(await screen.findByRole('tab', {name: 'Profile'})).toBeOnTheScreen();
});

test('a reinstall does not pick up the session left in the keychain', async () => {
  const {device, restart} = await renderApp({as: familyHolder});
  await device.storage.clear();
  await restart();
  expect(await welcome()).toBeOnTheScreen();
});
