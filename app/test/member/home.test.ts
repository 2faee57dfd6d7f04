import {signUp} from '@douz/dev/backstage/member';
import {DAY} from '@douz/domain/rules/time';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {button, press, renderFamilyApp} from './familyApp';

test('a new account is offered both ways to subscribe', async () => {
  const {api, signIn} = await renderApp();
  const holder = {
    fullName: 'Nadia Tazi',
    email: 'nadia@example.ma',
    phone: '0612345678',
    birthDate: '1990-05-01',
    password: 'a long password',
  };
  await signUp(api.backstage, holder);
  await signIn(holder);

  expect(await screen.findByText('No subscription yet')).toBeOnTheScreen();
  expect(await button('Find a facility')).toBeEnabled();
  expect(await button('Link a registration')).toBeEnabled();
});

test('the next session and the renewal banner move on with time, even offline', async () => {
  const {setPhone, advanceClock} = await renderFamilyApp();
  expect(await screen.findByText('Today, 15:00')).toBeOnTheScreen();
  expect(await screen.findByText('Swimming ends in 3 days')).toBeOnTheScreen();

  await setPhone({airplaneMode: true});
  await advanceClock(3 * DAY);
  expect(await screen.findByText('Swimming ends today')).toBeOnTheScreen();
  expect(screen.getByText('Session under way')).toBeOnTheScreen();
  expect(await button(/Salma Bennani/)).toHaveTextContent(/Last day/);
  expect(
    screen.queryByRole('button', {name: 'Renew', disabled: false}),
  ).toBeNull();
});

test('the family’s week says who goes when, a week at a time', async () => {
  await renderFamilyApp();
  await press(/Family week/);
  expect(await screen.findByText('Thursday 11 March')).toBeOnTheScreen();
  await press('Show past days');
  expect(screen.getAllByText('Salma Bennani')).toHaveLength(2);

  await press('Next week');
  expect(screen.getByText('Wednesday 17 March')).toBeOnTheScreen();
  expect(screen.queryByText('Salma Bennani')).toBeNull();
});
