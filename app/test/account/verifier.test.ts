import {createSandbox} from '@douz/dev/sandbox';
import {
  checkOnPhone,
  OFFLINE_TRIES,
  saveVerifier,
} from '../../src/utils/lock/verifier';

const PASSWORD = 'كلمة sécrète';

async function phoneThatKnows(isWanted = true) {
  const {device} = createSandbox();
  await saveVerifier(device, PASSWORD, () => isWanted);
  return device;
}

async function guess(device, times) {
  for (let attempt = 0; attempt < times; attempt += 1) {
    expect(await checkOnPhone(device, 'a guess')).toBe('wrong');
  }
}

test('two phones keep different hashes of one password', async () => {
  const hashOn = async device =>
    JSON.parse(await device.secureStorage.getItem('verifier')).hash;
  expect(await hashOn(await phoneThatKnows())).not.toBe(
    await hashOn(await phoneThatKnows()),
  );
});

test('the right password gives the tries back', async () => {
  const device = await phoneThatKnows();
  await guess(device, OFFLINE_TRIES - 1);
  expect(await checkOnPhone(device, PASSWORD)).toBe('right');
  await guess(device, 1);
  expect(await checkOnPhone(device, PASSWORD)).toBe('right');
});

test('once the tries are spent, the phone no longer judges', async () => {
  const device = await phoneThatKnows();
  await guess(device, OFFLINE_TRIES);
  expect(await checkOnPhone(device, PASSWORD)).toBe('unknown');
});

test('a try that cannot be counted is not judged', async () => {
  const device = await phoneThatKnows();
  jest
    .spyOn(device.secureStorage, 'setItem')
    .mockRejectedValue(new Error('unavailable'));
  expect(await checkOnPhone(device, PASSWORD)).toBe('unknown');
});

test('a sign-out during the hashing leaves nothing behind', async () => {
  const device = await phoneThatKnows(false);
  expect(await device.secureStorage.getItem('verifier')).toBeNull();
});
