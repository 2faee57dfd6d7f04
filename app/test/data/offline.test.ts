import {familyHolder, largeFamilyHolder} from '@douz/dev/sample/logins';
import {DAY} from '@douz/domain/rules/time';
import {screen, waitFor} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {control, goToPeople, press} from '../buying/steps';
import {renderApp} from '../support/renderApp';

async function openAsSalma() {
  const app = await renderApp({
    as: familyHolder,
    now: Date.parse('2027-03-29T10:00Z'),
    phone: {locationPermission: 'granted'},
  });
  await screen.findByText(/ends in 3 days/);
  return app;
}

test('a cold start shows the saved data while the server says nothing', async () => {
  const app = await openAsSalma();
  app.backend.http.defaults.adapter = () => new Promise(() => {});
  await app.restart();
  expect(await screen.findByText(/ends in 3 days/)).toBeOnTheScreen();
});

test('facilities that were never opened are there offline', async () => {
  const app = await openAsSalma();
  await app.setPhone({airplaneMode: true});
  await app.restart();
  await press('Facilities', 'tab');
  await press('Al Amal Pool');

  expect(await screen.findByText('Opening hours')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(await control('button', 'Register')).toBeDisabled();
});

test('saved figures follow the calendar into a new month', async () => {
  const app = await openAsSalma();
  const someSessions = /^[1-9]\d* sessions? this month/;
  expect(screen.queryAllByText(someSessions)).not.toEqual([]);

  await app.setPhone({airplaneMode: true});
  await app.advanceClock(3 * DAY);
  expect(await screen.findByText(/ends today/)).toBeOnTheScreen();
  expect(screen.queryAllByText(someSessions)).toEqual([]);
});

test('a slow server brings the banner, which goes by itself', async () => {
  const app = await openAsSalma();
  const {defaults} = app.backend.http;
  const slow = jest
    .spyOn(defaults, 'adapter')
    .mockImplementation(async config => {
      throw new AxiosError('Timed out', AxiosError.ECONNABORTED, config);
    });
  await app.restart();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();

  slow.mockRestore();
  await waitFor(() => expect(screen.queryAllByText('Offline').length).toBe(0));
});

test('the end of a session leaves nothing of the family behind', async () => {
  const app = await renderApp();
  const {storage, secureStorage, files} = app.device;
  const writes = [storage, secureStorage].map(store => ({
    store,
    spy: jest.spyOn(store, 'setItem'),
  }));
  const everythingStored = async () => {
    const reads = writes.flatMap(({store, spy}) =>
      [...new Set(spy.mock.calls.map(([key]) => key))].map(store.getItem),
    );
    return (await Promise.all(reads)).join();
  };
  await app.addSampleFamilies();
  await app.signIn(familyHolder);
  await files.writeText('receipt.pdf', 'Salma');
  await goToPeople(app);
  const {token} = app.api.records.sessions.at(-1);
  const traces = ['Salma', 'planId', 'subscriptionId', token];
  const tracesLeft = async () => {
    const stored = await everythingStored();
    return traces.filter(trace => stored.includes(trace));
  };
  expect(await tracesLeft()).toEqual(traces);

  app.api.records.sessions.length = 0;
  await app.setPhone({foreground: 'background'});
  await app.setPhone({foreground: 'active'});
  await control('button', 'Sign in');
  await waitFor(async () => expect(await tracesLeft()).toEqual([]));
  expect(await files.find('receipt.pdf')).toBeUndefined();

  await app.setPhone({airplaneMode: true});
  await app.signIn(largeFamilyHolder);
  await screen.findByText('Offline');
  expect(screen.queryAllByText(/Salma/)).toEqual([]);
});

test('a fresh install wipes what the last one left in the keychain', async () => {
  const app = await openAsSalma();
  const {storage, secureStorage} = app.device;
  expect(await secureStorage.getItem('session')).not.toBeNull();

  await storage.clear();
  await app.restart();
  expect(await control('button', 'Sign in')).toBeOnTheScreen();
  expect(await secureStorage.getItem('session')).toBeNull();
});
