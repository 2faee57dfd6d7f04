import {slotDraftSchema} from '@douz/domain/contracts/catalogue-drafts';
import type {
  ManagedFacility,
  ManagedSlot,
} from '@douz/domain/contracts/managed-catalogue';
import {weekdaySchema} from '@douz/domain/contracts/values';
import {isLive} from '@douz/domain/rules/catalogue/faults';
import * as z from 'zod';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';

/** A slot to edit, or the day on which to add one. */
export interface SlotErrand {
  slot?: ManagedSlot;
  weekday?: number;
}

export type SlotForm = ReturnType<typeof useSlotForm>;

/** A new slot can be repeated on several days. */
const schema = slotDraftSchema.safeExtend({
  weekdays: z.array(weekdaySchema).min(1, 'required'),
});

export function plansWithSlots({plans}: ManagedFacility, activityId: string) {
  return plans.filter(
    plan =>
      isLive(plan) && plan.activityId === activityId && plan.slotsPerWeek > 0,
  );
}

/** A new slot starts with the activity's usual capacity, offered by all its plans. */
export function useSlotForm(
  facility: ManagedFacility,
  activityId: string,
  {slot, weekday = slot?.weekday}: SlotErrand,
) {
  const sibling =
    slot ?? facility.slots.find(each => each.activityId === activityId);
  return useSchemaForm(schema, {
    activityId,
    weekday: weekday ?? 0,
    weekdays: weekday === undefined ? [] : [weekday],
    start: slot?.start ?? '',
    end: slot?.end ?? '',
    capacity: sibling?.capacity,
    planIds:
      slot?.planIds ??
      plansWithSlots(facility, activityId).map(plan => plan.id),
  });
}
