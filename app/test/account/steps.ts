import {codeIn} from '@douz/dev/backstage/codes';
import {signUp} from '@douz/dev/backstage/member';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

export const nadia = {
  fullName: 'Nadia Tazi',
  email: 'nadia@example.ma',
  phone: '+212612345678',
  birthDate: '1988-04-03',
  password: 'a long password',
};

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const shown = text => screen.findByText(text);
export const tabBar = () => screen.findByRole('tab', {name: 'Profile'});

/** Waits for one of the phone's prompts, and gives it an answer. */
export async function answer(app, prompt, outcome) {
  await waitFor(() => expect(app.phone.getState()[prompt]).toBeDefined());
  const asked = app.phone.getState()[prompt];
  await act(async () => asked.answer(outcome));
  return asked;
}

export async function pickBirthDate(app, date) {
  await press(/^Date of birth/);
  await act(async () => app.phone.getState().dateDialog.onPick(date));
}

export async function lastCode(app) {
  return codeIn((await app.api.backstage.inbox()).at(-1).text);
}

export async function typeLastCode(app) {
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', await lastCode(app));
}

export async function signInWith(identifier, password) {
  await press('Sign in');
  await type('E-mail or phone number', identifier);
  await type('Password', password);
  await press('Sign in');
}

/** The app on Welcome, with an account for Nadia on the server. */
export async function appWithAccount(phone = {}) {
  const app = await renderApp({phone});
  return {...app, holder: await signUp(app.api.backstage, nadia)};
}

export async function appOnProfile() {
  const app = await appWithAccount();
  await app.signIn(nadia);
  await press('Profile', 'tab');
  return app;
}

export function verifierSaved({device}) {
  return waitFor(async () =>
    expect(await device.secureStorage.getItem('verifier')).not.toBeNull(),
  );
}

export async function savedAccount(app) {
  return (await app.holder.http.get('/account')).data;
}
