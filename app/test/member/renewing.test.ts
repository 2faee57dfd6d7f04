import {DAY} from '@douz/domain/rules/time';
import {screen} from '@testing-library/react-native';
import {button, press, renderFamilyApp} from './familyApp';

async function openRegistrationOf(name) {
  await press('Registrations', 'tab');
  await press(name);
}

test('Renew waits for the last 15 days, and says when they start', async () => {
  await renderFamilyApp();
  await openRegistrationOf(/Yasmine/);
  expect(await button('Renew')).toBeDisabled();
  expect(screen.getByText('Renewal opens on 26 April 2027.')).toBeOnTheScreen();
});

test('with nothing to choose, Renew leads straight to the next period’s price', async () => {
  await renderFamilyApp();
  await press('Renew');
  expect(await screen.findByText(/14 Mar.*13 Apr/)).toBeOnTheScreen();
});

test('a brother and sister renew together, unless one is left out', async () => {
  const {advanceClock} = await renderFamilyApp();
  await advanceClock(50 * DAY);
  await openRegistrationOf(/Yasmine/);
  await press('Renew');
  expect(await screen.findAllByRole('checkbox', {checked: true})).toHaveLength(
    2,
  );

  await press(/Yasmine/, 'checkbox');
  await press('Continue');
  expect(await screen.findByText('Total')).toBeOnTheScreen();
  expect(screen.getByText('Adam Alaoui')).toBeOnTheScreen();
  expect(screen.queryByText('Yasmine Alaoui')).toBeNull();
});

test('a late renewal counts the days gone, and offers to start today first', async () => {
  const {advanceClock} = await renderFamilyApp();
  await openRegistrationOf(/Lina/);
  await press('Renew');
  expect(
    await screen.findByText(/14 of its days are already gone/),
  ).toBeOnTheScreen();
  const [today, followOn] = screen.getAllByRole('radio');
  expect(today).toHaveTextContent(/Start today.*10 Mar 2027/);
  expect(today).toBeChecked();
  expect(followOn).toHaveTextContent(/24 Feb 2027 – 23 Mar 2027/);

  await press(/Follow on/, 'radio');
  await advanceClock(14 * DAY);
  await screen.findByText(/is over too/);
  expect(screen.getByRole('radio')).toHaveTextContent(/Start today/);
  expect(screen.getByRole('radio')).toBeChecked();
});
