import {
  activityIcons,
  type Activity,
  type PriceBand,
} from '@douz/domain/contracts/catalogue';
import type {Localized} from '@douz/domain/contracts/values';
import {sampleId} from './ids';

const SPORTS = activityIcons.filter(icon => icon !== 'other');
export type Sport = (typeof SPORTS)[number];

export interface Programme {
  names: Localized;
  slotsPerWeek: number;
  seats: number;
  monthlyRates: PriceBand[];
  /** The hours at which a class starts, by weekday from Sunday. */
  timetable: number[][];
}

export function rate(minAge: number, maxAge: number, price: number): PriceBand {
  return {minAge, maxAge, price};
}

export const programmes: Record<Sport, Programme> = {
  swimming: {
    names: {fr: 'Natation', ar: 'السباحة', en: 'Swimming'},
    slotsPerWeek: 2,
    seats: 16,
    monthlyRates: [rate(4, 17, 120), rate(18, 59, 220), rate(60, 120, 150)],
    timetable: [[10], [18], [9, 19], [15, 17], [9, 19], [18], [10, 11, 16]],
  },
  fitness: {
    names: {fr: 'Remise en forme', ar: 'اللياقة البدنية', en: 'Fitness'},
    slotsPerWeek: 0,
    seats: 0,
    monthlyRates: [rate(16, 25, 130), rate(26, 120, 180)],
    timetable: [],
  },
  football: {
    names: {fr: 'Football', ar: 'كرة القدم', en: 'Football'},
    slotsPerWeek: 2,
    seats: 22,
    monthlyRates: [rate(6, 17, 80), rate(18, 120, 140)],
    timetable: [[9, 11], [17], [18], [16], [18], [17, 20], [15]],
  },
  basketball: {
    names: {fr: 'Basket-ball', ar: 'كرة السلة', en: 'Basketball'},
    slotsPerWeek: 2,
    seats: 14,
    monthlyRates: [rate(7, 17, 70), rate(18, 120, 120)],
    timetable: [[11], [19], [17], [16], [20], [19], [9, 17]],
  },
  tennis: {
    names: {fr: 'Tennis', ar: 'كرة المضرب', en: 'Tennis'},
    slotsPerWeek: 1,
    seats: 6,
    monthlyRates: [rate(5, 17, 149.5), rate(18, 120, 249.5)],
    timetable: [[9, 10], [], [18], [15, 16], [18], [], [9, 10]],
  },
  volleyball: {
    names: {fr: 'Volley-ball', ar: 'الكرة الطائرة', en: 'Volleyball'},
    slotsPerWeek: 2,
    seats: 18,
    monthlyRates: [rate(10, 17, 60), rate(18, 120, 110)],
    timetable: [[10], [20], [20], [18], [17], [20], [18]],
  },
  athletics: {
    names: {fr: 'Athlétisme', ar: 'ألعاب القوى', en: 'Athletics'},
    slotsPerWeek: 3,
    seats: 30,
    monthlyRates: [rate(8, 17, 50), rate(18, 120, 90)],
    timetable: [[9], [18], [18], [15], [18], [18], [9]],
  },
  'martial-arts': {
    names: {fr: 'Karaté', ar: 'الكاراتيه', en: 'Karate'},
    slotsPerWeek: 2,
    seats: 18,
    monthlyRates: [rate(5, 12, 90), rate(13, 17, 110), rate(18, 120, 160)],
    timetable: [[], [17, 19], [18], [16, 19], [18], [17], [15]],
  },
  gymnastics: {
    names: {fr: 'Gymnastique', ar: 'الجمباز', en: 'Gymnastics'},
    slotsPerWeek: 1,
    seats: 12,
    monthlyRates: [rate(3, 9, 75), rate(10, 15, 95)],
    timetable: [[10], [], [17], [15, 16], [], [17], [9, 11]],
  },
};

export const serialOf = (sport: Sport) => SPORTS.indexOf(sport) + 1;
export const activityIdOf = (sport: Sport) =>
  sampleId('activity', serialOf(sport));

export const activities: Activity[] = SPORTS.map(sport => ({
  id: activityIdOf(sport),
  name: programmes[sport].names.fr,
  names: programmes[sport].names,
  icon: sport,
}));
