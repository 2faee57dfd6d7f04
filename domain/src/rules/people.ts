import type {
  BeneficiaryChange,
  NewBeneficiary,
} from '../contracts/beneficiaries';
import type {PriceBand} from '../contracts/catalogue';
import {invalidField} from '../failures/fields';
import {Refusal} from '../failures/refusal';
import {foldText} from '../text/search';
import {ageOn, type CalendarDate} from './calendar';
import {bandFor} from './rates';

const ADULT_AGE = 18;
export const MOST_BENEFICIARIES = 60;

export interface Identity {
  fullName: string;
  birthDate: CalendarDate;
}

export function isAdult(birthDate: CalendarDate, today: CalendarDate): boolean {
  return ageOn(birthDate, today) >= ADULT_AGE;
}

export function checkBorn(birthDate: CalendarDate, today: CalendarDate): void {
  if (birthDate > today) {
    throw invalidField('birthDate', 'future_date');
  }
}

export function checkHolderAge(
  birthDate: CalendarDate,
  today: CalendarDate,
): void {
  checkBorn(birthDate, today);
  if (!isAdult(birthDate, today)) {
    throw new Refusal('under_age', {field: 'birthDate'});
  }
}

export function checkRoomInFamily(familySize: number): void {
  if (familySize >= MOST_BENEFICIARIES) {
    throw new Refusal('too_many_beneficiaries');
  }
}

/** Both must match, so that twins stay two people. */
export function isSamePerson(a: Identity, b: Identity): boolean {
  return (
    a.birthDate === b.birthDate && foldText(a.fullName) === foldText(b.fullName)
  );
}

/** A pending or active subscription, with the band that it was sold at. */
export interface PaidRate {
  band: PriceBand;
  /** The date on which the age was taken. */
  pricedOn: CalendarDate;
}

/** Stops a child's card from being handed on to an adult by an edit. */
function checkStaysInBands(
  birthDate: CalendarDate,
  rates: readonly PaidRate[],
): void {
  if (rates.some(({band, pricedOn}) => !bandFor([band], birthDate, pricedOn))) {
    throw new Refusal('birth_date_outside_band', {field: 'birthDate'});
  }
}

/** The person after the holder's edit, if the edit is allowed. */
export function editedPerson(
  person: NewBeneficiary,
  change: BeneficiaryChange,
  rates: readonly PaidRate[],
  today: CalendarDate,
): NewBeneficiary {
  const {
    fullName = person.fullName,
    birthDate = person.birthDate,
    relation = person.relation,
  } = change;
  const isHolder = person.relation === 'self';
  if (isHolder !== (relation === 'self')) {
    throw new Refusal('holder_is_fixed', {field: 'relation'});
  }
  if (birthDate !== person.birthDate) {
    (isHolder ? checkHolderAge : checkBorn)(birthDate, today);
    checkStaysInBands(birthDate, rates);
  }
  return {fullName, birthDate, relation};
}
