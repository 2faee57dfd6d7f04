import type {
  Activity,
  Closure,
  Facility,
} from '@douz/domain/contracts/catalogue';
import {plusDays, type CalendarDate} from '@douz/domain/rules/calendar';
import type {PromotionTerms} from '@douz/domain/rules/promotions';
import {sampleId} from './ids';
import {onSiteMembers, type OnSiteMember} from './on-site-members';
import {plans, type SamplePlan} from './plans';
import {activities} from './sports';
import {facilityIds, hasRoundPrices, venues} from './venues';

export const PROMO_CODE = 'FAMILLE25';

export interface SampleNetwork {
  activities: Activity[];
  facilities: Facility[];
  plans: SamplePlan[];
  promotions: PromotionTerms[];
  onSiteMembers: OnSiteMember[];
}

function promotionsAround(today: CalendarDate): PromotionTerms[] {
  const others = venues
    .map(venue => venue.facility)
    .filter(({id}) => !hasRoundPrices(id));
  const idsIn = (...cities: string[]) =>
    others.filter(({city}) => cities.includes(city)).map(({id}) => id);

  return [
    {
      titles: {
        fr: 'Tous à l’eau',
        ar: 'السباحة للجميع',
        en: 'Everyone in the pool',
      },
      percentOff: 10,
      code: null,
      facilityIds: [facilityIds.discounted],
      validTo: plusDays(today, 180),
    },
    {
      titles: {fr: 'Nouvelle saison', ar: 'الموسم الجديد', en: 'New season'},
      percentOff: 15,
      code: null,
      facilityIds: idsIn('Casablanca', 'Kénitra', 'Marrakech', 'Tanger'),
      validTo: plusDays(today, 24),
    },
    {
      titles: {
        fr: 'Le sport en famille',
        ar: 'الرياضة مع العائلة',
        en: 'Sport as a family',
      },
      percentOff: 25,
      code: PROMO_CODE,
      facilityIds: idsIn('Rabat', 'Fès', 'Agadir'),
      validTo: plusDays(today, 60),
    },
  ].map((terms, index) => ({
    ...terms,
    id: sampleId('promotion', index + 1),
    validFrom: plusDays(today, -14),
  }));
}

function worksAround(today: CalendarDate): Closure {
  return {
    id: sampleId('closure', 1),
    startDate: plusDays(today, -2),
    endDate: plusDays(today, 9),
    reasons: {
      fr: 'Rénovation du parquet',
      ar: 'تجديد أرضية القاعة',
      en: 'Floor renovation',
    },
  };
}

/** Plain data, with its dates set around the day on which it is loaded. */
export function sampleNetwork(today: CalendarDate): SampleNetwork {
  return {
    activities,
    facilities: venues.map(({facility}) => ({
      ...facility,
      closures: facility.id === facilityIds.closed ? [worksAround(today)] : [],
    })),
    plans,
    promotions: promotionsAround(today),
    onSiteMembers: onSiteMembers(today),
  };
}
