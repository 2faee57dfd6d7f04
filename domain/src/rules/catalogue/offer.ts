import type {PriceBand} from '../../contracts/catalogue';
import type {PlanDraft, SlotDraft} from '../../contracts/catalogue-drafts';
import {isWithinHours} from '../opening';
import {
  clashes,
  faultIf,
  haveSameName,
  isLive,
  type Edit,
  type Fault,
  type Offer,
} from './faults';

const SOLD_PLAN_TERMS = [
  'activityId',
  'durationMonths',
  'slotsPerWeek',
] as const;
const SOLD_SLOT_TERMS = ['activityId', 'weekday', 'start', 'end'] as const;

export function inAgeOrder(bands: readonly PriceBand[]): PriceBand[] {
  return [...bands].sort((a, b) => a.minAge - b.minAge);
}

export function bandFaults(bands: readonly PriceBand[]): Fault[] {
  return clashes(
    bands,
    (a, b) => a.minAge <= b.maxAge && b.minAge <= a.maxAge,
  ).map(index => ({
    code: 'bands_overlap',
    field: `priceBands.${index}.minAge`,
  }));
}

/** The ages between two bands, at which nobody could register. */
export function gapsBetween(
  bands: readonly PriceBand[],
): Omit<PriceBand, 'price'>[] {
  const sorted = inAgeOrder(bands);
  return sorted
    .slice(1)
    .map((band, index) => ({
      minAge: Math.max(...sorted.slice(0, index + 1).map(b => b.maxAge)) + 1,
      maxAge: band.minAge - 1,
    }))
    .filter(gap => gap.minAge <= gap.maxAge);
}

function hasStrangers(
  ids: readonly string[],
  items: readonly {id: string; activityId: string}[],
  activityId: string,
): boolean {
  return ids.some(
    id => items.find(item => item.id === id)?.activityId !== activityId,
  );
}

export function planFaults(plan: Edit<PlanDraft>, offer: Offer): Fault[] {
  const sold = offer.plans.find(each => each.id === plan.id && each.sold);
  const hasNamesake = offer.plans.some(
    other =>
      other.id !== plan.id &&
      isLive(other) &&
      other.activityId === plan.activityId &&
      haveSameName(other.names, plan.names),
  );
  return [
    ...SOLD_PLAN_TERMS.flatMap(term =>
      faultIf(!!sold && sold[term] !== plan[term], 'plan_sold', term),
    ),
    ...faultIf(hasNamesake, 'name_taken', 'names.fr'),
    ...bandFaults(plan.priceBands),
    ...faultIf(
      hasStrangers(plan.slotIds, offer.slots, plan.activityId),
      'activity_mismatch',
      'slotIds',
    ),
  ];
}

/** One class is one slot, however many plans offer it. */
export function isSameClass(
  a: Pick<SlotDraft, 'activityId' | 'weekday' | 'start'>,
  b: typeof a,
): boolean {
  return (
    a.activityId === b.activityId &&
    a.weekday === b.weekday &&
    a.start === b.start
  );
}

export function slotFaults(slot: Edit<SlotDraft>, offer: Offer): Fault[] {
  const sold = offer.slots.find(each => each.id === slot.id && each.sold);
  const hasTwin = offer.slots.some(
    other => other.id !== slot.id && isLive(other) && isSameClass(other, slot),
  );
  return [
    ...SOLD_SLOT_TERMS.flatMap(term =>
      faultIf(!!sold && sold[term] !== slot[term], 'slot_sold', term),
    ),
    ...faultIf(hasTwin, 'slot_exists', 'start'),
    ...faultIf(
      !isWithinHours(slot, offer.openingHours),
      'slot_outside_hours',
      'start',
    ),
    ...faultIf(
      slot.capacity < (sold?.booked ?? 0),
      'capacity_below_booked',
      'capacity',
    ),
    ...faultIf(
      hasStrangers(slot.planIds, offer.plans, slot.activityId),
      'activity_mismatch',
      'planIds',
    ),
  ];
}
