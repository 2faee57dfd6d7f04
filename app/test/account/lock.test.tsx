import {MINUTE} from '@douz/domain/rules/time';
import {screen} from '@testing-library/react-native';
import {
  answer,
  appOnProfile,
  appWithAccount,
  nadia,
  press,
  shown,
  signInWith,
  tabBar,
  type,
  verifierSaved,
} from './steps';

const LOCKED = 'Douz is locked';

async function protectedApp() {
  const app = await appWithAccount({biometrics: 'faceId'});
  await signInWith(nadia.email, nadia.password);
  await press('Turn on');
  await answer(app, 'biometricPrompt', 'confirmed');
  await verifierSaved(app);
  return app;
}

async function leave(app, minutes, foreground = 'background') {
  await app.setPhone({foreground});
  await app.advanceClock(minutes * MINUTE);
  await app.setPhone({foreground: 'active'});
}

async function unlockWith(password) {
  await type('Password', password);
  await press('Unlock');
}

test('without enrolment there is no offer and no toggle', async () => {
  await appOnProfile();
  await shown('Theme');
  expect(screen.queryByRole('switch')).toBeNull();
});

test('the offer is made once, and the toggle turns the lock on and off', async () => {
  const app = await appWithAccount({biometrics: 'touchId'});
  await app.signIn(nadia);
  await press('Not now');
  await app.restart();
  await press('Profile', 'tab');
  await press(/Biometric unlock/, 'switch');
  await answer(app, 'biometricPrompt', 'confirmed');
  expect(screen.getByRole('switch')).toBeChecked();

  await press(/Biometric unlock/, 'switch');
  await leave(app, 6);
  expect(screen.queryByText(LOCKED)).toBeNull();
});

test('six minutes away lock the app, and she returns to where she was', async () => {
  const app = await protectedApp();
  await press('Profile', 'tab');
  await press('Contact details');
  await type('Full name', 'Nadia Tazi Alaoui');
  await leave(app, 6);
  await shown(LOCKED);
  expect(screen.queryByLabelText('Full name')).toBeNull();

  await answer(app, 'biometricPrompt', 'confirmed');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(
    'Nadia Tazi Alaoui',
  );
});

test('a short absence or a system prompt only covers the screen meanwhile', async () => {
  const app = await protectedApp();
  await app.setPhone({foreground: 'inactive'});
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  await leave(app, 30, 'inactive');
  await leave(app, 3);
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
  expect(screen.queryByText(LOCKED)).toBeNull();
});

test('at launch nothing is drawn, and a link waits for the unlock', async () => {
  const app = await protectedApp();
  await app.restart();
  await app.setPhone({incomingLink: {url: 'douz://profile/family'}});
  expect(screen.queryByText(/Nadia/, {includeHiddenElements: true})).toBeNull();

  await answer(app, 'biometricPrompt', 'confirmed');
  expect(await shown('Add a beneficiary')).toBeOnTheScreen();
});

test('three failures leave only the password, after a restart and offline too', async () => {
  const app = await protectedApp();
  await app.setPhone({airplaneMode: true});
  await app.restart();
  for (const outcome of ['failed', 'cancelled', 'failed']) {
    await answer(app, 'biometricPrompt', outcome);
    await press('Unlock');
  }
  await answer(app, 'biometricPrompt', 'failed');
  await app.restart();
  expect(app.phone.getState().biometricPrompt).toBeUndefined();

  await unlockWith('not my password');
  await shown('The password is not right.');
  await unlockWith(nadia.password);
  expect(await tabBar()).toBeOnTheScreen();
});

test('with no sensor and no verifier, only the server can open the lock', async () => {
  const app = await protectedApp();
  await app.device.secureStorage.removeItem('verifier');
  await app.setPhone({biometrics: null, airplaneMode: true});
  await app.restart();
  await unlockWith(nadia.password);
  await shown(/Connect to the internet/);

  await app.setPhone({airplaneMode: false});
  await unlockWith('not my password');
  await shown('The password is not right.');
  await unlockWith(nadia.password);
  expect(await tabBar()).toBeOnTheScreen();
});

test('signing out from the lock leaves no lock for the next person', async () => {
  const app = await protectedApp();
  await app.restart();
  await answer(app, 'biometricPrompt', 'cancelled');
  await press('Use my password');
  await press('Forgot password?');
  await press('Sign out');
  await shown('Create an account');
  expect(await app.device.secureStorage.getItem('verifier')).toBeNull();

  await app.signIn(nadia);
  expect(await shown('Turn on biometric unlock?')).toBeOnTheScreen();
});

test('an update that changes the stored format leaves the lock on', async () => {
  const app = await protectedApp();
  const {storage} = app.device;
  const saved = JSON.parse(await storage.getItem('lock'));
  await storage.setItem('lock', JSON.stringify({...saved, version: 0}));
  await app.restart();
  expect(await shown(LOCKED)).toBeOnTheScreen();
});
