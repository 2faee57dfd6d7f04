import {found} from '@douz/domain/failures/refusal';
import type {CalendarDate} from '@douz/domain/rules/calendar';
import {dateAt, type Instant, type Zone} from '@douz/domain/rules/time';
import {sampleNetwork, type SampleNetwork} from '../sample/network';
import type {OnSiteMember} from '../sample/on-site-members';
import type {Records, SubscriptionRow} from './records';

export const ZONE = [
  {since: '2026-03-22T02:00:00.000Z', minutes: 60},
  {since: '2026-09-20T01:00:00.000Z', minutes: 0},
] satisfies Zone;

/** What a route works on: the records, at one instant. */
export interface World {
  records: Records;
  network: SampleNetwork;
  baseURL: string;
  now: Instant;
  today: CalendarDate;
}

export const newId = (): string => crypto.randomUUID();

export const randomInt = (limit: number) => Math.floor(Math.random() * limit);

export function byId<Row extends {id: string}>(
  rows: readonly Row[],
  id: string | undefined,
): Row {
  return found(rows.find(row => row.id === id));
}

export function ownedBy<Row extends {accountId: string | null}>(
  account: {id: string},
  rows: readonly Row[],
): Row[] {
  return rows.filter(row => row.accountId === account.id);
}

function registrationOf(member: OnSiteMember): SubscriptionRow {
  const {fullName, birthDate, facilityId, ...terms} = member;
  return {
    ...terms,
    id: newId(),
    accountId: null,
    beneficiaryId: newId(),
    status: 'active',
    price: terms.band.price,
    orderId: null,
    renewedFromId: null,
    onSite: {fullName, birthDate},
  };
}

/** The sample network with its on-site members, and no account. */
export function openingRecords(now: Instant): Records {
  const openedOn = dateAt(now, ZONE);
  return {
    openedOn,
    clockLead: now - Date.now(),
    accounts: [],
    sessions: [],
    challenges: [],
    people: [],
    subscriptions: sampleNetwork(openedOn).onSiteMembers.map(registrationOf),
    orders: [],
    invoices: [],
    visits: [],
    mismatches: {},
    inbox: [],
  };
}
