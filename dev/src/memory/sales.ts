import type {Basket, NewOrder} from '@douz/domain/contracts/orders';
import {checkOut, type Applicant} from '@douz/domain/rules/checkout';
import {
  checkOrderable,
  collectorOf,
  isUnpaid,
  paymentDeadline,
} from '@douz/domain/rules/orders';
import {sharedPlanId} from '@douz/domain/rules/renewal';
import {toIso} from '@douz/domain/rules/time';
import {drawPaymentCode, drawReference} from '@douz/domain/text/codes';
import {PROCESSORS, settle} from './payments';
import type {OrderRow, SubscriptionRow} from './records';
import type {MemberCall} from './route';
import {currentSubscriptions, planView, subscriptionView} from './views';
import {byId, newId, ownedBy, randomInt, ZONE} from './world';

function applicant(
  call: MemberCall,
  beneficiaryId: string,
  slotIds: string[] = [],
): Applicant {
  return {
    ...byId(ownedBy(call.account, call.records.people), beneficiaryId),
    slotIds,
    holdings: currentSubscriptions(call)
      .filter(row => row.beneficiaryId === beneficiaryId)
      .map(row => subscriptionView(call, row)),
  };
}

export function priceBasket(call: MemberCall, basket: Basket) {
  const {account, records, network, today} = call;
  const {beneficiaryIds = [], renewSubscriptionIds = []} = basket;
  const renewed = renewSubscriptionIds.map(id =>
    subscriptionView(call, byId(ownedBy(account, records.subscriptions), id)),
  );
  const plan = planView(call, basket.planId ?? sharedPlanId(renewed));
  const applicants = [
    ...beneficiaryIds.map(id => applicant(call, id, basket.slotIds)),
    ...renewed.map(renews => ({
      ...applicant(call, renews.beneficiaryId, renews.slotIds),
      renews,
    })),
  ];
  const {promotions} = network;
  const sale = checkOut({plan, applicants, promotions, wish: basket, today});
  return {...sale, planId: plan.id};
}

export function placeOrder(
  call: MemberCall,
  wanted: NewOrder,
  idempotencyKey: string,
): OrderRow {
  const {account, records, now} = call;
  const sale = priceBasket(call, wanted);
  const earlier = ownedBy(account, records.orders);
  checkOrderable(wanted, {
    total: sale.total,
    unpaidOrders: earlier.filter(({status}) => isUnpaid(status)).length,
    processors: PROCESSORS,
  });

  const orderId = newId();
  const subscriptions = sale.lines.map(
    ({fullName, age, listPrice, ...line}): SubscriptionRow => ({
      ...line,
      id: newId(),
      reference: drawReference(randomInt),
      accountId: account.id,
      planId: sale.planId,
      status: 'pending_payment',
      pricedOn: line.startDate,
      orderId,
      onSite: null,
    }),
  );
  const collector = collectorOf(wanted);
  const atCounter = collector === 'counter';
  const hasCode = atCounter && sale.total > 0;
  const expiresAt = toIso(paymentDeadline(collector, sale.lines, now, ZONE));
  const order: OrderRow = {
    ...sale,
    id: orderId,
    accountId: account.id,
    subscriptionIds: subscriptions.map(({id}) => id),
    promotionId: sale.promotion?.id ?? null,
    method: wanted.method,
    processor: atCounter ? null : collector,
    status: atCounter ? 'pending' : 'created',
    failureReason: null,
    paymentCode: hasCode ? drawPaymentCode(randomInt) : null,
    codeExpiresAt: hasCode ? expiresAt : null,
    processorRef: null,
    fatourati: null,
    refundDue: false,
    receiptId: null,
    createdAt: toIso(now),
    expiresAt,
    idempotencyKey,
    request: JSON.stringify(wanted),
  };
  records.subscriptions.push(...subscriptions);
  records.orders.push(order);
  if (sale.total === 0) {
    settle(call, order, 'free');
  }
  return order;
}
