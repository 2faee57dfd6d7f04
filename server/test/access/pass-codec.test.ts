import {randomBytes, randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {PassCodec} from '../../src/access/pass-codec';

const [oldKey, newKey] = [1, 2].map(id => ({id, seed: randomBytes(32)}));
const codecWith = (...passSigningKeys) => new PassCodec({passSigningKeys});
const claims = {
  sub: randomUUID(),
  ben: randomUUID(),
  exp: Date.parse('2027-03-01T10:01:00Z'),
};

test('keys rotate without locking anyone out', async () => {
  const [announced, switched] = [
    codecWith(oldKey, newKey),
    codecWith(newKey, oldKey),
  ];
  const oldToken = await codecWith(oldKey).write(claims);
  expect(await switched.read(oldToken)).toEqual(claims);
  expect(await announced.read(await switched.write(claims))).toEqual(claims);
  expect(await codecWith(newKey).read(oldToken)).toBeUndefined();
});

test('a token with any one character changed is not ours', async () => {
  const codec = codecWith(oldKey);
  const token = [...(await codec.write(claims))];
  const altered = token.map((letter, place) =>
    token.with(place, letter === 'A' ? 'E' : 'A').join(''),
  );
  expect(
    new Set(await Promise.all(altered.map(text => codec.read(text)))),
  ).toEqual(new Set([undefined]));
});

test('whatever else is scanned is not a token, and no error', async () => {
  const codec = codecWith(oldKey);
  const scans = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.stringMatching(/^AE[A-Z2-7=]{159,161}$/),
  );
  const property = fc.asyncProperty(scans, async scan => {
    expect(await codec.read(scan)).toBeUndefined();
  });
  await fc.assert(property, {seed: 6, numRuns: 300});
});
