import {act, fireEvent, screen} from '@testing-library/react-native';
import {checkOnPhone} from '../../src/utils/lock/verifier';
import {renderApp} from '../support/renderApp';
import {
  appWithAccount,
  lastCode,
  nadia,
  pickBirthDate,
  press,
  shown,
  signInWith,
  tabBar,
  type,
  typeLastCode,
  verifierSaved,
} from './steps';

async function fillSignUp(app, birthDate = nadia.birthDate) {
  await press('Create an account');
  await type('Full name', nadia.fullName);
  await type('E-mail', ' Nadia@Example.ma ');
  await type('Phone number', '٠٦١٢٣٤٥٦٧٨');
  await pickBirthDate(app, birthDate);
  await type('Password', nadia.password);
}

test('a double tap signs up once, and the code outlives a restart', async () => {
  const app = await renderApp();
  await fillSignUp(app);
  const button = screen.getByRole('button', {name: 'Continue'});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await shown(/We sent a code to nadia@example.ma/);
  expect(await app.api.backstage.inbox()).toHaveLength(1);

  await app.restart();
  await typeLastCode(app);
  expect(await shown('No subscription yet')).toBeOnTheScreen();
  expect(await app.device.storage.getItem('pendingCode')).not.toContain(
    'nadia',
  );
});

test('the password typed at sign-up is kept only as a verifier', async () => {
  const app = await renderApp();
  await fillSignUp(app);
  await press('Continue');
  await shown('Enter your code');
  const saved = await app.device.storage.getItem('pendingCode');
  expect(saved).toContain(nadia.email);
  expect(saved).not.toContain(nadia.password);

  await typeLastCode(app);
  await verifierSaved(app);
  expect(await checkOnPhone(app.device, nadia.password)).toBe('right');
});

test('a minor is refused, and leaving asks before the form is lost', async () => {
  const app = await renderApp({now: Date.parse('2027-03-01T10:00Z')});
  await fillSignUp(app, '2009-03-02');
  await press('Continue');
  expect(await shown(/18 or over to hold an account/)).toBeOnTheScreen();

  await press('Back');
  await press('Keep editing');
  expect(await screen.findByDisplayValue(nadia.fullName)).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  expect(await shown('Sport for the whole family')).toBeOnTheScreen();
});

test('a wrong password is refused, and the right one works with the phone number', async () => {
  await appWithAccount();
  await signInWith('06 12 34 56 78', 'not my password');
  await shown(/password is not right/);
  await type('Password', nadia.password);
  await press('Sign in');
  expect(await tabBar()).toBeOnTheScreen();
});

test('a wrong code is cleared, and a new one is offered after the countdown', async () => {
  const app = await appWithAccount();
  await press('Sign in');
  await type('E-mail or phone number', nadia.email);
  await press('Use a one-time code');
  await press('Send the code');
  await shown('Enter your code');
  await type(
    '6-digit code',
    (await lastCode(app)) === '000000' ? '111111' : '000000',
  );
  await shown('The code is wrong or has expired.');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');

  await app.advanceClock(31_000);
  await press('Send a new code');
  await shown('New code sent');
  expect(screen.queryByText('Send a new code')).toBeNull();
  await type('6-digit code', `Code: ${await lastCode(app)}`);
  expect(await tabBar()).toBeOnTheScreen();
});

test('a forgotten password is replaced with a code', async () => {
  const app = await appWithAccount();
  await press('Sign in');
  await press('Forgot password?');
  await type('E-mail or phone number', nadia.email);
  await press('Send the code');
  await typeLastCode(app);
  await type('New password', 'another long one');
  await press('Save and sign in');
  await tabBar();

  const login = password =>
    app.api.backstage.http.post('/auth/login', {
      identifier: nadia.email,
      password,
    });
  await expect(login('another long one')).resolves.toHaveProperty('data.token');
  await expect(login(nadia.password)).rejects.toThrow();
});

test('a network without SMS asks for an e-mail address only', async () => {
  const app = await renderApp();
  app.backend.http.interceptors.response.use(response =>
    response.config.url === '/network'
      ? {...response, data: {...response.data, channels: ['email']}}
      : response,
  );
  await app.restart();
  await press('Sign in');
  await press('Use a one-time code');
  await type('E-mail', '0612345678');
  await press('Send the code');
  expect(await shown('Enter a valid e-mail address.')).toBeOnTheScreen();
});

test('French stands in for an unknown language, until another is chosen', async () => {
  const app = await renderApp({phone: {languages: ['es-ES']}});
  await shown('Créer un compte');
  await press('العربية', 'radio');
  await app.restart();
  expect(await shown('إنشاء حساب')).toHaveStyle({
    fontFamily: 'IBMPlexSansArabic-SemiBold',
    writingDirection: 'rtl',
  });
});

test('the terms can be read signed out and offline', async () => {
  await renderApp({phone: {airplaneMode: true}});
  await press('Create an account');
  await press('Terms of sale');
  expect(await shown('Cancellation and refunds')).toBeOnTheScreen();
});
