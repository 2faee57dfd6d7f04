import type {PriceBand} from '@douz/domain/contracts/catalogue';
import type {
  ManagedFacility,
  ManagedPlan,
  ManagedSlot,
} from '@douz/domain/contracts/managed-catalogue';
import {periodFrom, type Period} from '@douz/domain/rules/calendar';
import {clashes} from '@douz/domain/rules/catalogue/faults';
import {bandFor} from '@douz/domain/rules/rates';
import {slotsOverlap} from '@douz/domain/rules/slots';
import {foldText} from '@douz/domain/text/search';
import {v5 as uuidFromName} from 'uuid';
import {preferLive, type Directory} from '../directory';
import type {Findings, Row} from '../findings';
import type {ImportContext} from '../import-context';
import type {MemberValues} from './reader';

const ENROLMENTS = '7c1e0a52-93d4-4b6f-a0c8-5e2f41d9b738';

/** A row, with what it names found in the catalogue. */
export interface Enrolment extends Period {
  /**
   * Its subscription's. The same row always gives the same id, so a later file finds
   * it even after the counter has corrected the name or cancelled the subscription.
   */
  id: string;
  row: Row<MemberValues>;
  searchName: string;
  facility: ManagedFacility;
  plan: ManagedPlan;
  slots: ManagedSlot[];
  band: PriceBand;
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
  facility: ManagedFacility,
  directory: Directory,
  {findings, moment}: ImportContext,
): Enrolment | undefined {
  const {fullName, birthDate, startDate} = row.values;
  if (birthDate > moment.today) {
    return findings.refuse(row, 'birthDate', 'future_date');
  }
  const activity = directory.activityOf(row);
  const plan =
    activity && directory.planOf(row, facility, activity.id, row.values.plan);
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
    id: uuidFromName(
      [searchName, birthDate, plan.id, startDate].join(),
      ENROLMENTS,
    ),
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
