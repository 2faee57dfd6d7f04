import {familyHolder} from '@douz/dev/sample/logins';
import {facilityIds} from '@douz/dev/sample/venues';
import {screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {
  answer,
  appOnProfile,
  appWithAccount,
  nadia,
  press,
  savedAccount,
  shown,
  signInWith,
  tabBar,
  type,
  typeLastCode,
} from './steps';

test('saved details show on Profile, with no question on the way out', async () => {
  await appOnProfile();
  await press('Contact details');
  await type('Phone number', '00212 661 22 33 44');
  await press('Save');
  expect(await shown('06 61 22 33 44')).toBeOnTheScreen();
  expect(
    screen.queryByText('Discard', {includeHiddenElements: true}),
  ).toBeNull();
});

test('the e-mail changes only once its code is entered', async () => {
  const app = await appOnProfile();
  await press('Contact details');
  await press(/Change e-mail/);
  await type('New e-mail', 'tazi@example.ma');
  await type('Password', nadia.password);
  await press('Send the code');
  await shown(/We sent a code to tazi@example.ma/);
  expect((await savedAccount(app)).email).toBe(nadia.email);

  await typeLastCode(app);
  expect(await shown('tazi@example.ma')).toBeOnTheScreen();
});

test('a code for a new contact is still asked for after the app is killed', async () => {
  const app = await appOnProfile();
  await press('Contact details');
  await press(/Change e-mail/);
  await type('New e-mail', 'tazi@example.ma');
  await type('Password', nadia.password);
  await press('Send the code');
  await shown(/We sent a code/);

  await app.restart();
  await typeLastCode(app);
  expect(await shown('tazi@example.ma')).toBeOnTheScreen();
  await app.restart();
  expect(await tabBar()).toBeOnTheScreen();
  expect(screen.queryByLabelText('6-digit code')).toBeNull();
});

test('the phone number is confirmed by SMS', async () => {
  const app = await appOnProfile();
  await press('Contact details');
  await press(/Confirm my number/);
  await type('Password', nadia.password);
  await press('Send the code');
  await typeLastCode(app);
  expect(await shown('This number is confirmed.')).toBeOnTheScreen();
});

test('a changed password is the one that signs in', async () => {
  await appOnProfile();
  await press('Change password');
  await type('Current password', 'not my password');
  await type('New password', 'another long one');
  await press('Save');
  await shown('The password is not right.');
  await type('Current password', nadia.password);
  await press('Save');

  await press('Sign out');
  await shown('Sign out of Douz?');
  await press('Sign out');
  await signInWith(nadia.email, 'another long one');
  expect(await tabBar()).toBeOnTheScreen();
});

test('a theme and a language chosen offline reach the account later', async () => {
  const app = await appOnProfile();
  await app.setPhone({airplaneMode: true});
  await press(/Theme/);
  await press('Dark', 'radio');
  await press(/Language/);
  await press('Français', 'radio');
  await shown('Sombre');

  await app.setPhone({airplaneMode: false});
  await waitFor(async () =>
    expect(await savedAccount(app)).toMatchObject({
      theme: 'dark',
      language: 'fr',
    }),
  );
});

test('a copy of my data goes to the share sheet', async () => {
  const app = await appOnProfile();
  const write = jest.spyOn(app.device.files, 'writeText');
  await press('Get a copy of my data');
  const shared = await answer(app, 'shareSheet', 'dismissed');
  expect(shared.file.name).toBe('douz-data.json');
  expect(JSON.parse(write.mock.lastCall[1]).account.email).toBe(nadia.email);
});

test('deletion shows the days lost, then takes DELETE, then the password', async () => {
  await renderApp({as: familyHolder});
  await press('Profile', 'tab');
  await press('Delete account');
  await shown('Paid days you will lose');
  await press('Continue');
  await type('Type DELETE to confirm', 'DELET');
  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
  await type('Type DELETE to confirm', 'delete ');
  await press('Continue');

  await type('Password', 'not my password');
  await press('Delete my account');
  await shown('The password is not right.');
  await type('Password', familyHolder.password);
  await press('Delete my account');
  await shown('Your account has been deleted.');

  await signInWith(familyHolder.email, familyHolder.password);
  expect(await shown(/password is not right/)).toBeOnTheScreen();
});

test('a pending order stands in the way of deletion', async () => {
  const app = await appWithAccount();
  const [self] = await app.holder.family();
  const {data: offer} = await app.holder.http.get(
    `/facilities/${facilityIds.plain}`,
  );
  const [plan] = offer.plans;
  const slotIds = plan.slots.slice(0, plan.slotsPerWeek).map(({id}) => id);
  await app.holder.order(
    {planId: plan.id, slotIds, beneficiaryIds: [self.id]},
    'counter',
  );

  await app.signIn(nadia);
  await press('Profile', 'tab');
  await press('Delete account');
  await shown('An order is still pending');
  expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
});
