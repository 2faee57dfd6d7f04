import {found} from '@douz/domain/failures/refusal';
import {
  periodFrom,
  plusDays,
  type CalendarDate,
  type Period,
} from '@douz/domain/rules/calendar';
import type {Identity, PaidRate} from '@douz/domain/rules/people';
import {bandFor} from '@douz/domain/rules/rates';
import {unlinkedRegistration} from './logins';
import {inventedName} from './names';
import {samplePlan, type SamplePlan} from './plans';
import {programmes} from './sports';
import {facilityIds, hasRoundPrices, venues, type Venue} from './venues';

/** Someone who registered at a counter before the network had the app. */
export interface OnSiteMember extends Identity, Period, PaidRate {
  reference: string;
  facilityId: string;
  planId: string;
  slotIds: string[];
}

type Enrolment = Identity &
  Pick<OnSiteMember, 'reference' | 'slotIds' | 'startDate'> & {
    plan: SamplePlan;
  };

const CROWDED_VENUES = 7;

function withTerms({plan, ...enrolment}: Enrolment): OnSiteMember {
  const {birthDate, startDate} = enrolment;
  return {
    ...enrolment,
    ...periodFrom(startDate, plan.durationMonths),
    facilityId: plan.facilityId,
    planId: plan.id,
    band: found(bandFor(plan.priceBands, birthDate, startDate)),
    pricedOn: startDate,
  };
}

/** Fills the last slot of the venue's first class, and all but one seat of the slot before. */
function crowdAt(venue: Venue, today: CalendarDate): Enrolment[] {
  const [sport] = venue.sports;
  const plan = samplePlan(venue.facility.id, sport, 12);
  const lastFirst = plan.slots.map(slot => slot.id).reverse();
  const withoutSecond = lastFirst.filter((_, place) => place !== 1);

  return Array.from({length: programmes[sport].seats}, (_, seat) => {
    const serial = venue.serial * 100 + seat;
    return {
      reference: `REG-SP${String(serial).padStart(6, '0')}`,
      fullName: inventedName(serial),
      birthDate: plusDays('1975-01-01', seat * 541 + venue.serial),
      plan,
      slotIds: (seat === 0 ? withoutSecond : lastFirst).slice(
        0,
        plan.slotsPerWeek,
      ),
      startDate: plusDays(today, -60 - seat),
    };
  });
}

export function onSiteMembers(today: CalendarDate): OnSiteMember[] {
  const plan = samplePlan(facilityIds.family, 'swimming', 12);
  const mornings = plan.slots.filter(slot => slot.start === '09:00');
  return [
    {
      ...unlinkedRegistration,
      plan,
      slotIds: mornings.map(slot => slot.id),
      startDate: plusDays(today, -20),
    },
    ...venues
      .filter(venue => !hasRoundPrices(venue.facility.id))
      .slice(0, CROWDED_VENUES)
      .flatMap(venue => crowdAt(venue, today)),
  ].map(withTerms);
}
