// The cities are real. The facilities, their addresses and phones are invented.
import type {Facility} from '@douz/domain/contracts/catalogue';
import {cities} from './cities';
import {nth, sampleId} from './ids';
import {activityIdOf} from './sports';
import {venueKinds, type VenueKind} from './venue-kinds';

type Row = [
  city: keyof typeof cities,
  kind: keyof typeof venueKinds,
  latinName: string,
  arabicName: string,
];

const ROWS: Row[] = [
  ['rabat', 'pool', 'Al Amal', 'الأمل'],
  ['sale', 'pool', 'Al Marjane', 'المرجان'],
  ['rabat', 'complex', 'Al Boustane', 'البستان'],
  ['casablanca', 'complex', 'Abou Al Kacem Az-Zahraoui', 'أبو القاسم الزهراوي'],
  ['temara', 'hall', 'Al Wifaq', 'الوفاق'],
  ['rabat', 'park', 'Assanaoubar', 'الصنوبر'],
  ['sale', 'local', 'Annasr', 'النصر'],
  ['kenitra', 'complex', 'Al Ballout', 'البلوط'],
  ['casablanca', 'pool', 'Al Mouhit', 'المحيط'],
  ['casablanca', 'hall', 'Attadamoun', 'التضامن'],
  ['casablanca', 'local', 'Al Moustakbal', 'المستقبل'],
  ['casablanca', 'park', 'Al Manar', 'المنار'],
  ['mohammedia', 'complex', 'Al Woroud', 'الورود'],
  ['fes', 'complex', 'Al Yanabie', 'الينابيع'],
  ['fes', 'pool', 'Azzoumorrod', 'الزمرد'],
  ['fes', 'local', 'Al Irfane', 'العرفان'],
  ['meknes', 'hall', 'Azzaytoun', 'الزيتون'],
  ['meknes', 'pool', 'Assalsabil', 'السلسبيل'],
  ['marrakech', 'complex', 'Al Waha', 'الواحة'],
  ['marrakech', 'park', 'Arrayhane', 'الريحان'],
  ['marrakech', 'local', 'Al Bahja', 'البهجة'],
  ['tanger', 'complex', 'Al Boughaz', 'البوغاز'],
  ['tanger', 'pool', 'Annawras', 'النورس'],
  ['tetouan', 'hall', 'Al Hamama', 'الحمامة'],
  ['chefchaouen', 'local', 'Achallal', 'الشلال'],
  ['agadir', 'complex', 'Argana', 'أركانة'],
  ['agadir', 'park', 'Tafoukt', 'تافوكت'],
  ['oujda', 'complex', 'Achourouk', 'الشروق'],
  ['oujda', 'hall', 'Al Fajr', 'الفجر'],
  ['nador', 'pool', 'Al Bouhayra', 'البحيرة'],
  ['alHoceima', 'hall', 'Al Khouzama', 'الخزامى'],
  ['elJadida', 'park', 'Al Foursane', 'الفرسان'],
  ['safi', 'pool', 'Al Amwaj', 'الأمواج'],
  ['essaouira', 'local', 'Annassim', 'النسيم'],
  ['beniMellal', 'complex', 'Al Qimam', 'القمم'],
  ['khouribga', 'hall', 'Al Izdihar', 'الازدهار'],
  ['settat', 'local', 'Assanabil', 'السنابل'],
  ['ifrane', 'park', 'Al Arz', 'الأرز'],
  ['ouarzazate', 'pool', 'Al Kawtar', 'الكوثر'],
  ['errachidia', 'local', 'Annakhil', 'النخيل'],
];

const AVENUES = [
  {latin: 'Ibn Sina', arabic: 'ابن سينا'},
  {latin: 'Al Massira', arabic: 'المسيرة'},
  {latin: 'Ibn Khaldoun', arabic: 'ابن خلدون'},
  {latin: 'Al Atlas', arabic: 'الأطلس'},
  {latin: 'Ibn Battouta', arabic: 'ابن بطوطة'},
] as const;

export interface Venue {
  serial: number;
  facility: Omit<Facility, 'closures'>;
  sports: VenueKind['sports'];
}

function toVenue([cityKey, kindKey, latin, arabic]: Row, index: number): Venue {
  const serial = index + 1;
  const city = cities[cityKey];
  const {names, sports, openingHours} = venueKinds[kindKey];
  const avenue = nth(AVENUES, index);
  const door = 4 + index * 3;
  const name = `${names.fr} ${latin}`;
  return {
    serial,
    sports,
    facility: {
      id: sampleId('facility', serial),
      name,
      names: {
        fr: name,
        ar: `${names.ar} ${arabic}`,
        en: `${latin} ${names.en}`,
      },
      city: city.names.fr,
      cityNames: city.names,
      address: {
        fr: `${door}, avenue ${avenue.latin}`,
        ar: `${door}، شارع ${avenue.arabic}`,
        en: `${door} ${avenue.latin} Avenue`,
      },
      phone: `+2125370000${String(serial).padStart(2, '0')}`,
      // South and east of the centre, which is inland on the Atlantic coast.
      lat: Number((city.lat - 0.004 * (1 + (index % 7))).toFixed(4)),
      lng: Number((city.lng + 0.003 * (index % 4)).toFixed(4)),
      openingHours,
      activityIds: sports.map(activityIdOf),
    },
  };
}

export const venues = ROWS.map(toVenue);

/** The facilities that have a part to play in tests and demonstrations. */
export const facilityIds = {
  /** 100 MAD for a child, 200 for an adult, every seat free, no promotion. */
  plain: sampleId('facility', 1),
  /** The same plans, with a 10% promotion. */
  discounted: sampleId('facility', 2),
  /** Where the sample family goes. */
  family: sampleId('facility', 3),
  largeFamily: sampleId('facility', 4),
  /** Closed for works on the day of the seed. */
  closed: sampleId('facility', 5),
};

export function hasRoundPrices(facilityId: string): boolean {
  return [facilityIds.plain, facilityIds.discounted].includes(facilityId);
}
