import type {Plan, PriceBand, WeeklySlot} from '../contracts/catalogue';
import type {Quote, QuoteLine} from '../contracts/orders';
import {Refusal, type FailureCode} from '../failures/refusal';
import {
  ageOn,
  periodFrom,
  periodsOverlap,
  type CalendarDate,
  type Period,
} from './calendar';
import {discountLines, sumOf, toCentimes, toDirhams} from './money';
import type {Identity} from './people';
import {
  choosePromotion,
  type PromotionTerms,
  type PromotionWish,
} from './promotions';
import {bandFor} from './rates';
import {periodToRenew, type Renewable} from './renewal';
import {checkSeats, chosenSlots, slotsOverlap} from './slots';

/** A subscription that is pending or active now. */
interface Holding extends Period {
  planId: string;
  slots: readonly WeeklySlot[];
}

export interface Applicant extends Identity {
  id: string;
  slotIds: string[];
  holdings: readonly Holding[];
  renews?: Renewable & {id: string};
}

export interface Checkout {
  plan: Plan;
  applicants: readonly Applicant[];
  promotions: readonly PromotionTerms[];
  wish: PromotionWish;
  today: CalendarDate;
}

export interface Sale extends Quote {
  lines: (QuoteLine & {band: PriceBand})[];
}

interface Place {
  applicant: Applicant;
  period: Period;
  slots: WeeklySlot[];
  band: PriceBand | undefined;
  /** What the person already holds on any of the same days. */
  concurrent: Holding[];
}

function placeFor(applicant: Applicant, {plan, today}: Checkout): Place {
  const period = applicant.renews
    ? periodToRenew(applicant.renews, today)
    : periodFrom(today, plan.durationMonths);
  return {
    applicant,
    period,
    slots: chosenSlots(plan, applicant.slotIds),
    band: bandFor(plan.priceBands, applicant.birthDate, period.startDate),
    concurrent: applicant.holdings.filter(held => periodsOverlap(held, period)),
  };
}

function refuseAny(code: FailureCode, places: readonly Place[]): void {
  if (places.length > 0) {
    const beneficiaryIds = places.map(({applicant}) => applicant.id);
    throw new Refusal(code, {beneficiaryIds});
  }
}

function hasClash({slots, concurrent}: Place): boolean {
  return concurrent
    .flatMap(held => held.slots)
    .some(held => slots.some(slot => slotsOverlap(slot, held)));
}

function hasRate(place: Place): place is Place & {band: PriceBand} {
  return place.band !== undefined;
}

/** A slot's id for each seat to find: a person counts once in a slot. */
function newSeats(applicants: readonly Applicant[]): string[] {
  return applicants.flatMap(({slotIds, holdings}) => {
    const held = holdings.flatMap(({slots}) => slots.map(slot => slot.id));
    return slotIds.filter(id => !held.includes(id));
  });
}

function totalsOf(
  lines: readonly Pick<QuoteLine, 'listPrice' | 'price'>[],
): Pick<Quote, 'subtotal' | 'discount' | 'total'> {
  const subtotal = sumOf(lines.map(line => toCentimes(line.listPrice)));
  const total = sumOf(lines.map(line => toCentimes(line.price)));
  return {
    subtotal: toDirhams(subtotal),
    discount: toDirhams(subtotal - total),
    total: toDirhams(total),
  };
}

/** Prices a basket, or throws the first rule that it breaks. */
export function checkOut(checkout: Checkout): Sale {
  const {plan, applicants, promotions, wish, today} = checkout;
  const places = applicants.map(applicant => placeFor(applicant, checkout));
  const holdsPlan = ({applicant, concurrent}: Place) =>
    concurrent.some(held => held.planId === plan.id) ||
    applicants.some(other => other !== applicant && other.id === applicant.id);

  refuseAny(
    'no_rate',
    places.filter(place => !hasRate(place)),
  );
  refuseAny('already_subscribed', places.filter(holdsPlan));
  refuseAny('slots_overlap', places.filter(hasClash));
  checkSeats(plan.slots, newSeats(applicants));

  const rated = places.filter(hasRate);
  const promotion = choosePromotion(promotions, wish, plan.facilityId, today);
  const prices = discountLines(
    rated.map(({band}) => toCentimes(band.price)),
    promotion?.percentOff ?? 0,
  );
  const lines = rated.map(({applicant, period, band}, index) => ({
    beneficiaryId: applicant.id,
    fullName: applicant.fullName,
    age: ageOn(applicant.birthDate, period.startDate),
    slotIds: applicant.slotIds,
    ...period,
    band,
    listPrice: band.price,
    price: toDirhams(prices[index] ?? 0),
    renewedFromId: applicant.renews?.id ?? null,
  }));
  return {
    lines,
    ...totalsOf(lines),
    promotion: promotion
      ? {
          id: promotion.id,
          titles: promotion.titles,
          percentOff: promotion.percentOff,
        }
      : null,
  };
}
