// The kinds of value that settings hold. Messages follow the variable's name.
import ipaddr from 'ipaddr.js';
import moment from 'moment-timezone';
import * as z from 'zod';

const SEED_BYTES = 32;
const LARGEST_KEY_ID = 255;
const DRAW_ONE = '`npm run secrets` prints a fresh one';

export function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

export function addressOf(...schemes: string[]) {
  return z.string().pipe(
    z.url({
      protocol: new RegExp(`^(${schemes.join('|')})$`),
      error: `must be an address that starts with ${schemes.join(':// or ')}://`,
      abort: true,
    }),
  );
}

export const secureAddress = addressOf('https', 'http').refine(
  url => new URL(url).protocol === 'https:' || isLoopback(url),
  'must start with https:// unless it is on this machine',
);

export function wholeNumber(least: number, most: number) {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
}

export function listOf<Item>(item: z.ZodType<Item, string>) {
  return z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

/** Catches `aaaa…` and `changemechangeme…`, not every poor choice. */
function isVaried(secret: string | Buffer): boolean {
  return new Set<unknown>(secret).size >= Math.min(secret.length / 2, 10);
}

export function secretOf(least: number, advice = DRAW_ONE) {
  return z
    .string()
    .refine(
      secret => secret.length >= least && isVaried(secret),
      `is too weak: it needs ${least} or more random characters; ${advice}`,
    );
}

const signingKey = z
  .string()
  .regex(/^\d+:[\w+/-]+=*$/, `must list keys written id:base64; ${DRAW_ONE}`)
  .transform(entry => {
    const [id, seed = ''] = entry.split(':');
    return {id: Number(id), seed: Buffer.from(seed, 'base64')};
  })
  .refine(({id}) => id <= LARGEST_KEY_ID, `needs ids up to ${LARGEST_KEY_ID}`)
  .refine(
    ({seed}) => seed.length === SEED_BYTES && isVaried(seed),
    `is too weak: each key needs ${SEED_BYTES} random bytes; ${DRAW_ONE}`,
  );

export const signingKeys = listOf(signingKey).refine(
  keys =>
    keys.length > 0 && new Set(keys.map(({id}) => id)).size === keys.length,
  'must give each key an id of its own',
);

export const timeZone = z
  .string()
  .refine(name => moment.tz.zone(name), 'must be an IANA time zone name');

export const ipRange = z
  .string()
  .refine(
    range =>
      /[.:]/.test(range) &&
      (ipaddr.isValid(range) || ipaddr.isValidCIDR(range)),
    'must list IP addresses or CIDR ranges',
  );
