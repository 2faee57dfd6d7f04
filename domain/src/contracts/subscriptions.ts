import * as z from 'zod';
import {visitSchema} from './access';
import {purchasedSchema, weeklySlotSchema} from './catalogue';
import {invoiceSchema} from './invoices';
import {referenceSchema} from './typed';
import {
  calendarDateSchema,
  dirhamsSchema,
  idSchema,
  instantSchema,
} from './values';

export const subscriptionStatuses = [
  'pending_payment',
  'active',
  'expired',
  'cancelled',
] as const;
export type SubscriptionStatus = (typeof subscriptionStatuses)[number];

const subscriptionSources = ['app', 'counter_linked'] as const;

export const subscriptionSchema = z.object({
  id: idSchema,
  reference: z.string(),
  /** Null for a registration made on site and not linked. */
  accountId: idSchema.nullable(),
  beneficiaryId: idSchema,
  beneficiaryName: z.string(),
  ...purchasedSchema.shape,
  slotIds: z.array(idSchema),
  slots: z.array(weeklySlotSchema),
  status: z.enum(subscriptionStatuses),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  price: dirhamsSchema,
  source: z.enum(subscriptionSources),
  /** Null for an imported member. */
  orderId: idSchema.nullable(),
  renewedFromId: idSchema.nullable(),
  /** The pending or paid renewal. */
  successorId: idSchema.nullable(),
  daysRemaining: z.int(),
  sessionsThisMonth: z.int(),
  /** When it starts; null for free access. */
  nextSession: instantSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const MOST_VISITS_LISTED = 50;

export const subscriptionRecordSchema = subscriptionSchema.extend({
  /** The latest of the whole renewal chain, newest first. */
  visits: z.array(visitSchema),
  /** The receipts and credit notes that this account may open. */
  payments: z.array(invoiceSchema),
});
export type SubscriptionRecord = z.infer<typeof subscriptionRecordSchema>;

export const linkRequestSchema = z.object({
  reference: referenceSchema,
  birthDate: calendarDateSchema,
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;
