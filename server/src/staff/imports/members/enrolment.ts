import {createHash} from 'node:crypto';
import type {PriceBand} from '@douz/domain/contracts/catalogue';
import type {
  ManagedFacility,
  ManagedPlan,
  ManagedSlot,
} from '@douz/domain/contracts/managed-catalogue';
import {periodFrom, type Period} from '@douz/domain/rules/calendar';
import {bandFor} from '@douz/domain/rules/rates';
import {slotsOverlap} from '@douz/domain/rules/slots';
import {foldText} from '@douz/domain/text/search';
import {clashes} from '@douz/domain/rules/catalogue/faults';
import {preferLive, type Directory} from '../directory';
import type {Findings, Row} from '../findings';
import type {ImportContext} from '../import-context';
import type {MemberValues} from './reader';

/** A row, with what it names found in the catalogue. */
export interface Enrolment extends Period {
  /** The id of its subscription. */
  id: string;
  row: Row<MemberValues>;
  searchName: string;
  facility: ManagedFacility;
  plan: ManagedPlan;
  slots: ManagedSlot[];
  band: PriceBand;
}

/**
 * The same row always gives the same id, so it is recognised in a later file even
 * after the counter has corrected the name or cancelled the subscription.
 */
function idFor(...identity: string[]): string {
  return createHash('sha256')
    .update(identity.join('|'))
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function slotsOf(
  row: Row<MemberValues>,
  facility: ManagedFacility,
  plan: ManagedPlan,
  findings: Findings,
): ManagedSlot[] | undefined {
  const named = row.values.slots;
  if (named.length !== plan.slotsPerWeek) {
    return findings.refuse(row, 'slots', 'wrong_slot_count', plan.slotsPerWeek);
  }
  const slots = named.flatMap(({weekday, start, end}) =>
    preferLive(
      facility.slots.filter(
        slot =>
          slot.weekday === weekday &&
          slot.start === start &&
          slot.end === (end ?? slot.end) &&
          slot.planIds.includes(plan.id),
      ),
    ).slice(0, 1),
  );
  if (slots.length < named.length) {
    return findings.refuse(row, 'slots', 'unknown_slot');
  }
  return clashes(slots, slotsOverlap).length > 0
    ? findings.refuse(row, 'slots', 'slots_overlap')
    : slots;
}

export function enrolmentOf(
  row: Row<MemberValues>,
  directory: Directory,
  {findings, moment}: ImportContext,
): Enrolment | undefined {
  const {fullName, birthDate, startDate} = row.values;
  if (birthDate > moment.today) {
    return findings.refuse(row, 'birthDate', 'future_date');
  }
  const facility = directory.facilityOf(row);
  const activity = directory.activityOf(row);
  const plan =
    facility &&
    activity &&
    directory.planOf(row, facility, activity.id, row.values.plan);
  if (!plan) {
    return undefined;
  }
  const slots = slotsOf(row, facility, plan, findings);
  const band =
    bandFor(plan.priceBands, birthDate, startDate) ??
    findings.refuse(row, 'birthDate', 'no_rate');
  if (!slots || !band) {
    return undefined;
  }
  const searchName = foldText(fullName);
  return {
    id: idFor(searchName, birthDate, plan.id, startDate),
    row,
    searchName,
    facility,
    plan,
    slots,
    band,
    startDate,
    endDate:
      row.values.endDate ?? periodFrom(startDate, plan.durationMonths).endDate,
  };
}
