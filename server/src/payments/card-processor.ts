import type {FatouratiBill} from '@douz/domain/contracts/orders';
import type {AccountRow} from '../accounts/lock-account';
import type {OrderRow} from '../orders/orders.tables';
import type {Page} from './pages/page';

export interface Payable {
  order: OrderRow;
  payer: AccountRow;
}

export interface CardProcessor {
  /** For a processor that must hear of an order before it can be paid. */
  register?(payable: Payable): Promise<FatouratiBill>;
  /** What the order's `hostedPageUrl` shows; undefined if it is too late to start. */
  page(payable: Payable, pageKey: string): Promise<Page | undefined>;
}
