import type {DenialReason, ScanVerdict} from '@douz/domain/contracts/access';
import {closureOn, presentHours} from '@douz/domain/rules/opening';
import {windowDenial} from '@douz/domain/rules/passes';
import {EARLY_ENTRY_MINUTES, nearestSession} from '@douz/domain/rules/sessions';
import {
  dayStart,
  MINUTE,
  toIso,
  wallClockAt,
  type Instant,
} from '@douz/domain/rules/time';
import type {SubscriptionRow} from './records';
import {subscriptionView, visitsOf} from './views';
import {newId, ZONE, type World} from './world';

// That of a signed token, so that the QR code is as dense as a real one.
const TOKEN_LENGTH = 162;

export function writeToken(row: SubscriptionRow, expiresAt: Instant): string {
  return `${row.id}.${expiresAt}.`.padEnd(TOKEN_LENGTH, newId()).toUpperCase();
}

function denialOf(
  world: World,
  row: SubscriptionRow,
  facilityId: string,
): DenialReason | undefined {
  const {now, today} = world;
  if (!row.accountId || !['active', 'expired'].includes(row.status)) {
    return 'not_active';
  }
  const subscription = subscriptionView(world, row);
  const {facility, slots, startDate, endDate} = subscription;
  const isFreeAccess = slots.length === 0;
  const isClosed = isFreeAccess
    ? !presentHours(facility, wallClockAt(now, ZONE))
    : closureOn(facility.closures, today) !== undefined;
  const startsAt =
    nearestSession(subscription, now, ZONE)?.startsAt ?? Infinity;
  const admitsFrom = isFreeAccess
    ? dayStart(today, ZONE)
    : startsAt - EARLY_ENTRY_MINUTES * MINUTE;
  const hasEntered = visitsOf(world, row).some(
    ({at, result}) => result === 'granted' && Date.parse(at) >= admitsFrom,
  );

  const checks: [DenialReason, boolean][] = [
    ['not_started', today < startDate],
    ['ended', today > endDate],
    ['wrong_facility', facility.id !== facilityId],
    ['facility_closed', isClosed],
    ['outside_slot', now < admitsFrom],
    ['already_entered', hasEntered],
  ];
  return checks.find(([, applies]) => applies)?.[0];
}

export function scanToken(
  world: World,
  facilityId: string,
  token: string,
): ScanVerdict {
  const {records, now} = world;
  const [subscriptionId, expiresAt] = token.toLowerCase().split('.');
  const row = records.subscriptions.find(({id}) => id === subscriptionId);
  if (!row) {
    return {result: 'denied', reason: 'invalid_token'};
  }
  const reason =
    windowDenial(Number(expiresAt), now) ?? denialOf(world, row, facilityId);
  const verdict: ScanVerdict = reason
    ? {result: 'denied', reason}
    : {result: 'granted'};
  records.visits.push({
    id: newId(),
    subscriptionId: row.id,
    facilityId,
    at: toIso(now),
    reason: null,
    ...verdict,
  });
  return verdict;
}
