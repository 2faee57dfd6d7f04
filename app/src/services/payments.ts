import {parsed} from '@douz/domain/client/answers';
import {
  orderSchema,
  type NewOrder,
  type Order,
  type OrderStatus,
} from '@douz/domain/contracts/orders';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';
import {orderService} from './orders';

export interface PaymentGateway {
  /** The same key gives the same order, so a retry never orders twice. */
  createOrder(order: NewOrder, idempotencyKey: string): Promise<Order>;
  /** Where the card is entered; null when the order has no page to pay on. */
  hostedPageUrl(orderId: string): Promise<string | null>;
  getStatus(orderId: string): Promise<OrderStatus>;
}

export function createHttpPaymentGateway(http: AxiosInstance): PaymentGateway {
  const {read} = orderService(http);
  return {
    createOrder: (order, idempotencyKey) =>
      parsed(
        orderSchema,
        http.post(paths.orders.all, order, {
          headers: {'Idempotency-Key': idempotencyKey},
        }),
      ),
    hostedPageUrl: async orderId => (await read(orderId)).hostedPageUrl,
    getStatus: async orderId => (await read(orderId)).status,
  };
}
