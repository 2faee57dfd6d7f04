import {facilityIds} from '@douz/dev/sample/venues';
import {HOUR, MINUTE, SECOND} from '@douz/domain/rules/time';
import {screen, waitFor, within} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {press, renderFamilyApp} from './familyApp';

const CONNECT = 'Connect to refresh your card';
const codeOf = name =>
  screen.findByRole('img', {name: `Access code of ${name}`});
const tokenShown = async () =>
  within(await screen.findByTestId('access-qr')).UNSAFE_getByType(QRCode).props
    .value;

async function openCard(options) {
  const app = await renderFamilyApp(options);
  await press('Show card');
  return {...app, token: await tokenShown()};
}

test('one tap shows a code that the gate accepts, on a phone set an hour wrong', async () => {
  const {api, token} = await openCard({
    now: Date.parse('2027-03-10T14:50Z'),
    phone: {clockError: HOUR},
  });
  expect(await api.backstage.scan(facilityIds.family, token)).toEqual({
    result: 'granted',
  });
});

test('a card never opened online shows after an offline restart, until ten minutes are up', async () => {
  const {device, setPhone, advanceClock, restart} = await renderFamilyApp();
  await waitFor(async () =>
    expect(await device.secureStorage.getItem('passes')).not.toBeNull(),
  );
  await setPhone({airplaneMode: true});
  await restart();
  await press('Show card');
  const first = await tokenShown();

  await advanceClock(8 * MINUTE);
  expect(
    await screen.findByText(/Works offline for [12] more/),
  ).toBeOnTheScreen();
  expect(await tokenShown()).not.toBe(first);

  await advanceClock(2 * MINUTE + SECOND);
  expect(await screen.findByText(CONNECT)).toBeOnTheScreen();
  expect(screen.queryByTestId('access-qr')).toBeNull();

  await setPhone({airplaneMode: false});
  expect(await screen.findByTestId('access-qr')).toBeOnTheScreen();
});

test('a card on screen asks for new passes every 30 seconds', async () => {
  const timers = jest.spyOn(globalThis, 'setInterval');
  const {api, token} = await openCard();
  const [onTick] = timers.mock.calls.findLast(
    ([, delay]) => delay === 30 * SECOND,
  );
  timers.mockRestore();

  api.setClock(api.now() + 30 * SECOND);
  onTick();
  await waitFor(async () => expect(await tokenShown()).not.toBe(token));
});

test('the brightness is raised only while a code is in front', async () => {
  const {phone, setPhone} = await openCard();
  const isRaised = () => phone.getState().brightnessRaised;
  expect(isRaised()).toBe(true);
  await setPhone({foreground: 'background'});
  expect(isRaised()).toBe(false);
  await setPhone({foreground: 'active'});
  expect(isRaised()).toBe(true);
  await press('Back');
  expect(isRaised()).toBe(false);
});

test('buttons go round the family, and a second subscription has its own code', async () => {
  await renderFamilyApp();
  await press('Cards', 'tab');
  await press(/Salma Bennani/);
  await press('Previous card');
  expect(await codeOf('Adam Alaoui')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Swimming'})).toBeChecked();

  const swimming = await tokenShown();
  await press('Football', 'radio');
  expect(await tokenShown()).not.toBe(swimming);

  await press('Next card');
  expect(await codeOf('Salma Bennani')).toBeOnTheScreen();
});

test('a card that staff have cancelled leaves the screen', async () => {
  const {api, advanceClock} = await openCard();
  api.records.subscriptions.forEach(row =>
    Object.assign(row, {status: 'cancelled'}),
  );
  await advanceClock(30 * SECOND);
  expect(await screen.findByText('This card is not active')).toBeOnTheScreen();
});

test('the card still refreshes when the keychain refuses to save', async () => {
  const {device, advanceClock, token} = await openCard();
  const save = jest
    .spyOn(device.secureStorage, 'setItem')
    .mockRejectedValue(new Error('Locked'));
  await advanceClock(11 * MINUTE);
  await waitFor(() => expect(save).toHaveBeenCalled());
  expect(await tokenShown()).not.toBe(token);
});
