// The tables that can be imported. Templates use these titles; a file may use any language's.
import {capitalised, writeWeekday} from '../format/dates';
import type {Language} from './values';

type Titles = Record<Language, string>;

const titled = (fr: string, ar: string, en: string): Titles => ({fr, ar, en});

const inArabic = ({fr, ar, en}: Titles) =>
  titled(`${fr} (arabe)`, `${ar} (بالعربية)`, `${en} (Arabic)`);

const inEnglish = ({fr, ar, en}: Titles) =>
  titled(`${fr} (anglais)`, `${ar} (بالإنجليزية)`, `${en} (English)`);

const dayTitles = (weekday: number) =>
  titled(
    capitalised(writeWeekday(weekday, 'fr')),
    writeWeekday(weekday, 'ar'),
    writeWeekday(weekday, 'en'),
  );

const facility = titled('Centre', 'المركز', 'Facility');
const city = titled('Ville', 'المدينة', 'City');
const address = titled('Adresse', 'العنوان', 'Address');
const activity = titled('Activité', 'النشاط', 'Activity');
const plan = titled('Formule', 'الباقة', 'Plan');

export const columnTitles = {
  facility,
  facilityAr: inArabic(facility),
  facilityEn: inEnglish(facility),
  city,
  cityAr: inArabic(city),
  cityEn: inEnglish(city),
  address,
  addressAr: inArabic(address),
  addressEn: inEnglish(address),
  phone: titled('Téléphone', 'الهاتف', 'Phone'),
  lat: titled('Latitude', 'خط العرض', 'Latitude'),
  lng: titled('Longitude', 'خط الطول', 'Longitude'),
  day1: dayTitles(1),
  day2: dayTitles(2),
  day3: dayTitles(3),
  day4: dayTitles(4),
  day5: dayTitles(5),
  day6: dayTitles(6),
  day0: dayTitles(0),
  activity,
  activityAr: inArabic(activity),
  activityEn: inEnglish(activity),
  plan,
  planAr: inArabic(plan),
  planEn: inEnglish(plan),
  durationMonths: titled(
    'Durée (mois)',
    'المدة (بالأشهر)',
    'Duration (months)',
  ),
  slotsPerWeek: titled(
    'Créneaux par semaine',
    'المواعيد في الأسبوع',
    'Slots a week',
  ),
  minAge: titled('Âge minimum', 'السن الأدنى', 'Minimum age'),
  maxAge: titled('Âge maximum', 'السن الأقصى', 'Maximum age'),
  price: titled('Prix (MAD)', 'الثمن (بالدرهم)', 'Price (MAD)'),
  weekday: titled('Jour', 'اليوم', 'Day'),
  start: titled('Heure de début', 'ساعة البداية', 'Start time'),
  end: titled('Heure de fin', 'ساعة النهاية', 'End time'),
  capacity: titled('Places', 'المقاعد', 'Seats'),
  plans: titled('Formules', 'الباقات', 'Plans'),
  fullName: titled('Nom complet', 'الاسم الكامل', 'Full name'),
  firstName: titled('Prénom', 'الاسم الشخصي', 'First name'),
  birthDate: titled('Date de naissance', 'تاريخ الازدياد', 'Date of birth'),
  slots: titled('Créneaux', 'المواعيد', 'Slots'),
  startDate: titled('Date de début', 'تاريخ البداية', 'Start date'),
  endDate: titled('Date de fin', 'تاريخ النهاية', 'End date'),
  reference: titled('Référence', 'المرجع', 'Reference'),
};
export type ImportColumn = keyof typeof columnTitles;

export const tableNames = ['facilities', 'plans', 'slots', 'members'] as const;
export type TableName = (typeof tableNames)[number];

interface ImportTable {
  titles: Titles;
  required: readonly ImportColumn[];
  optional: readonly ImportColumn[];
}

export const importTables: Record<TableName, ImportTable> = {
  facilities: {
    titles: titled('Centres', 'المراكز', 'Facilities'),
    // prettier-ignore
    required: ['facility', 'city', 'lat', 'lng', 'day1', 'day2', 'day3', 'day4', 'day5', 'day6', 'day0'],
    // prettier-ignore
    optional: ['address', 'phone', 'facilityAr', 'cityAr', 'addressAr', 'facilityEn', 'cityEn', 'addressEn'],
  },
  plans: {
    titles: columnTitles.plans,
    // prettier-ignore
    required: ['facility', 'activity', 'plan', 'durationMonths', 'slotsPerWeek', 'minAge', 'maxAge', 'price'],
    optional: ['city', 'activityAr', 'planAr', 'activityEn', 'planEn'],
  },
  slots: {
    titles: columnTitles.slots,
    required: ['facility', 'activity', 'weekday', 'start', 'end', 'capacity'],
    optional: ['plans', 'city'],
  },
  members: {
    titles: titled('Adhérents', 'المنخرطون', 'Members'),
    // prettier-ignore
    required: ['fullName', 'birthDate', 'facility', 'activity', 'plan', 'startDate'],
    optional: ['slots', 'endDate', 'price', 'phone', 'city'],
  },
};
