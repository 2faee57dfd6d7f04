import {PASS_LIFETIME} from '@douz/domain/rules/passes';
import {SECOND} from '@douz/domain/rules/time';
import {PassCodec} from '@douz/server/access/pass-codec';
import type {Call} from './calls';
import type {Deployment} from './deployment';
import {FAMILIES_PER_FACILITY, FAMILY_SIZE, gateKeyOf, idOf} from './numbering';

export interface Card {
  person: number;
  facility: number;
  token: string;
}

/** Makes every present subscription able to enter once more, right now. */
export async function reopenGates({pool, clock}: Deployment): Promise<void> {
  const today = [clock.today()];
  await pool.query(
    "update slots set weekday = extract(dow from $1::date) where end_time = '24:00' and weekday <> extract(dow from $1::date)",
    today,
  );
  await pool.query(
    'delete from visits where day = $1 and session is not null',
    today,
  );
}

/** The tokens that as many different people, at most, would show for the next minute. */
export function signCards(
  {settings, facilities}: Deployment,
  most: number,
): Card[] {
  const codec = new PassCodec(settings);
  const exp = Math.floor(Date.now() / SECOND) * SECOND + PASS_LIFETIME;
  const length = Math.min(
    most,
    facilities * FAMILIES_PER_FACILITY * FAMILY_SIZE,
  );
  return Array.from({length}, (_, person) => ({
    person,
    facility: Math.floor(person / FAMILY_SIZE) % facilities,
    token: codec.write({
      sub: idOf('present', person),
      ben: idOf('person', person),
      exp,
    }),
  }));
}

export function cardAt(cards: Card[], turn: number): Card {
  const card = cards[turn];
  if (!card) {
    throw new Error('The network has too few cards for this run.');
  }
  return card;
}

export function scanOf({person, facility, token}: Card): Call {
  return {
    method: 'POST',
    path: '/gate/scans',
    token: gateKeyOf(facility),
    body: {scanId: String(person), token},
    expects: 'granted',
  };
}
