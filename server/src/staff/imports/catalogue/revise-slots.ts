import {randomUUID} from 'node:crypto';
import type {
  ManagedFacility,
  ManagedPlan,
} from '@douz/domain/contracts/managed-catalogue';
import {groupsOf, type Group} from '@douz/domain/lists/groups';
import {isLive} from '@douz/domain/rules/catalogue/faults';
import {isSameClass, slotFaults} from '@douz/domain/rules/catalogue/offer';
import {preferLive} from '../directory';
import type {Row} from '../findings';
import {checkAgreement} from './agreement';
import type {SlotValues} from './readers';
import type {Revision} from './revision';

const TERMS = ['end', 'capacity'] as const;

interface SlotRow extends Row<SlotValues> {
  facility: ManagedFacility;
  activityId: string;
  plans: ManagedPlan[];
}

/** The plans that the row lists or, if it lists none, all of the activity's that have slots. */
function plansOf(
  row: Row<SlotValues>,
  facility: ManagedFacility,
  activityId: string,
  {directory, findings}: Revision,
): ManagedPlan[] {
  const listed = row.values.plans;
  if (listed) {
    const isOneName =
      directory.plansNamed(facility, activityId, listed).length > 0;
    const names = isOneName
      ? [listed]
      : listed.split(/[,;،؛|/+]/).filter(Boolean);
    return names.flatMap(
      name => directory.planOf(row, facility, activityId, name) ?? [],
    );
  }
  const plans = facility.plans.filter(
    plan => plan.activityId === activityId && plan.slotsPerWeek > 0,
  );
  if (plans.length === 0) {
    findings.refuse(row, 'activity', 'no_plan_for_slot');
  }
  return plans.filter(isLive);
}

function locate(row: Row<SlotValues>, revision: Revision): SlotRow | undefined {
  const facility = revision.directory.facilityOf(row);
  const activityId = revision.directory.activityOf(row)?.id;
  return facility && activityId
    ? {
        ...row,
        facility,
        activityId,
        plans: plansOf(row, facility, activityId, revision),
      }
    : undefined;
}

function reviseSlot(rows: Group<SlotRow>, {changes, findings}: Revision): void {
  const [first] = rows;
  const {facility, activityId} = first;
  const {weekday, start, end, capacity} = first.values;
  const [known] = preferLive(
    facility.slots.filter(other =>
      isSameClass(other, {activityId, weekday, start}),
    ),
  );
  const listedIds = rows.flatMap(({plans}) => plans.map(plan => plan.id));
  const planIds = [...new Set([...(known?.planIds ?? []), ...listedIds])];
  const slot = {activityId, weekday, start, end, capacity, planIds};

  checkAgreement(rows, TERMS, findings);
  for (const {code, field} of slotFaults({...slot, id: known?.id}, facility)) {
    findings.refuse(first, TERMS.find(term => term === field) ?? 'start', code);
  }
  if (known) {
    changes.slots.update(known, slot);
  } else {
    changes.slots.add(facility.slots, {
      ...slot,
      id: randomUUID(),
      facilityId: facility.id,
      booked: 0,
      archived: false,
      sold: false,
    });
  }
}

/** A class that is listed once for each of its plans is still one slot. */
export function reviseSlots(
  rows: readonly Row<SlotValues>[],
  revision: Revision,
): void {
  const groups = groupsOf(
    rows.flatMap(row => locate(row, revision) ?? []),
    ({facility, activityId, values}) =>
      facility.id + activityId + values.weekday + values.start,
  );
  groups.forEach(group => reviseSlot(group, revision));
}
