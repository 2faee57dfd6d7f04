import {screen} from '@testing-library/react-native';
import {ApiError} from '../../src/services/http/ApiError';
import {
  askForCode,
  control,
  goToMethod,
  goToPeople,
  monthlyPlanOf,
  openAsNadia,
  press,
  tick,
} from './steps';

test('a slot that fills up meanwhile is marked, and another can be chosen', async () => {
  const app = await openAsNadia();
  await goToMethod(app);
  monthlyPlanOf(app).slots.find(slot => slot.weekday === 1).capacity = 1;
  await askForCode();

  const monday = await control('checkbox', 'Only 1 seat left');
  expect(monday).toHaveTextContent(/Monday/);
  expect(monday).toBeDisabled();
  expect(await control('checkbox', 'Friday')).toBeChecked();
  expect(await control('button', 'Continue')).toBeDisabled();

  await tick('Sunday');
  await press('Continue');
  await press('Continue');
  await screen.findByText('Total');
  await press('Continue');
  await askForCode();
  expect(await screen.findByTestId('payment-code')).toBeOnTheScreen();
});

test('a changed price is shown at Summary, and nothing is ordered', async () => {
  const app = await openAsNadia();
  await goToMethod(app);
  monthlyPlanOf(app).priceBands[0].price = 150;
  await askForCode();

  expect(await screen.findByText(/The price has changed/)).toBeOnTheScreen();
  expect(await screen.findByText('350 MAD')).toBeOnTheScreen();
  expect(app.api.records.orders).toEqual([]);
});

test('an order whose answer was lost is made once, even across a restart', async () => {
  const app = await openAsNadia();
  const {payments} = app.backend;
  const {createOrder} = payments;
  jest
    .spyOn(payments, 'createOrder')
    .mockImplementationOnce(async (...call) => {
      await createOrder(...call);
      throw new ApiError('timeout');
    });
  await goToMethod(app);
  await askForCode();
  await screen.findByText(/took too long/);

  await app.restart();
  await press('Resume');
  await press('Get a payment code');
  expect(await screen.findByTestId('payment-code')).toBeOnTheScreen();
  expect(app.api.records.orders).toHaveLength(1);
});

test('the wizard says who already has a session at a chosen time', async () => {
  const app = await openAsNadia();
  const {id, slots} = monthlyPlanOf(app);
  const otherPlan = app.api.network.plans.find(
    plan => plan.id !== id && plan.slots[0]?.id === slots[0].id,
  );
  const [nadia] = await app.member.family();
  await app.member.order(
    {
      planId: otherPlan.id,
      slotIds: [slots[0].id, slots[1].id],
      beneficiaryIds: [nadia.id],
    },
    'counter',
  );
  await app.restart();
  await goToPeople(app);

  const row = await control(
    'checkbox',
    'Already has a session on Monday at 18:00',
  );
  expect(row).toHaveTextContent(/Nadia Tazi/);
  expect(row).toBeDisabled();
});
