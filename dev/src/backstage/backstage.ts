import type {ScanVerdict} from '@douz/domain/contracts/access';
import type {Channel} from '@douz/domain/contracts/network';
import type {Order} from '@douz/domain/contracts/orders';
import type {Instant} from '@douz/domain/rules/time';
import type {AxiosInstance} from 'axios';

export interface Delivery {
  channel: Channel;
  to: string;
  subject?: string;
  text: string;
}

/**
 * The world around the app: time, the post, the cashier and the gates. The
 * panel, the seed and the contract suite drive either backend through it.
 */
export interface Backstage {
  /** Reaches the member routes, signed in as nobody. */
  http: AxiosInstance;
  setClock(now: Instant): Promise<void>;
  /** Oldest first. */
  inbox(): Promise<Delivery[]>;
  takeCash(facilityId: string, paymentCode: string): Promise<void>;
  scan(facilityId: string, token: string): Promise<ScanVerdict>;
}

/** Has the card processor approve an order. */
export type CardPayer = (order: Pick<Order, 'id' | 'total'>) => Promise<void>;
