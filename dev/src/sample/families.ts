import type {Relation} from '@douz/domain/contracts/beneficiaries';
import type {PaymentMethod} from '@douz/domain/contracts/orders';
import {familyHolder, largeFamilyHolder} from './logins';
import {samplePlan, type SamplePlan} from './plans';
import {facilityIds} from './venues';

interface SamplePerson {
  fullName: string;
  age: number;
  relation: Relation;
}

export interface Purchase {
  daysAgo: number;
  renewedDaysAgo?: number;
  method: PaymentMethod;
  people: SamplePerson[];
  plan: SamplePlan;
  /** Each slot's weekday and start. */
  times: [number, string][];
}

export interface SampleFamily {
  login: {email: string; password: string};
  phone: string;
  holder: SamplePerson;
  relatives: SamplePerson[];
  purchases: Purchase[];
}

function person(relation: Relation, age: number, fullName: string) {
  return {relation, age, fullName};
}

const salma = person('self', 38, 'Salma Bennani');
const karim = person('spouse', 41, 'Karim Alaoui');
const yasmine = person('child', 12, 'Yasmine Alaoui');
const adam = person('child', 10, 'Adam Alaoui');
const lina = person('child', 5, 'Lina Alaoui');

const bennani: SampleFamily = {
  login: familyHolder,
  phone: '+212600000101',
  holder: salma,
  relatives: [karim, yasmine, adam, lina],
  purchases: [
    // Renewed once, and in its last week again.
    {
      daysAgo: 55,
      renewedDaysAgo: 29,
      method: 'card',
      people: [salma],
      plan: samplePlan(facilityIds.family, 'swimming'),
      times: [
        [2, '19:00'],
        [4, '19:00'],
      ],
    },
    // Ended two weeks ago: a late renewal.
    {
      daysAgo: 45,
      method: 'counter',
      people: [lina],
      plan: samplePlan(facilityIds.family, 'gymnastics'),
      times: [[3, '15:00']],
    },
    {
      daysAgo: 26,
      method: 'counter',
      people: [yasmine, adam],
      plan: samplePlan(facilityIds.family, 'swimming', 3),
      times: [
        [3, '15:00'],
        [6, '10:00'],
      ],
    },
    // A second subscription on one card, open to renewal.
    {
      daysAgo: 19,
      method: 'card',
      people: [adam],
      plan: samplePlan(facilityIds.family, 'football'),
      times: [
        [5, '17:00'],
        [0, '11:00'],
      ],
    },
    {
      daysAgo: 9,
      method: 'card',
      people: [karim],
      plan: samplePlan(facilityIds.family, 'fitness', 12),
      times: [],
    },
  ],
};

const abderrahmane = person(
  'self',
  47,
  'Moulay Abderrahmane El Idrissi El Hassani Benabdeljalil',
);
const children = [
  person('child', 17, 'Mohammed Amine El Idrissi El Hassani Benabdeljalil'),
  person('child', 14, 'نور الهدى الإدريسي الحسني بنعبد الجليل'),
  person('child', 11, 'Salah Eddine El Idrissi El Hassani Benabdeljalil'),
  person('child', 11, 'Seif Eddine El Idrissi El Hassani Benabdeljalil'),
  person('child', 6, 'Oum Keltoum El Idrissi El Hassani Benabdeljalil'),
];
const household = [
  person('spouse', 44, 'Lalla Fatima-Zahra Aït Benhaddou Ouazzani Touhami'),
  ...children,
  person('other', 72, 'الحاجة خديجة بنت عبد السلام العلوي المدغري'),
];

const elIdrissi: SampleFamily = {
  login: largeFamilyHolder,
  phone: '+212600000102',
  holder: abderrahmane,
  relatives: household,
  purchases: [
    {
      daysAgo: 8,
      method: 'card',
      people: [abderrahmane, ...household],
      plan: samplePlan(facilityIds.largeFamily, 'swimming', 12),
      times: [
        [3, '17:00'],
        [6, '11:00'],
      ],
    },
    {
      daysAgo: 4,
      method: 'counter',
      people: children,
      plan: samplePlan(facilityIds.largeFamily, 'martial-arts', 3),
      times: [
        [2, '18:00'],
        [6, '15:00'],
      ],
    },
  ],
};

export const families = [bennani, elIdrissi];
