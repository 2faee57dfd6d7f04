import * as z from 'zod';
import {
  dirhamsSchema,
  idSchema,
  instantSchema,
  localizedSchema,
} from './values';

export const invoiceKinds = ['invoice', 'receipt', 'credit_note'] as const;
export type InvoiceKind = (typeof invoiceKinds)[number];

/** How money was taken; `free` settles a total of zero. */
export const tenders = ['cmi', 'fatourati', 'cash', 'free'] as const;
export type Tender = (typeof tenders)[number];

export const invoiceSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  number: z.string(),
  kind: z.enum(invoiceKinds),
  amount: dirhamsSchema,
  tender: z.enum(tenders),
  facilityNames: localizedSchema,
  /** An address on this server that needs the bearer token. */
  pdfUrl: z.string(),
  issuedAt: instantSchema,
});
export type Invoice = z.infer<typeof invoiceSchema>;
