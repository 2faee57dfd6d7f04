import {
  basketSchema,
  idempotencyKeySchema,
  newOrderSchema,
  quoteSchema,
} from '@douz/domain/contracts/orders';
import {parseInput} from '@douz/domain/failures/fields';
import {Refusal} from '@douz/domain/failures/refusal';
import {isUnpaid} from '@douz/domain/rules/orders';
import {abandon} from '../payments';
import {forMember, type MemberCall, type RouteTable} from '../route';
import {placeOrder, priceBasket} from '../sales';
import {orderView} from '../views';
import {byId, ownedBy} from '../world';

const ordersOf = (call: MemberCall) =>
  ownedBy(call.account, call.records.orders);

export const orderRoutes: RouteTable = {
  'POST /orders/quote': forMember(call =>
    quoteSchema.parse(priceBasket(call, parseInput(basketSchema, call.body))),
  ),

  'POST /orders': forMember(call => {
    const wanted = parseInput(newOrderSchema, call.body);
    const key = parseInput(
      idempotencyKeySchema,
      call.headers.get('idempotency-key'),
    );
    const repeated = ordersOf(call).find(order => order.idempotencyKey === key);
    if (repeated && repeated.request !== JSON.stringify(wanted)) {
      throw new Refusal('idempotency_key_reused');
    }
    return orderView(call, repeated ?? placeOrder(call, wanted, key));
  }),

  'GET /orders': forMember(call =>
    ordersOf(call)
      .filter(({status}) => isUnpaid(status))
      .map(order => orderView(call, order))
      .reverse(),
  ),

  'GET /orders/:id': forMember(call =>
    orderView(call, byId(ordersOf(call), call.id)),
  ),

  'POST /orders/:id/cancel': forMember(call => {
    const order = byId(ordersOf(call), call.id);
    if (order.status === 'paid') {
      throw new Refusal('order_already_paid');
    }
    abandon(call, order, 'cancelled');
    return orderView(call, order);
  }),
};
