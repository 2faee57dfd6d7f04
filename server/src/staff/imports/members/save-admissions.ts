import {randomInt} from 'node:crypto';
import {found} from '@douz/domain/failures/refusal';
import {ageOn} from '@douz/domain/rules/calendar';
import {toCentimes} from '@douz/domain/rules/money';
import {dayEnd} from '@douz/domain/rules/time';
import {drawReference} from '@douz/domain/text/codes';
import {inArray} from 'drizzle-orm';
import {beneficiaries} from '../../../beneficiaries/beneficiaries.tables';
import {oversoldSlots} from '../../../catalogue/seats';
import type {Transaction} from '../../../database/database';
import {subscriptions} from '../../../subscriptions/subscriptions.tables';
import type {Moment} from '../../../time/network-clock';
import type {ImportContext} from '../import-context';
import {lockManySlots} from '../lock-many-slots';
import type {Admission, RollTotals} from './roll';

function personOf(
  {personId, enrolment}: Admission,
  {now}: Moment,
): typeof beneficiaries.$inferInsert {
  const {fullName, birthDate, phone} = enrolment.row.values;
  const {searchName} = enrolment;
  return {
    id: personId,
    fullName,
    searchName,
    birthDate,
    phone,
    relation: 'other',
    createdAt: now,
  };
}

function subscriptionOf(
  {enrolment, personId, renews}: Admission,
  {now, zone}: Moment,
): typeof subscriptions.$inferInsert {
  const {id, row, plan, band, startDate, endDate} = enrolment;
  return {
    id,
    reference: drawReference(randomInt),
    beneficiaryId: personId,
    onSitePersonId: personId,
    facilityId: plan.facilityId,
    planId: plan.id,
    slotIds: enrolment.slots.map(slot => slot.id),
    status: 'active',
    startDate,
    endDate,
    heldUntil: dayEnd(endDate, zone),
    band,
    age: ageOn(row.values.birthDate, startDate),
    pricedOn: startDate,
    price: toCentimes(row.values.price ?? band.price),
    renewedFromId: renews?.id,
    chainId: renews?.chainId ?? id,
    createdAt: now,
  };
}

/** Among a million references, one file of 50,000 in twenty draws one that exists. */
async function redrawTakenReferences(
  tx: Transaction,
  rows: {reference: string}[],
): Promise<void> {
  const drawn = [...new Set(rows.map(row => row.reference))];
  const taken = await tx.$count(
    subscriptions,
    inArray(subscriptions.reference, drawn),
  );
  if (taken > 0 || drawn.length < rows.length) {
    for (const row of rows) {
      row.reference = drawReference(randomInt);
    }
    await redrawTakenReferences(tx, rows);
  }
}

export async function saveAdmissions(
  {tx, moment}: ImportContext,
  admissions: readonly Admission[],
): Promise<void> {
  const newcomers = admissions.filter(({isNewPerson}) => isNewPerson);
  if (newcomers.length > 0) {
    await tx
      .insert(beneficiaries)
      .values(newcomers.map(each => personOf(each, moment)));
  }
  const rows = admissions.map(each => subscriptionOf(each, moment));
  await redrawTakenReferences(tx, rows);
  await tx.insert(subscriptions).values(rows);
}

/**
 * Counts again under the slots' locks, for the seats sold while the import ran.
 * This comes last, so that sales wait for a moment and not for the whole import.
 */
export async function confirmSeats(
  {tx, moment, findings}: ImportContext,
  {lastSeated}: RollTotals,
): Promise<void> {
  const slotIds = [...lastSeated.keys()];
  await lockManySlots(tx, slotIds);
  const oversold = await oversoldSlots(tx, slotIds, moment.now);
  for (const {id, capacity} of oversold) {
    findings.refuse(found(lastSeated.get(id)), 'slots', 'slot_full', capacity);
  }
}
