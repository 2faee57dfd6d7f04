import * as z from 'zod';
import {MOST_SLOTS_PER_WEEK} from './orders';
import {subscriptionSchema} from './subscriptions';
import {
  fullNameSchema,
  paymentCodeSchema,
  phoneSchema,
  promoCodeSchema,
} from './typed';
import {
  calendarDateSchema,
  dirhamsSchema,
  idListSchema,
  idSchema,
} from './values';

export const counterActions = [
  'cash_taken',
  'registered_on_site',
  'renewed_on_site',
] as const;

export const cashPaymentSchema = z.object({paymentCode: paymentCodeSchema});
export type CashPayment = z.infer<typeof cashPaymentSchema>;

const onSiteTermsSchema = z.object({
  promoCode: promoCodeSchema.nullish(),
  /** When given, no sale is made at another total. */
  expectedTotal: dirhamsSchema.optional(),
});

export const onSiteRegistrationSchema = onSiteTermsSchema.extend({
  planId: idSchema,
  slotIds: idListSchema(0, MOST_SLOTS_PER_WEEK).default([]),
  fullName: fullNameSchema,
  birthDate: calendarDateSchema,
  phone: phoneSchema.nullish(),
});
export type OnSiteRegistration = z.infer<typeof onSiteRegistrationSchema>;

export const onSiteRenewalSchema = onSiteTermsSchema.extend({
  subscriptionId: idSchema,
});
export type OnSiteRenewal = z.infer<typeof onSiteRenewalSchema>;

export const onSiteSaleSchema = subscriptionSchema.extend({
  receiptId: idSchema,
});
export type OnSiteSale = z.infer<typeof onSiteSaleSchema>;
