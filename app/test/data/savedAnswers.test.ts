import {memoryStore} from '@douz/dev/device/storage';
import {sampleNetwork} from '@douz/dev/sample/network';
import {hashKey} from '@tanstack/react-query';
import {createQueryClient} from '../../src/utils/query/client';
import {keys} from '../../src/utils/query/keys';
import {
  keepSavingAnswers,
  restoreAnswers,
} from '../../src/utils/query/savedAnswers';

function saved(answers) {
  const storage = memoryStore();
  const client = createQueryClient();
  keepSavingAnswers(client, storage);
  answers.forEach(([key, data]) => client.setQueryData(key, data));
  return storage;
}

async function restoredFrom(storage) {
  const client = createQueryClient();
  await restoreAnswers(client, storage);
  return client.getQueriesData({});
}

test('passes and the position never reach plain storage', async () => {
  const storage = saved([
    [keys.passes, ['a token']],
    [keys.position, {lat: 34}],
    [keys.invoices, ['a receipt']],
  ]);
  expect(await restoredFrom(storage)).toEqual([[keys.invoices, ['a receipt']]]);
});

test.each([
  ['is cut short', entry => entry.slice(0, 20)],
  ['has another version', entry => entry.replace('"version":1', '"version":0')],
])('an entry that %s is dropped alone', async (_, spoil) => {
  const storage = saved([
    [keys.account, {fullName: 'Nadia'}],
    [keys.invoices, []],
  ]);
  const key = hashKey(keys.account);
  await storage.setItem(key, spoil(await storage.getItem(key)));

  expect(await restoredFrom(storage)).toEqual([[keys.invoices, []]]);
  expect(await storage.getItem(key)).toBeNull();
});

test('500 facilities take under half of Android’s 2 MB for an entry', async () => {
  const {facilities} = sampleNetwork('2027-03-01');
  const many = Array.from(
    {length: 500},
    (_, index) => facilities[index % facilities.length],
  );
  const entry = await saved([[keys.facilities, many]]).getItem(
    hashKey(keys.facilities),
  );

  expect(JSON.parse(entry).data).toHaveLength(500);
  expect(new TextEncoder().encode(entry).length).toBeLessThan(1_000_000);
});
