// What Fatourati sends to us.
import {idSchema} from '@douz/domain/contracts/values';
import * as z from 'zod';
import {MAD, wireAmountSchema, wireIdSchema} from '../wire';

const optionalText = z.string().nullish();

export const cancellationSchema = z.object({
  merchantCode: z.string(),
  store: z.string(),
  tokenRef: wireIdSchema,
  orderId: idSchema,
  totalAmount: wireAmountSchema,
  currency: z.literal(MAD),
  fatouratiTransactionNumber: wireIdSchema.or(z.literal('')).nullish(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

export const paymentNoticeSchema = cancellationSchema.extend({
  fatouratiTransactionNumber: wireIdSchema,
  paymentMode: optionalText,
  channel: optionalText,
  operator: optionalText,
  /** 0 is confirmed, and 2 already handled. */
  decisionCode: z.literal([0, 2, '0', '2']),
});
export type PaymentNotice = z.infer<typeof paymentNoticeSchema>;

export const statusQuestionSchema = z.object({
  token_ref: z.string(),
  order_id: z.string(),
});
export type StatusQuestion = z.infer<typeof statusQuestionSchema>;

export const statusAnswerSchema = z.object({
  status: z.enum(['PAID', 'PENDING', 'CANCELLED', 'EXPIRED', 'NOT_FOUND']),
});
export type BillStatus = z.infer<typeof statusAnswerSchema>['status'];
