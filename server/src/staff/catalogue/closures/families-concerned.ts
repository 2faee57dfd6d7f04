import type {ManagedFacility} from '@douz/domain/contracts/managed-catalogue';
import type {Period} from '@douz/domain/rules/calendar';
import {nearestSession} from '@douz/domain/rules/sessions';
import {dayStart} from '@douz/domain/rules/time';
import {and, eq, gte, isNotNull, lte} from 'drizzle-orm';
import {isHeldAt} from '../../../subscriptions/conditions';
import {subscriptions} from '../../../subscriptions/subscriptions.tables';
import type {Edit} from '../catalogue-editor';

/** The accounts that have a session still to come on these days, or free access. */
export async function familiesConcerned(
  {tx, now, zone}: Edit,
  facility: ManagedFacility,
  days: Period,
): Promise<string[]> {
  const {accountId, slotIds, startDate, endDate} = subscriptions;
  const running = await tx
    .select({accountId, slotIds, startDate, endDate})
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.facilityId, facility.id),
        gte(endDate, days.startDate),
        lte(startDate, days.endDate),
        isHeldAt(now),
        isNotNull(accountId),
      ),
    );

  const from = Math.max(now, dayStart(days.startDate, zone));
  const asUsual = {openingHours: facility.openingHours, closures: []};
  const concerned = running.filter(held => {
    const slots = facility.slots.filter(({id}) => held.slotIds.includes(id));
    const next = nearestSession(
      {...held, slots, facility: asUsual},
      from,
      zone,
    );
    return slots.length === 0 || (next && next.date <= days.endDate);
  });
  return [...new Set(concerned.flatMap(held => held.accountId ?? []))];
}
