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

/** Takes as long for nobody as for one, so timing does not show who has an account. */
export async function findByPassword<Holder extends {passwordHash: string}>(
  holders: readonly Holder[],
  password: string,
): Promise<Holder | undefined> {
  const candidates = holders.filter(({passwordHash}) =>
    passwordHash.startsWith('$argon2'),
  );
  if (candidates.length === 0) {
    await hashPassword(password);
    return undefined;
  }
  return inTurn(async () => {
    for (const holder of candidates) {
      if (await verify(holder.passwordHash, normalised(password))) {
        return holder;
      }
    }
    return undefined;
  });
}

export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return Boolean(
    await findByPassword(passwordHash ? [{passwordHash}] : [], password),
  );
}
