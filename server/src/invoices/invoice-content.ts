import type {Quote} from '@douz/domain/contracts/orders';
import type {Language, Localized} from '@douz/domain/contracts/values';
import type {Period} from '@douz/domain/rules/calendar';
import type {Centimes} from '@douz/domain/rules/money';
import type {Settings} from '../settings/settings';

export interface InvoiceLine extends Period {
  subscriptionId: string;
  reference: string;
  fullName: string;
  listPrice: Centimes;
  price: Centimes;
}

/** A document's own copy of what it prints, so that it outlives the account. */
export interface InvoiceContent {
  language: Language;
  seller: Settings['seller'];
  buyerName: string;
  facilityNames: Localized;
  activityNames: Localized;
  planNames: Localized;
  promotion: Quote['promotion'];
  lines: InvoiceLine[];
  vatPercent: number;
  processorRef: string | null;
  /** The invoice that a receipt or a credit note is about. */
  invoiceNumber?: string;
}
