import Share from 'react-native-share';
import {sharing} from '../../src/device/native/sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('a file is shared by its address and type', async () => {
  Share.open.mockResolvedValueOnce({success: true});
  const file = {name: 'R-1.pdf', uri: 'file:///cache/documents/R-1.pdf'};

  expect(await sharing.shareFile(file, 'application/pdf')).toBe('shared');
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: file.uri,
    type: 'application/pdf',
  });
});

test('closing the share sheet is not a failure', async () => {
  Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});
  expect(await sharing.shareText('1234 5678')).toBe('dismissed');
  expect(Share.open).toHaveBeenCalledWith({
    message: '1234 5678',
    failOnCancel: false,
  });
});

test('a phone that cannot share says so', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));
  expect(await sharing.shareText('1234 5678')).toBe('unavailable');
});
