import {parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {withoutDirectionMarks, withWesternDigits} from './digits';

/** The E.164 form of a number; one without a country code is Moroccan. */
export function canonicalPhone(typed: string): string | undefined {
  const phone = parsePhoneNumberFromString(
    withWesternDigits(withoutDirectionMarks(typed)).replace(/[\s()]/g, ''),
    {defaultCountry: 'MA', extract: false},
  );
  return phone?.isValid() ? phone.number : undefined;
}

/** `06 12 34 56 78` for a Moroccan number, the international form for others. */
export function readablePhone(canonical: string): string {
  const phone = parsePhoneNumberFromString(canonical);
  return phone?.countryCallingCode === '212'
    ? `0${phone.nationalNumber}`.replace(/(..)(?=.)/g, '$1 ')
    : (phone?.formatInternational() ?? canonical);
}
