import * as z from 'zod';
import {invoiceSchema} from './invoices';
import {scopeSchema, takingsReportSchema} from './money';
import {MOST_SLOTS_PER_WEEK, orderSchema} from './orders';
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
  instantSchema,
} from './values';

export const counterActions = [
  'cash_taken',
  'registered_on_site',
  'renewed_on_site',
] as const;

export const cashPaymentSchema = z.object({paymentCode: paymentCodeSchema});
export type CashPayment = z.infer<typeof cashPaymentSchema>;

const cashierSchema = z.object({id: idSchema, fullName: z.string()});

export const counterOrderSchema = orderSchema.extend({
  holderName: z.string().nullable(),
  /** Who took the cash. Of two cashiers who confirm one code, only one did. */
  collected: z.object({by: cashierSchema, at: instantSchema}).nullable(),
});
export type CounterOrder = z.infer<typeof counterOrderSchema>;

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
  /** A member with this name and birth date, whose app then gets the card at once. */
  memberId: idSchema.optional(),
});
export type OnSiteRegistration = z.infer<typeof onSiteRegistrationSchema>;

export const onSiteRenewalSchema = onSiteTermsSchema.extend({
  subscriptionId: idSchema,
});
export type OnSiteRenewal = z.infer<typeof onSiteRenewalSchema>;

export type OnSiteRequest = OnSiteRegistration | OnSiteRenewal;

export const onSiteSaleSchema = subscriptionSchema.extend({
  receiptId: idSchema,
});
export type OnSiteSale = z.infer<typeof onSiteSaleSchema>;

/** A receipt or a credit note. Its PDF is at `/staff/invoices/{id}/pdf`. */
export const voucherSchema = invoiceSchema
  .omit({pdfUrl: true, facilityNames: true})
  .extend({buyerName: z.string(), cashier: cashierSchema.nullable()});
export type Voucher = z.infer<typeof voucherSchema>;

export const tillQuerySchema = scopeSchema.extend({
  /** Today by default. */
  date: calendarDateSchema.optional(),
});
export type TillQuery = z.infer<typeof tillQuerySchema>;

const takingsSchema = takingsReportSchema.shape.total;

/** One day's cash at one facility. A cashier is given her own alone. */
export const tillSchema = z.object({
  date: calendarDateSchema,
  total: takingsSchema,
  byCashier: z.array(takingsSchema.extend({cashier: cashierSchema})),
  /** Newest first. */
  vouchers: z.array(voucherSchema),
});
export type Till = z.infer<typeof tillSchema>;
