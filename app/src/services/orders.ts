import {parsed} from '@douz/domain/client/answers';
import {
  orderSchema,
  quoteSchema,
  type Basket,
} from '@douz/domain/contracts/orders';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';

export const orderService = (http: AxiosInstance) => ({
  quote: (basket: Basket) =>
    parsed(quoteSchema, http.post(paths.orders.quote, basket)),
  listOpen: () => parsed(orderSchema.array(), http.get(paths.orders.all)),
  read: (id: string) => parsed(orderSchema, http.get(paths.orders.one(id))),
  cancel: (id: string) =>
    parsed(orderSchema, http.post(paths.orders.cancel(id), {})),
});
