// Conditions for a query on `subscriptions`, which several subjects must apply alike.
import type {CalendarDate} from '@douz/domain/rules/calendar';
import type {Instant} from '@douz/domain/rules/time';
import {and, gt, ne, sql, type Placeholder, type SQL} from 'drizzle-orm';
import {subscriptions} from './subscriptions.tables';

/** Those that are pending or active. */
export function isHeldAt(now: Instant) {
  return and(
    ne(subscriptions.status, 'cancelled'),
    gt(subscriptions.heldUntil, now),
  );
}

/** Those that are paid and cover the date. */
export function hasCardOn(date: CalendarDate | Placeholder): SQL {
  return sql`subscriptions.status = 'active'
    and subscriptions.start_date <= ${date} and subscriptions.end_date >= ${date}`;
}

/** Those of a person's record, be it the family's or the counter's. */
export function ofRecord(id: string | SQL, among?: SQL) {
  return and(
    sql`(subscriptions.beneficiary_id = ${id} or subscriptions.on_site_person_id = ${id})`,
    among,
  );
}

/** The same, with those of the record that it is linked to. */
export function ofMember(id: string | SQL, among?: SQL) {
  const bothRecords = sql`any(array(
    select unnest(array[beneficiary_id, on_site_person_id]) from subscriptions where ${ofRecord(id, among)}
  ))`;
  return ofRecord(bothRecords, among);
}
