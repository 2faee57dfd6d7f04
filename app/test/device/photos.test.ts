import {disk} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {photos} from '../../src/device/native/photos';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeDisk').fakeDisk(),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const asset = {
  base64: '/9j/4A==',
  type: 'image/jpeg',
  uri: 'file:///cache/small.jpg',
};

beforeEach(() => disk.clear());

test.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('a photo from the %s is small and encoded anew', async (source, launch) => {
  launch.mockResolvedValueOnce({assets: [asset]});
  expect(await photos.pick(source)).toEqual({
    status: 'picked',
    base64: asset.base64,
  });

  const [options] = launch.mock.lastCall;
  expect(options).toMatchObject({maxWidth: 800, maxHeight: 800});
  expect(options.quality).toBeLessThan(1);
});

test.each([
  ['file:///cache/copy.jpg', ['/pictures/original.jpg']],
  ['/pictures/original.jpg', ['/cache/copy.jpg', '/pictures/original.jpg']],
])(
  'with the original at %s, only copies in our cache go',
  async (originalPath, left) => {
    for (const path of [
      '/cache/small.jpg',
      '/cache/copy.jpg',
      '/pictures/original.jpg',
    ]) {
      disk.set(path, 'photo');
    }
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{...asset, originalPath}],
    });
    await photos.pick('library');
    expect([...disk.keys()]).toEqual(left);
  },
);

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others'}, 'unavailable'],
  [{assets: [{...asset, type: 'image/gif'}]}, 'unavailable'],
])('the answer %j is %s', async (answer, status) => {
  launchCamera.mockResolvedValueOnce(answer);
  expect(await photos.pick('camera')).toEqual({status});
});
