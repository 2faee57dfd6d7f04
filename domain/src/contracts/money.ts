import * as z from 'zod';
import {daysBetween} from '../rules/calendar';
import {weeklySlotSchema} from './catalogue';
import {tenders} from './invoices';
import {
  calendarDateSchema,
  dirhamsSchema,
  idSchema,
  instantSchema,
  localizedSchema,
} from './values';

export const moneyActions = [
  'payment_returned',
  'subscription_cancelled',
] as const;

const LONGEST_REPORT_DAYS = 366;

/** Without a facility: the whole network, or a manager's own facility. */
export const scopeSchema = z.object({facilityId: idSchema.optional()});
export type Scope = z.infer<typeof scopeSchema>;

export const reportQuerySchema = scopeSchema
  .extend({startDate: calendarDateSchema, endDate: calendarDateSchema})
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    error: 'ends_before_start',
  })
  .refine(
    ({startDate, endDate}) =>
      daysBetween(startDate, endDate) < LONGEST_REPORT_DAYS,
    {path: ['endDate'], error: 'too_long'},
  );
export type ReportQuery = z.infer<typeof reportQuerySchema>;

/** In MAD. `net` is receipts less credit notes, and can be below zero. */
const takingsSchema = z.object({
  receipts: z.int(),
  received: z.number(),
  refunded: z.number(),
  net: z.number(),
});
export type Takings = z.infer<typeof takingsSchema>;

/** With the net of each way of paying. */
const splitTakingsSchema = takingsSchema.extend({
  netByTender: z.partialRecord(z.enum(tenders), z.number()),
});
export type SplitTakings = z.infer<typeof splitTakingsSchema>;

export const takingsViewSchema = z.enum(['day', 'facility', 'method']);
export type TakingsView = z.infer<typeof takingsViewSchema>;

const facilityFields = {
  facilityId: idSchema,
  facilityNames: localizedSchema,
  cityNames: localizedSchema,
};

export const takingsReportSchema = z.object({
  total: takingsSchema,
  /** Every day of the period. */
  byDay: z.array(splitTakingsSchema.extend({date: calendarDateSchema})),
  /** Those with takings, the highest first. */
  byFacility: z.array(splitTakingsSchema.extend(facilityFields)),
  byTender: z.array(takingsSchema.extend({tender: z.enum(tenders)})),
});
export type TakingsReport = z.infer<typeof takingsReportSchema>;

export const visitsReportSchema = z.object({
  total: z.int(),
  /** All 24 hours, on the facilities' clock. */
  byHour: z.array(z.object({hour: z.int(), visits: z.int()})),
});
export type VisitsReport = z.infer<typeof visitsReportSchema>;

const fillSchema = z.object({capacity: z.int(), booked: z.int()});
export type Fill = z.infer<typeof fillSchema>;

export const fillReportSchema = z.object({
  total: fillSchema,
  /** The fullest first. */
  byFacility: z.array(fillSchema.extend(facilityFields)),
  /** In the order of the week. Empty for the whole network. */
  bySlot: z.array(
    fillSchema.extend({
      ...weeklySlotSchema.shape,
      activityNames: localizedSchema,
    }),
  ),
});
export type FillReport = z.infer<typeof fillReportSchema>;

export const exportFormats = ['xlsx', 'csv'] as const;
export const exportFormatSchema = z.enum(exportFormats);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

/** Money that could not pay its order. */
export const strayPaymentSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  facilityNames: localizedSchema,
  /** Null once the account is deleted. */
  payer: z.object({fullName: z.string(), phone: z.string()}).nullable(),
  tender: z.enum(tenders),
  /** The processor's number for the transaction. */
  externalId: z.string(),
  amount: z.number(),
  receivedAt: instantSchema,
  returnedAt: instantSchema.nullable(),
});
export type StrayPayment = z.infer<typeof strayPaymentSchema>;

export const refundOfferSchema = z.object({
  /** The most that can be given back; 0 for an imported member. */
  paid: dirhamsSchema,
  daysLeft: z.int(),
  /** What those days cost. */
  unused: dirhamsSchema,
  tender: z.enum(tenders).nullable(),
});
export type RefundOffer = z.infer<typeof refundOfferSchema>;

export const cancellationSchema = z.object({refund: dirhamsSchema});
export type Cancellation = z.infer<typeof cancellationSchema>;

export const cancelledSchema = z.object({
  /** Null when nothing was given back. */
  creditNoteId: idSchema.nullable(),
});
export type Cancelled = z.infer<typeof cancelledSchema>;
