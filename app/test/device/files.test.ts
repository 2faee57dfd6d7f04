import {disk, downloadFile} from '@dr.pogodin/react-native-fs';
import {files} from '../../src/device/native/files';
import {DownloadError} from '../../src/device/storage';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeDisk').fakeDisk(),
);

const receipt = {
  url: 'https://douz.example/invoices/1/pdf',
  headers: {Authorization: 'Bearer secret'},
};

function serverSends(content, ending) {
  downloadFile.mockImplementationOnce(({toFile}) => {
    disk.set(toFile, content);
    return {jobId: 1, promise: ending()};
  });
}
const status = statusCode => async () => ({statusCode});

beforeEach(() => disk.clear());

test('a download carries the headers, and can be found again', async () => {
  serverSends('%PDF', status(200));
  const file = await files.download('R-1.pdf', receipt);

  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({fromUrl: receipt.url, headers: receipt.headers}),
  );
  expect(file).toEqual({
    name: 'R-1.pdf',
    uri: 'file:///cache/documents/R-1.pdf',
  });
  expect(await files.find('R-1.pdf')).toEqual(file);
});

test('downloading again replaces the file', async () => {
  await files.writeText('R-1.pdf', 'old');
  serverSends('new', status(200));
  await files.download('R-1.pdf', receipt);
  expect([...disk.values()]).toEqual(['new']);
});

test.each([
  ['refused', status(401), 401],
  ['cut off', () => Promise.reject(new Error('timeout')), undefined],
])('a download that is %s keeps nothing', async (_how, ending, code) => {
  serverSends('%P', ending);
  const error = await files.download('R-1.pdf', receipt).catch(cause => cause);

  expect(error).toBeInstanceOf(DownloadError);
  expect(error.status).toBe(code);
  expect(await files.find('R-1.pdf')).toBeUndefined();
  expect(disk.size).toBe(0);
});

test('a name cannot lead out of the folder', async () => {
  await files.writeText('../F/2027 1.json', '{}');
  expect([...disk.keys()]).toEqual(['/cache/documents/..-F-2027-1.json']);
});

test('wiping removes our files alone, and can be repeated', async () => {
  disk.set('/cache/other', 'kept');
  await files.writeText('data.json', '{}');
  await files.wipe();
  await files.wipe();
  expect([...disk.keys()]).toEqual(['/cache/other']);
});
