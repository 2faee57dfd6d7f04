import type {OpeningHours} from '@douz/domain/contracts/catalogue';
import type {Localized} from '@douz/domain/contracts/values';
import type {Sport} from './sports';

export interface VenueKind {
  names: Required<Localized>;
  sports: [Sport, ...Sport[]];
  openingHours: OpeningHours[];
}

function hours(weekdays: number[], open: string, close: string) {
  return weekdays.map(weekday => ({weekday, open, close}));
}

const EVERY_DAY = [
  ...hours([0], '08:00', '14:00'),
  ...hours([1, 2, 3, 4], '07:00', '23:00'),
  ...hours([5], '07:00', '12:00'),
  ...hours([5], '15:00', '23:00'),
  ...hours([6], '08:00', '22:00'),
];

const CLOSED_ON_MONDAY = [
  ...hours([0], '09:00', '13:00'),
  ...hours([2, 3, 4, 5, 6], '08:30', '12:30'),
  ...hours([2, 3, 4, 5, 6], '14:30', '21:30'),
];

const POOL_HOURS = [
  ...hours([0], '08:00', '18:00'),
  ...hours([1, 2, 3, 4, 5, 6], '07:00', '22:00'),
];

export const venueKinds = {
  pool: {
    names: {fr: 'Piscine', ar: 'مسبح', en: 'Pool'},
    sports: ['swimming'],
    openingHours: POOL_HOURS,
  },
  complex: {
    names: {fr: 'Complexe sportif', ar: 'المركب الرياضي', en: 'Sports Complex'},
    sports: ['swimming', 'fitness', 'football', 'martial-arts', 'gymnastics'],
    openingHours: EVERY_DAY,
  },
  hall: {
    names: {fr: 'Salle omnisports', ar: 'القاعة المغطاة', en: 'Sports Hall'},
    sports: ['basketball', 'volleyball', 'gymnastics'],
    openingHours: CLOSED_ON_MONDAY,
  },
  local: {
    names: {
      fr: 'Centre sociosportif de proximité',
      ar: 'المركز السوسيو-رياضي للقرب',
      en: 'Community Sports Centre',
    },
    sports: ['martial-arts', 'football', 'fitness'],
    openingHours: CLOSED_ON_MONDAY,
  },
  park: {
    names: {fr: 'Parc des sports', ar: 'الفضاء الرياضي', en: 'Sports Park'},
    sports: ['tennis', 'athletics', 'football'],
    openingHours: EVERY_DAY,
  },
} satisfies Record<string, VenueKind>;
