import type {Visit} from '@douz/domain/contracts/access';
import type {Account} from '@douz/domain/contracts/account';
import type {NewAccount} from '@douz/domain/contracts/auth';
import type {Beneficiary} from '@douz/domain/contracts/beneficiaries';
import type {Invoice} from '@douz/domain/contracts/invoices';
import type {Order} from '@douz/domain/contracts/orders';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import type {CalendarDate} from '@douz/domain/rules/calendar';
import type {Mismatches} from '@douz/domain/rules/linking';
import type {Identity, PaidRate} from '@douz/domain/rules/people';
import type {Instant} from '@douz/domain/rules/time';
import type {Delivery} from '../backstage/backstage';

export type AccountRow = Account & {password: string};

export type Purpose =
  | {kind: 'sign-up'; details: NewAccount}
  | {kind: 'sign-in' | 'contact'; accountId: string}
  /** No code is sent, but the answer looks like any other. */
  | {kind: 'none'};

export interface ChallengeRow {
  id: string;
  contact: string;
  purpose: Purpose;
  code: string;
  expiresAt: Instant;
  triesLeft: number;
}

export type PersonRow = Omit<Beneficiary, 'photoUrl'> & {
  photo: {id: string; base64: string} | null;
};

export type SubscriptionRow = Pick<
  Subscription,
  | 'id'
  | 'reference'
  | 'accountId'
  | 'beneficiaryId'
  | 'planId'
  | 'slotIds'
  | 'status'
  | 'startDate'
  | 'endDate'
  | 'price'
  | 'orderId'
  | 'renewedFromId'
> &
  PaidRate & {
    /** What the counter recorded, for a registration made on site. */
    onSite: Identity | null;
  };

export type OrderRow = Omit<
  Order,
  'plan' | 'activity' | 'facility' | 'hostedPageUrl'
> & {idempotencyKey: string; request: string};

export type InvoiceRow = Omit<Invoice, 'pdfUrl'> & {accountId: string | null};

/** All that the in-memory API remembers, as JSON so that a browser can keep it. */
export interface Records {
  /** The day that the sample network's dates are set around. */
  openedOn: CalendarDate;
  /** How far the clock is ahead of the real one. */
  clockLead: number;
  accounts: AccountRow[];
  sessions: {token: string; accountId: string; expiresAt: Instant}[];
  challenges: ChallengeRow[];
  people: PersonRow[];
  subscriptions: SubscriptionRow[];
  orders: OrderRow[];
  invoices: InvoiceRow[];
  visits: Visit[];
  /** By account id and by reference. */
  mismatches: Record<string, Mismatches>;
  inbox: Delivery[];
}
