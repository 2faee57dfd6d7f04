import {hash, verify} from '@node-rs/argon2';
import {workLane} from '../limits/work-lane';

// Argon2id at the cost that OWASP recommends.
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

const inTurn = workLane(200);

// Keyboards differ in how they write an accented letter.
const normalised = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(normalised(password), COST));
}

/** Takes as long without a hash as with one, so timing does not show who has an account. */
export async function verifyPassword(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (!stored?.startsWith('$argon2')) {
    await hashPassword(password);
    return false;
  }
  return inTurn(() => verify(stored, normalised(password)));
}
