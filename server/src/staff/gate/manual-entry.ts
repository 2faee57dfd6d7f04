import type {ManualEntry} from '@douz/domain/contracts/gate';
import {found} from '@douz/domain/failures/refusal';
import {canOverride} from '@douz/domain/rules/overrides';
import {wallClockAt} from '@douz/domain/rules/time';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {visits} from '../../access/access.tables';
import {scanValues, STAFF_SCAN} from '../../access/scan-statement';
import type {Judgement, StaffPost} from '../../access/scans.service';
import type {Transaction} from '../../database/database';
import {lockName} from '../../database/named-lock';
import {onlyRow} from '../../database/rows';
import {subscriptions} from '../../subscriptions/subscriptions.tables';
import type {Moment} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';

/** The gate's own statement, for a transaction that also holds the audit entry. */
function scanWith(values: unknown[]): SQL {
  const textsAndNumbers = STAFF_SCAN.text.split(/\$(\d+)/);
  return sql.join(
    textsAndNumbers.map((part, index) =>
      index % 2 ? sql.param(values[Number(part) - 1]) : sql.raw(part),
    ),
  );
}

/**
 * What an entry at the wrong hour uses up: the day's next slot, else an earlier
 * one, else the day. So the card cannot then admit someone else. Null if it is used.
 */
function unusedSession({now, zone}: Moment): SQL {
  const {weekday, time} = wallClockAt(now, zone);
  return sql`(
    select coalesce((
      select id from slots where id = any(slot_ids) and weekday = ${weekday}
      order by end_time <= ${time}, start_time limit 1
    ), plan_id) from subscriptions where id = visits.subscription_id
    except select session from visits used
    where used.subscription_id = visits.subscription_id and used.day = visits.day
  )`;
}

/** Judges someone with no card to show, by every rule but the token's. */
export async function enterByHand(
  tx: Transaction,
  {staffId, facilityId}: StaffPost,
  {scanId, subscriptionId, override}: ManualEntry,
  moment: Moment,
): Promise<Judgement> {
  await lockName(tx, `entry ${subscriptionId}`);
  const [subscription] = await tx
    .select()
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.id, subscriptionId),
        eq(subscriptions.facilityId, facilityId),
      ),
    );
  const {beneficiaryId, reference} = found(subscription);
  const thisVisit = and(
    eq(visits.scannerId, staffId),
    eq(visits.scanId, scanId),
  );
  const [earlier] = await tx.select().from(visits).where(thisVisit);
  if (earlier) {
    return earlier;
  }

  const presented = {sub: subscriptionId, ben: found(beneficiaryId)};
  const {rows} = await tx.execute<Pick<Judgement, 'reason'>>(
    scanWith([
      [staffId, facilityId],
      ...scanValues(scanId, presented, moment.now, moment.zone),
    ]),
  );
  const {reason} = onlyRow(rows);
  if (override && canOverride(reason)) {
    const session = reason === 'outside_slot' ? unusedSession(moment) : null;
    await tx.update(visits).set({reason: null, session}).where(thisVisit);
  } else if (reason) {
    return {reason, subscriptionId};
  }
  await recordAudit(tx, {
    by: {id: staffId},
    at: moment.now,
    action: reason ? 'entry_overridden' : 'manual_entry',
    facilityId,
    subjectId: subscriptionId,
    label: reference,
  });
  return {reason: null, subscriptionId};
}
