import {largeFamilyHolder, unlinkedRegistration} from '@douz/dev/sample/logins';
import {MINUTE} from '@douz/domain/rules/time';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {button, press, renderFamilyApp} from './familyApp';

const {reference, birthDate, fullName} = unlinkedRegistration;

async function openForm() {
  const app = await renderFamilyApp();
  const reopen = async () => {
    await press('Registrations', 'tab');
    await screen.findByRole('radio', {name: 'All'});
    await press('Link a registration');
  };
  async function link(typed, date) {
    fireEvent.changeText(
      await screen.findByPlaceholderText('REG-XXXXXXXX'),
      typed,
    );
    await press(/Date of birth/);
    await act(async () => app.phone.getState().dateDialog.onPick(date));
    await press('Link');
  }
  await reopen();
  return {...app, link, reopen};
}

test('a reference links however it is typed, and brings its card', async () => {
  const {link} = await openForm();
  await link(` ${reference.toLowerCase()} `, birthDate);
  expect(await screen.findByText('Linked from the counter')).toBeOnTheScreen();
  await press('Show card');
  expect(
    await screen.findByLabelText(`Access code of ${fullName}`),
  ).toBeOnTheScreen();
});

test('an unknown reference and another family’s are told apart', async () => {
  const {link, api} = await openForm();
  await link('REG-AAAAAAAA', birthDate);
  expect(await screen.findByText('Reference not found')).toBeOnTheScreen();

  const {accounts, subscriptions} = api.records;
  const neighbour = accounts.find(
    ({email}) => email === largeFamilyHolder.email,
  );
  subscriptions.find(row => row.reference === reference).accountId =
    neighbour.id;
  await link(reference, birthDate);
  expect(await screen.findByText('Already linked')).toBeOnTheScreen();
});

test('the fifth wrong birth date locks the form for 15 minutes, through a restart', async () => {
  const {link, reopen, restart, advanceClock} = await openForm();
  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await link(reference, '1960-01-01');
    expect(
      await screen.findByText(
        `The date of birth does not match. ${left} left.`,
      ),
    ).toBeOnTheScreen();
  }
  await press('Link');
  expect(
    await screen.findByText('Too many attempts. Try again in 15 minutes.'),
  ).toBeOnTheScreen();

  await restart();
  await reopen();
  expect(await button('Link')).toBeDisabled();
  await advanceClock(15 * MINUTE);
  expect(await button('Link')).toBeEnabled();
});

test('offline, linking is disabled and says why', async () => {
  const {setPhone} = await openForm();
  await setPhone({airplaneMode: true});
  expect(await button('Link')).toBeDisabled();
  expect(screen.getByText(/Connect to link a registration/)).toBeOnTheScreen();
});
