import {auditSection} from '../pages/audit/section';
import {catalogueSection} from '../pages/catalogue/section';
import {importSection} from '../pages/import/section';
import {moneySection} from '../pages/money/section';
import {staffSection} from '../pages/staff/section';
import type {Section} from './Section';

/** In the order of the side navigation. */
export const sections: Section[] = [
  catalogueSection,
  importSection,
  moneySection,
  staffSection,
  auditSection,
];
