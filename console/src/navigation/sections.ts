import {auditSection} from '../pages/audit/section';
import {catalogueSection} from '../pages/catalogue/section';
import {counterSection} from '../pages/counter/section';
import {gateSection} from '../pages/gate/section';
import {importSection} from '../pages/import/section';
import {membersSection} from '../pages/members/section';
import {moneySection} from '../pages/money/section';
import {staffSection} from '../pages/staff/section';
import type {Section} from './Section';

/** In the order of the side navigation. */
export const sections: Section[] = [
  counterSection,
  membersSection,
  gateSection,
  catalogueSection,
  importSection,
  moneySection,
  staffSection,
  auditSection,
];
