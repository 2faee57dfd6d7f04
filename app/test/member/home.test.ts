import {signUp} from '@douz/dev/backstage/member';
import {facilityIds} from '@douz/dev/sample/venues';
import {DAY, MINUTE} from '@douz/domain/rules/time';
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

test('a closure is announced with its reason, and moves the next session', async () => {
  const {api, advanceClock} = await renderFamilyApp();
  await screen.findByText('Today, 15:00');
  api.network.facilities.find(({id}) => id === facilityIds.family).closures = [
    {
      id: crypto.randomUUID(),
      startDate: '2027-03-10',
      endDate: '2027-03-10',
      reasons: {fr: 'Vidange', ar: 'تفريغ الحوض', en: 'Pool draining'},
    },
  ];
  await advanceClock(MINUTE);

  expect(
    await screen.findByText(/is closed on Wednesday 10 March/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Pool draining')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow, 19:00')).toBeOnTheScreen();
});
