// CMI's hash, version 3. docs/payments.md spells out the rules.
import {hash} from 'node:crypto';
import {decodeHTMLStrict} from 'entities';
import * as z from 'zod';
import {isSameSignature} from '../wire';

export type Fields = Record<string, string>;

function mapValues(fields: Fields, change: (value: string) => string): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, change(value)]),
  );
}

// Padding puts `x2` before `x10`.
const sortKey = (name: string) =>
  name.toUpperCase().replace(/\d+/g, digits => digits.padStart(20, '0'));

export function hashOf(fields: Fields, storeKey: string): string {
  const values = Object.entries(fields)
    .map(([name, value]) => ({key: sortKey(name), value}))
    .filter(({key}) => key !== 'HASH' && key !== 'ENCODING')
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({value}) => value);
  const plaintext = [...values, storeKey]
    .map(value => value.replace(/[\\|]/g, '\\$&'))
    .join('|');
  return hash('sha512', plaintext, 'base64');
}

/** The fields as they must be posted, with their hash. */
export function signRequest(fields: Fields, storeKey: string): Fields {
  const posted = mapValues(fields, value => value.trim());
  const hashed = mapValues(posted, value =>
    value.replace(/document./gs, 'document.'),
  );
  return {...posted, hash: hashOf(hashed, storeKey)};
}

const formSchema = z.record(z.string(), z.string());

/** A form that CMI signed, with its names in lower case; undefined for anything else. */
export function verifiedFields(
  form: unknown,
  storeKey: string,
): Fields | undefined {
  const received = Object.entries(formSchema.safeParse(form).data ?? {});
  const fields = Object.fromEntries(
    received.map(([name, value]) => [
      name.toLowerCase(),
      decodeHTMLStrict(value.replace(/\n$/, '')),
    ]),
  );
  const hasTwins = Object.keys(fields).length !== received.length;
  return !hasTwins &&
    isSameSignature(fields.hash ?? '', hashOf(fields, storeKey))
    ? fields
    : undefined;
}
