import {facilityIds} from '@douz/dev/sample/venues';
import {HOUR} from '@douz/domain/rules/time';
import {act, screen} from '@testing-library/react-native';
import {askForCode, goToMethod, openAsNadia, press} from './steps';

async function getCode() {
  const app = await openAsNadia();
  await goToMethod(app);
  await askForCode();
  await screen.findByTestId('payment-code');
  const [order] = app.api.records.orders;
  const takeCash = () =>
    app.api.backstage.takeCash(facilityIds.plain, order.paymentCode);
  return {app, order, takeCash};
}

test('only the methods that the server has are offered', async () => {
  await goToMethod(await openAsNadia());
  expect(await screen.findAllByRole('radio')).toHaveLength(2);
  expect(screen.queryByText('Fatourati')).toBeNull();
});

test('the code can be copied and shared, and turns to Success when paid', async () => {
  const {app, order, takeCash} = await getCode();
  expect(screen.getByText(/Expires in (72 h|71 h 59 min)/)).toBeOnTheScreen();

  await press('Copy');
  expect(app.phone.getState().clipboard).toBe(order.paymentCode);
  await press('Share');
  const {text, answer} = app.phone.getState().shareSheet;
  expect(text).toContain(order.paymentCode);
  expect(text).toContain('Al Amal Pool by 4 Mar 2027');
  await act(async () => answer('dismissed'));

  await takeCash();
  expect(await screen.findByText('Payment successful')).toBeOnTheScreen();
});

test('the order has expired after 73 hours', async () => {
  const {app} = await getCode();
  await app.advanceClock(73 * HOUR);
  expect(await screen.findByText('Order expired')).toBeOnTheScreen();
});

test('offline, an order that someone else paid is never called expired', async () => {
  const {app, takeCash} = await getCode();
  await app.setPhone({airplaneMode: true});
  await takeCash();
  await app.advanceClock(73 * HOUR);
  expect(await screen.findByText('The time to pay is over')).toBeOnTheScreen();

  await app.setPhone({airplaneMode: false});
  expect(await screen.findByText('Payment successful')).toBeOnTheScreen();
});

test('Home leads back to the code offline, and online it can be cancelled', async () => {
  const {app, order} = await getCode();
  await app.setPhone({airplaneMode: true});
  await app.restart();
  await press('To pay at the counter');
  expect(await screen.findByTestId('payment-qr')).toBeOnTheScreen();

  await app.setPhone({airplaneMode: false});
  await press('Cancel order');
  await press('Yes, cancel it');
  await screen.findByText('Order cancelled');
  expect(order.failureReason).toBe('cancelled');

  await press('Back');
  await screen.findByText('No subscription yet');
  expect(screen.queryByText('To pay at the counter')).toBeNull();
});

test('a Fatourati order shows its reference, and opens only web pages', async () => {
  const {app, order} = await getCode();
  const sites = [
    {name: 'Fatourati', url: 'https://pay.example.test/bill'},
    {name: 'Dial', url: 'tel:5050'},
  ];
  Object.assign(order, {
    method: 'card',
    processor: 'fatourati',
    paymentCode: null,
    fatourati: {reference: '1234567890123', sites},
  });
  await app.restart();
  await press('To pay with Fatourati');

  expect(await screen.findByText('123 456 789 0123')).toBeOnTheScreen();
  expect(screen.queryByText('Dial')).toBeNull();
  await press('Fatourati');
  expect(app.phone.getState().openedLinks).toEqual([sites[0].url]);
});

test('the payer is told of money that came too late', async () => {
  const {app, order} = await getCode();
  order.refundDue = true;
  await app.advanceClock(73 * HOUR);
  await screen.findByText('Order expired');
  expect(screen.getByText(/It will be given back/)).toBeOnTheScreen();
});
