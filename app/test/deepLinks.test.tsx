import {targetOf} from '../src/navigation/links';
import {appWithAccount, nadia, shown} from './account/steps';
import {screen} from '@testing-library/react-native';

const id = '0a000002-0000-4000-8000-000000000001';

test.each([
  ['douz://cards', 'Tabs', {screen: 'Cards'}],
  ['DOUZ://Facilities/', 'Tabs', {screen: 'Facilities'}],
  [`douz://facilities/${id}`, 'Facility', {facilityId: id}],
  [`douz://cards/${id.toUpperCase()}`, 'Card', {beneficiaryId: id}],
  [`douz://registrations/${id}`, 'Registration', {subscriptionId: id}],
  [`douz://registrations/${id}/renew`, 'Renew', {subscriptionId: id}],
  [`douz://orders/${id}?orderId=../account`, 'Order', {orderId: id}],
  [`douz://invoices/${id}`, 'Invoice', {invoiceId: id}],
])('%s opens %s', (url, name, params) => {
  expect(targetOf(url).action.payload).toMatchObject({name, params});
});

test.each([
  'douz://',
  'douz://nowhere',
  'douz://orders/..%2faccount',
  'douz://orders/%',
  'douz://DeleteAccount',
  'https://example.ma/cards',
])('%s is ignored', url => {
  expect(targetOf(url)).toBeUndefined();
});

test('a link waits for sign-in, and a later one goes back to its tab', async () => {
  const app = await appWithAccount({
    incomingLink: {url: 'douz://profile/family'},
  });
  await shown('Create an account');
  await app.signIn(nadia);
  await shown('Add a beneficiary');

  await app.setPhone({incomingLink: {url: 'douz://cards'}});
  expect(await screen.findByRole('tab', {name: 'Cards'})).toBeSelected();
  expect(
    screen.queryByText('Add a beneficiary', {includeHiddenElements: true}),
  ).toBeNull();
});
