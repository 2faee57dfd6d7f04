import {act, screen, waitFor} from '@testing-library/react-native';
import {
  acceptSummary,
  applyCode,
  control,
  goToMethod,
  goToSummary,
  offerCode,
  openAsNadia,
  openHostedPage,
  press,
} from './steps';

const comeBack = (app, outcome) =>
  act(async () => app.phone.getState().hostedPage.onReturn(outcome));

async function startPaying() {
  const app = await openAsNadia();
  await goToMethod(app);
  return {app, order: await openHostedPage(app)};
}

test('a return from the page is no success until the order is paid', async () => {
  const {app, order} = await startPaying();
  await comeBack(app, 'ok');
  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();

  app.backend.payments.approve(order.id);
  expect(await screen.findByText('Payment successful')).toBeOnTheScreen();
  await press('Show my cards');
  expect(await control('button', /Omar Tazi/)).toBeOnTheScreen();
});

test('after a decline, the counter takes the same choices and promo code', async () => {
  const app = await openAsNadia();
  const code = offerCode(app, 25);
  await goToSummary(app);
  await applyCode(code);
  await screen.findByText('225 MAD');
  await acceptSummary();
  const order = await openHostedPage(app);
  app.backend.payments.decline(order.id);
  await comeBack(app, 'failed');
  await screen.findByText('Payment failed');

  await press('Pay at the counter');
  await screen.findByTestId('payment-code');
  expect(app.api.records.orders).toMatchObject([
    {status: 'failed'},
    {method: 'counter', total: 225, lines: order.lines},
  ]);
});

test('trying again at a new price goes through Summary', async () => {
  const {app, order} = await startPaying();
  app.backend.payments.decline(order.id);
  await comeBack(app, 'failed');
  app.api.network.plans.find(
    ({id}) => id === order.planId,
  ).priceBands[0].price = 150;
  await press('Try again');

  expect(await screen.findByText('350 MAD')).toBeOnTheScreen();
  expect(app.api.records.orders).toHaveLength(1);
});

test('a payment survives the app being killed, and is shown once', async () => {
  const {app, order} = await startPaying();
  await app.restart();
  await press('Continue payment');
  await waitFor(() => expect(app.phone.getState().hostedPage).toBeDefined());

  app.backend.payments.approve(order.id);
  await app.restart();
  expect(await screen.findByText('Payment successful')).toBeOnTheScreen();

  await app.restart();
  expect(await screen.findByText('Next session')).toBeOnTheScreen();
});

test('a page that does not load can be loaded again', async () => {
  const {app} = await startPaying();
  const {url, onError} = app.phone.getState().hostedPage;
  await act(async () => onError());
  await screen.findByText('The payment page did not load');

  await press('Retry');
  await waitFor(() => expect(app.phone.getState().hostedPage?.url).toBe(url));
});
