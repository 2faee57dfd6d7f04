import {sampleNetwork} from '@douz/dev/sample/network';
import {directoryOf, searchDirectory} from '../../src/models/directory';
import {nextOpening} from '../../src/models/nextOpening';

const [sample] = sampleNetwork('2027-03-01').facilities;
const KILOMETRE = 1 / 111.195;
const here = {lat: 34, lng: -6};

const facilityIn = (fr, ar, kilometres, activityIds = []) => ({
  ...sample,
  names: {fr: 'Stade municipal', ar: 'الملعب البلدي'},
  cityNames: {fr, ar},
  lat: here.lat + kilometres * KILOMETRE,
  lng: here.lng,
  activityIds,
});

const facilities = [
  facilityIn('Fès', 'فاس', 10, ['tennis']),
  facilityIn('Agadir', 'أكادير', 40),
  facilityIn('Échemmaia', 'الشماعية', 2, ['tennis']),
];
const cities = listings => listings.map(({facility}) => facility.cityNames.fr);

test('sorts by distance from the phone', () => {
  const directory = directoryOf(facilities, 'fr', here);
  expect(directory.map(({kilometres}) => Math.round(kilometres))).toEqual([
    2, 10, 40,
  ]);
});

test('without a position, sorts by city whatever the accents', () => {
  expect(cities(directoryOf(facilities, 'fr'))).toEqual([
    'Agadir',
    'Échemmaia',
    'Fès',
  ]);
});

test.each([
  ['fes', undefined, ['Fès']],
  ['  FÈS stade ', undefined, ['Fès']],
  ['اكادير', undefined, ['Agadir']],
  ['', 'tennis', ['Échemmaia', 'Fès']],
  ['agadir', 'tennis', []],
])('searching "%s" for %s finds %j', (typed, activityId, found) => {
  const directory = directoryOf(facilities, 'fr');
  expect(cities(searchDirectory(directory, typed, activityId))).toEqual(found);
});

describe('the next opening', () => {
  const openingHours = [
    {weekday: 1, open: '15:00', close: '20:00'},
    {weekday: 1, open: '08:00', close: '12:00'},
    {weekday: 2, open: '09:00', close: '20:00'},
  ];
  const tuesday = {startDate: '2027-03-02', endDate: '2027-03-02'};
  const month = {startDate: '2027-03-02', endDate: '2027-03-31'};

  test.each([
    ['13:00', [], {days: 0, weekday: 1, time: '15:00'}],
    ['21:00', [], {days: 1, weekday: 2, time: '09:00'}],
    ['21:00', [tuesday], {days: 7, weekday: 1, time: '08:00'}],
    ['21:00', [month], undefined],
  ])('on Monday at %s with closures %j', (time, closures, expected) => {
    const now = {date: '2027-03-01', weekday: 1, time};
    expect(nextOpening({openingHours, closures}, now)).toEqual(expected);
  });
});
