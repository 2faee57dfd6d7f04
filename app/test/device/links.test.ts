import {waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {links} from '../../src/device/native/links';

test('a link says whether an app took it', async () => {
  Linking.openURL.mockResolvedValueOnce(true);
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  expect(await links.open('tel:+212537000000')).toBe(true);
  expect(await links.open('tel:+212537000000')).toBe(false);
});

test('the link that launched the app comes first, then later ones', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('douz://cards');
  const told = [];
  links.onIncoming(url => told.push(url));
  await waitFor(() => expect(told).toEqual(['douz://cards']));

  Linking.addEventListener.mock.lastCall[1]({url: 'douz://invoices'});
  expect(told).toEqual(['douz://cards', 'douz://invoices']);
});
