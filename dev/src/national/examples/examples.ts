import type {Examples} from './example';
import {accountExamples} from './subjects/accounts';
import {counterExamples} from './subjects/counter';
import {facilityExamples} from './subjects/facilities';
import {familyExamples} from './subjects/family';
import {gateExamples} from './subjects/gate';
import {importExamples} from './subjects/imports';
import {moneyExamples} from './subjects/money';
import {offerExamples} from './subjects/offer';
import {paymentExamples} from './subjects/payments';
import {teamExamples} from './subjects/team';

/** A valid call for every route. The access and bad-input tests and the bench start from these. */
export const examples: Examples = {
  ...familyExamples,
  ...accountExamples,
  ...paymentExamples,
  ...gateExamples,
  ...counterExamples,
  ...moneyExamples,
  ...facilityExamples,
  ...offerExamples,
  ...teamExamples,
  ...importExamples,
};
