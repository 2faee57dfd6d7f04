import type {Basket, NewOrder, Order} from '@douz/domain/contracts/orders';
import {isUnpaid, orderStatusAt} from '@douz/domain/rules/orders';
import type {Instant} from '@douz/domain/rules/time';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {isUnanswered} from '../../services/http/ApiError';
import {keys} from '../query/keys';
import {putInList, refresh} from '../query/refresh';
import {useNow} from './clock';
import {useServices} from './services';

function orderAt(order: Order, now: Instant): Order {
  const deadline = Date.parse(order.expiresAt);
  return {...order, status: orderStatusAt(order.status, deadline, now)};
}

/** An order that is made or settled changes seats, subscriptions, cards and invoices. */
function noteChange(client: QueryClient, order: Order): void {
  putInList(client, keys.orders, order);
  refresh(client, keys.orders, keys.subscriptions, keys.offers);
  if (order.status === 'paid') {
    refresh(client, keys.passes, keys.invoices);
  }
}

/** A refusal shows that the app's idea of seats or orders is out of date. */
function noteRefusal(client: QueryClient, error: unknown): void {
  if (!isUnanswered(error)) {
    refresh(client, keys.orders, keys.subscriptions, keys.offers, keys.network);
  }
}

/** Orders that wait for payment, or for a refund. */
export function useOpenOrders() {
  const {orders} = useServices();
  const now = useNow();
  return useQuery({
    queryKey: keys.orders,
    queryFn: orders.listOpen,
    select: useCallback(
      (list: Order[]) =>
        list
          .map(order => orderAt(order, now))
          .filter(order => isUnpaid(order.status) || order.refundDue),
      [now],
    ),
  });
}

export function useOrder(id: string) {
  const {orders} = useServices();
  const client = useQueryClient();
  const queryKey = keys.order(id);
  return useQuery({
    queryKey,
    async queryFn() {
      const order = await orders.read(id);
      if (order.status !== client.getQueryData<Order>(queryKey)?.status) {
        noteChange(client, order);
      }
      return order;
    },
    initialData: () =>
      client.getQueryData<Order[]>(keys.orders)?.find(order => order.id === id),
    staleTime: 0,
  });
}

export function useQuote(basket: Basket) {
  const {orders} = useServices();
  const client = useQueryClient();
  return useQuery({
    queryKey: keys.quote(basket),
    queryFn: () =>
      orders.quote(basket).catch((error: unknown) => {
        noteRefusal(client, error);
        throw error;
      }),
    placeholderData: keepPreviousData,
  });
}

export function useTrialQuote() {
  return useMutation({mutationFn: useServices().orders.quote});
}

function useOrderMutation<Input>(send: (input: Input) => Promise<Order>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess(order) {
      client.setQueryData(keys.order(order.id), order);
      noteChange(client, order);
    },
    onError: error => noteRefusal(client, error),
  });
}

export function useCreateOrder() {
  const {payments} = useServices();
  return useOrderMutation((attempt: {order: NewOrder; key: string}) =>
    payments.createOrder(attempt.order, attempt.key),
  );
}

export function useCancelOrder() {
  return useOrderMutation(useServices().orders.cancel);
}
