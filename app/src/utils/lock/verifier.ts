// What lets the password unlock the app offline, without keeping the password.
import {scryptAsync} from '@noble/hashes/scrypt.js';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import * as z from 'zod';
import type {Device} from '../../device/Device';

const KEY = 'verifier';
export const OFFLINE_TRIES = 5;

// Hermes interprets it, so this is already a second or so on a cheap phone. The
// keychain and the limit on tries are the first defences. Each pause between
// ticks costs Android a whole frame.
const COST = {N: 2 ** 10, r: 8, p: 1, dkLen: 32, asyncTick: 50};

const verifierSchema = z.object({
  salt: z.hex(),
  hash: z.hex(),
  triesLeft: z.int(),
});
type Verifier = z.infer<typeof verifierSchema>;

type Keychain = Pick<Device, 'secureStorage' | 'randomBytes'>;

async function hashOf(password: string, salt: string): Promise<string> {
  return bytesToHex(
    await scryptAsync(password.normalize('NFKC'), hexToBytes(salt), COST),
  );
}

function save({secureStorage}: Keychain, verifier: Verifier): Promise<void> {
  return secureStorage.setItem(KEY, JSON.stringify(verifier));
}

/** `isStillWanted` is asked after the slow part, as a sign-out may come first. */
export async function saveVerifier(
  device: Keychain,
  password: string,
  isStillWanted: () => boolean,
): Promise<void> {
  await device.secureStorage.removeItem(KEY);
  const salt = bytesToHex(device.randomBytes(16));
  const hash = await hashOf(password, salt);
  if (isStillWanted()) {
    await save(device, {salt, hash, triesLeft: OFFLINE_TRIES});
  }
}

/** `unknown` with no verifier, no tries left or no keychain: ask the server. */
export async function checkOnPhone(
  device: Keychain,
  password: string,
): Promise<'right' | 'wrong' | 'unknown'> {
  try {
    const saved = await device.secureStorage.getItem(KEY);
    const verifier = saved ? verifierSchema.parse(JSON.parse(saved)) : null;
    if (!verifier || verifier.triesLeft <= 0) {
      return 'unknown';
    }
    // Counted first, so that killing the app during the check gains nothing.
    await save(device, {...verifier, triesLeft: verifier.triesLeft - 1});
    if ((await hashOf(password, verifier.salt)) !== verifier.hash) {
      return 'wrong';
    }
    await save(device, {...verifier, triesLeft: OFFLINE_TRIES});
    return 'right';
  } catch {
    return 'unknown';
  }
}
