import type {Plan, Slot, WeeklySlot} from '../contracts/catalogue';
import {Refusal} from '../failures/refusal';
import {daysSinceMonday} from './calendar';
import {minutesOf} from './time';

export type WeeklyTime = Omit<WeeklySlot, 'id'>;
type Seats = Pick<Slot, 'capacity' | 'booked'>;

export function slotsOverlap(a: WeeklyTime, b: WeeklyTime): boolean {
  return a.weekday === b.weekday && a.start < b.end && b.start < a.end;
}

/** Sorts from Monday morning to Sunday night. */
export function byWeekOrder(a: WeeklyTime, b: WeeklyTime): number {
  return (
    daysSinceMonday(a.weekday) - daysSinceMonday(b.weekday) ||
    minutesOf(a.start) - minutesOf(b.start)
  );
}

export function seatsLeft(slot: Seats): number {
  return Math.max(0, slot.capacity - slot.booked);
}

/** The chosen slots, once they are known to be a valid week of the plan. */
export function chosenSlots(
  plan: Pick<Plan, 'slots' | 'slotsPerWeek'>,
  slotIds: readonly string[],
): Slot[] {
  if (slotIds.length !== plan.slotsPerWeek) {
    throw new Refusal('wrong_slot_count', {field: 'slotIds'});
  }
  const slots = plan.slots.filter(slot => slotIds.includes(slot.id));
  if (slots.length !== slotIds.length) {
    throw new Refusal('unknown_slot', {field: 'slotIds'});
  }
  if (slots.some(a => slots.some(b => a !== b && slotsOverlap(a, b)))) {
    throw new Refusal('slots_overlap', {field: 'slotIds'});
  }
  return slots;
}

/** `wantedSeats` holds a slot's id once for each new seat. The whole party must fit. */
export function checkSeats(
  slots: readonly (Seats & {id: string})[],
  wantedSeats: readonly string[],
): void {
  const full = slots.filter(
    slot => wantedSeats.filter(id => id === slot.id).length > seatsLeft(slot),
  );
  if (full.length > 0) {
    throw new Refusal('slots_full', {
      fullSlotIds: full.map(slot => slot.id),
      seatsLeft: Object.fromEntries(
        full.map(slot => [slot.id, seatsLeft(slot)]),
      ),
    });
  }
}
