import {createPrivateKey, randomBytes, randomUUID, verify} from 'node:crypto';
import fc from 'fast-check';
import {base32} from 'rfc4648';
import {expect, test} from 'vitest';
import {PassCodec} from '../../src/access/pass-codec';

const [oldKey, newKey] = [1, 2].map(id => ({id, seed: randomBytes(32)}));
const codecWith = (...passSigningKeys) => new PassCodec({passSigningKeys});
const claims = {
  sub: randomUUID(),
  ben: randomUUID(),
  exp: Date.parse('2027-03-01T10:01:00Z'),
};

test('keys rotate without locking anyone out', () => {
  const [announced, switched] = [
    codecWith(oldKey, newKey),
    codecWith(newKey, oldKey),
  ];
  const oldToken = codecWith(oldKey).write(claims);
  expect(switched.read(oldToken)).toEqual(claims);
  expect(announced.read(switched.write(claims))).toEqual(claims);
  expect(codecWith(newKey).read(oldToken)).toBeUndefined();
});

test('a token with any one character changed is not ours', () => {
  const codec = codecWith(oldKey);
  const token = [...codec.write(claims)];
  const altered = token.map((letter, place) =>
    token.with(place, letter === 'A' ? 'E' : 'A').join(''),
  );
  expect(new Set(altered.map(text => codec.read(text)))).toEqual(
    new Set([undefined]),
  );
});

test('whatever else is scanned is not a token, and no error', () => {
  const codec = codecWith(oldKey);
  const scans = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.stringMatching(/^AE[A-Z2-7=]{159,161}$/),
  );
  const property = fc.property(scans, scan => {
    expect(codec.read(scan)).toBeUndefined();
  });
  fc.assert(property, {seed: 6, numRuns: 300});
});

test('a token is plain Ed25519, which another library can check', () => {
  const pkcs8Header = Buffer.from('302e020100300506032b657004220420', 'hex');
  const key = createPrivateKey({
    key: Buffer.concat([pkcs8Header, oldKey.seed]),
    format: 'der',
    type: 'pkcs8',
  });
  const bytes = base32.parse(codecWith(oldKey).write(claims), {loose: true});
  expect(verify(null, bytes.subarray(0, 37), key, bytes.subarray(37))).toBe(
    true,
  );
});
