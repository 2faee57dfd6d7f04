import * as z from 'zod';
import {MOST_BENEFICIARIES} from '../rules/people';
import {promotionSchema, purchasedSchema} from './catalogue';
import {promoCodeSchema} from './typed';
import {
  calendarDateSchema,
  dirhamsSchema,
  idListSchema,
  idSchema,
  instantSchema,
} from './values';

export const paymentMethods = ['card', 'counter'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const processors = ['cmi', 'fatourati'] as const;
export type Processor = (typeof processors)[number];

export const orderStatuses = [
  'created',
  'pending',
  'paid',
  'failed',
  'expired',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const orderFailureReasons = [
  'cancelled',
  'declined',
  'processor_unavailable',
] as const;
export type OrderFailureReason = (typeof orderFailureReasons)[number];

export const MOST_SLOTS_PER_WEEK = 14;

export const idempotencyKeySchema = z
  .string('required')
  .regex(/^[ -~]{1,200}$/, 'invalid');

const basketFields = z.object({
  planId: idSchema.optional(),
  slotIds: idListSchema(0, MOST_SLOTS_PER_WEEK).optional(),
  beneficiaryIds: idListSchema(1, MOST_BENEFICIARIES).optional(),
  renewSubscriptionIds: idListSchema(1, MOST_BENEFICIARIES).optional(),
  promotionId: idSchema.nullish(),
  promoCode: promoCodeSchema.nullish(),
});

/** Either a plan with its slots and people, or subscriptions to renew. */
export type Basket = z.infer<typeof basketFields>;

function requireOneKind(basket: Basket, context: z.RefinementCtx): void {
  const refuse = (field: keyof Basket, message: string) =>
    context.addIssue({code: 'custom', path: [field], message});

  for (const field of ['planId', 'slotIds', 'beneficiaryIds'] as const) {
    if (basket.renewSubscriptionIds) {
      if (basket[field]) {
        refuse(field, 'cannot be sent with renewSubscriptionIds');
      }
    } else if (!basket[field] && field !== 'slotIds') {
      refuse(field, 'required');
    }
  }
}

export const basketSchema = basketFields.superRefine(requireOneKind);

export const newOrderSchema = basketFields
  .extend({
    method: z.enum(paymentMethods),
    /** For a card; `cmi` by default. */
    processor: z.enum(processors).optional(),
    expectedTotal: dirhamsSchema,
  })
  .superRefine(requireOneKind);
export type NewOrder = z.infer<typeof newOrderSchema>;

const quoteLineSchema = z.object({
  beneficiaryId: idSchema,
  fullName: z.string(),
  age: z.int(),
  slotIds: z.array(idSchema),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  listPrice: dirhamsSchema,
  price: dirhamsSchema,
  renewedFromId: idSchema.nullable(),
});
export type QuoteLine = z.infer<typeof quoteLineSchema>;

export const quoteSchema = z.object({
  lines: z.array(quoteLineSchema),
  subtotal: dirhamsSchema,
  discount: dirhamsSchema,
  total: dirhamsSchema,
  promotion: promotionSchema
    .pick({id: true, titles: true, percentOff: true})
    .nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;

const fatouratiBillSchema = z.object({
  reference: z.string(),
  sites: z.array(z.object({name: z.string(), url: z.string()})),
});
export type FatouratiBill = z.infer<typeof fatouratiBillSchema>;

export const orderSchema = z.object({
  id: idSchema,
  /** Null for a sale made on site. */
  accountId: idSchema.nullable(),
  subscriptionIds: z.array(idSchema),
  ...quoteSchema.shape,
  ...purchasedSchema.shape,
  promotionId: idSchema.nullable(),
  method: z.enum(paymentMethods),
  processor: z.enum(processors).nullable(),
  status: z.enum(orderStatuses),
  failureReason: z.enum(orderFailureReasons).nullable(),
  paymentCode: z.string().nullable(),
  codeExpiresAt: instantSchema.nullable(),
  processorRef: z.string().nullable(),
  hostedPageUrl: z.string().nullable(),
  fatourati: fatouratiBillSchema.nullable(),
  /** Money came that could not pay this order; staff give it back. */
  refundDue: z.boolean(),
  receiptId: idSchema.nullable(),
  createdAt: instantSchema,
  /** The deadline for paying, whatever the method. */
  expiresAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

/** Every hosted page ends at this path of our server, followed by the outcome. */
export const PAYMENT_RETURN_PATH = '/pay/done/';
export const paymentReturns = ['ok', 'failed', 'cancelled'] as const;
export type PaymentReturn = (typeof paymentReturns)[number];
