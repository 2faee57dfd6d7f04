import {facilityIds} from '@douz/dev/sample/venues';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  acceptSummary,
  applyCode,
  control,
  goToPeople,
  goToSlots,
  goToSummary,
  monthlyPlanOf,
  offerCode,
  openAsNadia,
  press,
  tick,
} from './steps';

test('Continue waits for exactly as many slots as the plan has', async () => {
  await goToSlots(await openAsNadia());
  await tick('Monday');
  expect(await control('button', 'Continue')).toBeDisabled();

  await tick('Friday');
  expect(await control('button', 'Continue')).toBeEnabled();
  expect(await control('checkbox', 'Sunday')).toBeDisabled();
});

test.each([
  ['plain', '300 MAD'],
  ['discounted', '270 MAD'],
])('an adult and a child at the %s pool pay %s', async (pool, total) => {
  await goToSummary(await openAsNadia(), facilityIds[pool]);
  for (const amount of ['200 MAD', '100 MAD', total]) {
    expect(screen.getByText(amount)).toBeOnTheScreen();
  }
});

test('a free-access plan has no slots step, forwards or back', async () => {
  const app = await openAsNadia();
  Object.assign(monthlyPlanOf(app), {slotsPerWeek: 0, slots: []});
  await goToSlots(app);
  expect(
    await screen.findByLabelText('Step 2 of 4: Beneficiaries'),
  ).toBeOnTheScreen();

  await press('Back');
  expect(await control('radio', 'Monthly plan')).toBeChecked();
});

test('a person outside every age band cannot be chosen', async () => {
  const app = await openAsNadia();
  monthlyPlanOf(app).priceBands = [{minAge: 18, maxAge: 120, price: 200}];
  await goToPeople(app);

  const omar = await control('checkbox', 'Omar Tazi');
  expect(omar).toBeDisabled();
  expect(omar).toHaveTextContent(/No rate for this age at this plan/);
});

test('a person added on the way comes back ticked and priced', async () => {
  const app = await openAsNadia();
  await goToPeople(app);
  await press('Add a beneficiary');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Aya Tazi');
  await press(/Date of birth/);
  await act(async () => app.phone.getState().dateDialog.onPick('2019-02-03'));
  await press('Child', 'radio');
  await press(/^(Save|Add)$/);

  const aya = await screen.findByRole('checkbox', {
    name: 'Aya Tazi',
    checked: true,
  });
  expect(aya).toHaveTextContent(/100 MAD/);
});

test('a promo code works in any case, after a wrong one is refused', async () => {
  const app = await openAsNadia();
  const code = offerCode(app, 25);
  await goToSummary(app);

  await applyCode('nope');
  expect(
    await screen.findByText(/not valid at this facility/),
  ).toBeOnTheScreen();
  expect(screen.getByText('300 MAD')).toBeOnTheScreen();

  await applyCode(` ${code.toLowerCase()} `);
  expect(await screen.findByText('225 MAD')).toBeOnTheScreen();
});

test('a code never replaces a better promotion', async () => {
  const app = await openAsNadia();
  const code = offerCode(app, 5, facilityIds.discounted);
  await goToSummary(app, facilityIds.discounted);
  await applyCode(code);

  expect(await screen.findByText(/saves you more/)).toBeOnTheScreen();
  expect(screen.getByText('270 MAD')).toBeOnTheScreen();
});

test('a total of zero is confirmed with no payment', async () => {
  const app = await openAsNadia();
  const code = offerCode(app, 100);
  await goToSummary(app);
  await applyCode(code);
  await screen.findByText('0 MAD');
  await acceptSummary();
  await press('Confirm registration');

  expect(await screen.findByText('Registration confirmed')).toBeOnTheScreen();
  expect(app.api.records.orders).toMatchObject([{status: 'paid', total: 0}]);
});

test('a draft outlives the app, and waits for a connection', async () => {
  const app = await openAsNadia();
  await goToPeople(app);
  await tick('Omar Tazi');

  await app.setPhone({airplaneMode: true});
  await app.restart();
  await press('Resume');
  expect(await control('checkbox', 'Omar Tazi')).toBeChecked();
  expect(await control('button', 'Continue')).toBeDisabled();
  expect(
    screen.getByText('Registration needs an internet connection.'),
  ).toBeOnTheScreen();

  await app.setPhone({airplaneMode: false});
  await press('Continue');
  expect(await screen.findByText(/Monday 18:00–19:00/)).toBeOnTheScreen();
});
