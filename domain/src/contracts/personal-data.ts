import * as z from 'zod';
import {visitSchema} from './access';
import {accountSchema} from './account';
import {beneficiarySchema} from './beneficiaries';
import {invoiceSchema} from './invoices';
import {orderSchema} from './orders';
import {subscriptionSchema} from './subscriptions';
import {instantSchema} from './values';

/** The holder's copy of everything kept about the family. */
export const personalDataSchema = z.object({
  exportedAt: instantSchema,
  account: accountSchema,
  beneficiaries: z.array(
    beneficiarySchema.extend({photoBase64: z.string().nullable()}),
  ),
  subscriptions: z.array(subscriptionSchema),
  orders: z.array(orderSchema),
  invoices: z.array(invoiceSchema),
  visits: z.array(visitSchema),
});
export type PersonalData = z.infer<typeof personalDataSchema>;
