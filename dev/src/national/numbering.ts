// Every seeded row has a number from which its id and its secrets follow, here as in the SQL files.
import {hash} from 'node:crypto';
import type {StaffRole} from '@douz/domain/contracts/staff';

export const FAMILIES_PER_FACILITY = 250;
export const FAMILY_SIZE = 4;
export const PASSWORD = 'a bench password';

export function idOf(kind: string, number: number): string {
  return hash('md5', kind + number).replace(
    /^(.{8})(.{4})(.{4})(.{4})/,
    '$1-$2-$3-$4-',
  );
}

export const gateKeyOf = (facility: number) => `gate_${facility}`;

export function staffTokenOf(role: StaffRole, facility: number): string {
  return `staff_${role}${role === 'admin' ? 0 : facility}`;
}

export type Family = ReturnType<typeof familyOf>;

/** Numbers past the last family start again from the first. */
export function familyOf(turn: number, facilities: number) {
  const number = turn % (facilities * FAMILIES_PER_FACILITY);
  const people = Array.from(
    {length: FAMILY_SIZE},
    (_, place) => number * FAMILY_SIZE + place,
  );
  const facility = number % facilities;
  return {
    number,
    facility,
    facilityId: idOf('facility', facility),
    token: `member_${number}`,
    email: `family${number}@douz.example`,
    phone: `+2126${10_000_000 + number}`,
    holderId: idOf('person', number * FAMILY_SIZE),
    personIds: people.map(person => idOf('person', person)),
    /** The holder's present subscription, with its order and receipt. */
    subscriptionId: idOf('present', number * FAMILY_SIZE),
    orderId: idOf('present order', number),
    receiptId: idOf('present receipt', number),
  };
}
