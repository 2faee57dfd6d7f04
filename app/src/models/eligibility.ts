// What the wizard lets a buyer tick. The server judges the same again.
import type {Beneficiary} from '@douz/domain/contracts/beneficiaries';
import type {Plan, Slot, WeeklySlot} from '@douz/domain/contracts/catalogue';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {
  periodFrom,
  periodsOverlap,
  type CalendarDate,
} from '@douz/domain/rules/calendar';
import {bandFor} from '@douz/domain/rules/rates';
import {byWeekOrder, seatsLeft, slotsOverlap} from '@douz/domain/rules/slots';
import {isCurrent} from '@douz/domain/rules/subscriptions';
import type {Draft} from './draft';

export interface SlotOption {
  slot: Slot;
  /** `blocked` has seats, but clashes with a chosen slot or would be one too many. */
  state: 'chosen' | 'free' | 'blocked' | 'full';
}

export function slotOptions(
  plan: Plan,
  {slotIds, fullSlotIds}: Pick<Draft, 'slotIds' | 'fullSlotIds'>,
): SlotOption[] {
  const isFull = (slot: Slot) =>
    seatsLeft(slot) === 0 || fullSlotIds.includes(slot.id);
  const chosen = plan.slots.filter(
    slot => slotIds.includes(slot.id) && !isFull(slot),
  );

  function stateOf(slot: Slot): SlotOption['state'] {
    if (isFull(slot)) {
      return 'full';
    }
    if (chosen.includes(slot)) {
      return 'chosen';
    }
    const fits =
      chosen.length < plan.slotsPerWeek &&
      !chosen.some(other => slotsOverlap(slot, other));
    // With one slot a week, a tap replaces the choice.
    return fits || plan.slotsPerWeek === 1 ? 'free' : 'blocked';
  }

  return [...plan.slots]
    .sort(byWeekOrder)
    .map(slot => ({slot, state: stateOf(slot)}));
}

export type Admission =
  | {state: 'open'; price: number}
  /** The person already attends `slot`, at the time of a chosen one. */
  | {state: 'clash'; slot: WeeklySlot}
  | {state: 'no_rate' | 'subscribed' | 'unpaid'};

export function admissionOf(
  person: Beneficiary,
  {plan, slotIds}: {plan: Plan; slotIds: readonly string[]},
  subscriptions: readonly Subscription[],
  today: CalendarDate,
): Admission {
  const band = bandFor(plan.priceBands, person.birthDate, today);
  if (!band) {
    return {state: 'no_rate'};
  }
  const period = periodFrom(today, plan.durationMonths);
  const held = subscriptions.filter(
    each =>
      each.beneficiaryId === person.id &&
      isCurrent(each.status) &&
      periodsOverlap(each, period),
  );
  const same = held.find(each => each.planId === plan.id);
  if (same) {
    return {state: same.status === 'active' ? 'subscribed' : 'unpaid'};
  }
  const chosen = plan.slots.filter(({id}) => slotIds.includes(id));
  const slot = held
    .flatMap(each => each.slots)
    .find(attended => chosen.some(each => slotsOverlap(each, attended)));
  return slot ? {state: 'clash', slot} : {state: 'open', price: band.price};
}

export function toggled(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id];
}
