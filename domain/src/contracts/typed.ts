// Schemas for what people type. Each gives the one spelling that is stored.
import * as z from 'zod';
import {isPaymentCode} from '../text/codes';
import {compactCode, withoutDirectionMarks} from '../text/digits';
import {canonicalPhone} from '../text/phone';

// Control characters and halves of surrogate pairs, which PostgreSQL refuses.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\ud800-\udfff]/u;

const typed = z.string('required').max(2000, {error: 'too_long', abort: true});

/** One line in any script, with single spaces. */
export function lineSchema(longest: number) {
  return typed
    .overwrite(text =>
      withoutDirectionMarks(text).normalize('NFC').replace(/\s+/g, ' ').trim(),
    )
    .min(1, {error: 'required', abort: true})
    .max(longest, {error: 'too_long', abort: true})
    .refine(text => !UNPRINTABLE.test(text), {error: 'invalid', abort: true});
}

export const fullNameSchema = lineSchema(100).min(2, 'invalid_name');

const isEmail = (text: string) => z.regexes.email.test(text);
const isPhone = (text: string) => canonicalPhone(text) !== undefined;
const asPhone = (text: string) => canonicalPhone(text) ?? text;

export const emailSchema = lineSchema(254)
  .toLowerCase()
  .refine(isEmail, 'invalid_email');

export const phoneSchema = lineSchema(40)
  .overwrite(asPhone)
  .refine(isPhone, 'invalid_phone');

/** An e-mail address or a phone number. */
export const contactSchema = lineSchema(254)
  .toLowerCase()
  .overwrite(asPhone)
  .refine(text => isEmail(text) || isPhone(text), 'invalid_contact');

export const givenPasswordSchema = typed.min(1, 'required');

export const newPasswordSchema = typed
  .min(8, 'short_password')
  .max(200, 'too_long');

export const oneTimeCodeSchema = typed
  .overwrite(compactCode)
  .regex(/^\d{6}$/, 'invalid_code');

export const referenceSchema = typed
  .overwrite(text => compactCode(text).replace(/^(?:REG)?(.{8})$/, 'REG-$1'))
  .regex(/^REG-[A-Z0-9]{8}$/, 'invalid_reference');

export const paymentCodeSchema = typed
  .overwrite(compactCode)
  .refine(isPaymentCode, 'invalid_payment_code');

export const promoCodeSchema = lineSchema(40).toUpperCase();
