import type {Plan, Slot} from '@douz/domain/contracts/catalogue';
import {found} from '@douz/domain/failures/refusal';
import {isWithinHours} from '@douz/domain/rules/opening';
import {byWeekOrder} from '@douz/domain/rules/slots';
import {sampleId} from './ids';
import {
  activityIdOf,
  programmes,
  rate,
  serialOf,
  type Programme,
  type Sport,
} from './sports';
import {hasRoundPrices, venues, type Venue} from './venues';

type SampleSlot = Omit<Slot, 'planId' | 'booked'>;
export type SamplePlan = Omit<Plan, 'slots'> & {slots: SampleSlot[]};

const TERMS = [
  {
    months: 1,
    monthsPaid: 1,
    names: {fr: 'Formule mensuelle', ar: 'باقة شهرية', en: 'Monthly plan'},
  },
  {
    months: 3,
    monthsPaid: 2.5,
    names: {
      fr: 'Formule trimestrielle',
      ar: 'باقة فصلية',
      en: 'Quarterly plan',
    },
  },
  {
    months: 12,
    monthsPaid: 9,
    names: {fr: 'Formule annuelle', ar: 'باقة سنوية', en: 'Annual plan'},
  },
] as const;

const ROUND_PRICES: Partial<Programme> = {
  seats: 20,
  monthlyRates: [rate(0, 17, 100), rate(18, 120, 200)],
};

const onTheHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** The monthly, quarterly and annual plans of one class, which share its slots. */
function plansOf({serial, facility}: Venue, sport: Sport): SamplePlan[] {
  const {timetable, seats, slotsPerWeek, monthlyRates} = {
    ...programmes[sport],
    ...(hasRoundPrices(facility.id) && ROUND_PRICES),
  };
  const series = (serial * 100 + serialOf(sport)) * 1000;
  const slots = timetable
    .flatMap((hours, weekday) =>
      hours.map(hour => ({
        id: sampleId('slot', series + weekday * 100 + hour),
        weekday,
        start: onTheHour(hour),
        end: onTheHour(hour + 1),
        capacity: seats,
      })),
    )
    .filter(slot => isWithinHours(slot, facility.openingHours))
    .sort(byWeekOrder);

  return TERMS.map(({months, monthsPaid, names}) => ({
    id: sampleId('plan', series + months),
    facilityId: facility.id,
    activityId: activityIdOf(sport),
    name: names.fr,
    names,
    durationMonths: months,
    slotsPerWeek,
    priceBands: monthlyRates.map(band => ({
      ...band,
      price: band.price * monthsPaid,
    })),
    slots,
  }));
}

export const plans = venues.flatMap(venue =>
  venue.sports.flatMap(sport => plansOf(venue, sport)),
);

export function samplePlan(
  facilityId: string,
  sport: Sport = 'swimming',
  months: Plan['durationMonths'] = 1,
): SamplePlan {
  return found(
    plans.find(
      plan =>
        plan.facilityId === facilityId &&
        plan.activityId === activityIdOf(sport) &&
        plan.durationMonths === months,
    ),
  );
}
