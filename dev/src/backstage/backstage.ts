import type {ScanVerdict} from '@douz/domain/contracts/access';
import type {Channel} from '@douz/domain/contracts/network';
import type {Instant} from '@douz/domain/rules/time';
import type {AxiosInstance} from 'axios';

export interface Delivery {
  channel: Channel;
  to: string;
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

/** Goes through a hosted payment page as the payer would. */
export type CardPayer = (hostedPageUrl: string) => Promise<void>;
