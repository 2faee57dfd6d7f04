import type {Tender} from '@douz/domain/contracts/invoices';
import type {
  OrderFailureReason,
  Processor,
} from '@douz/domain/contracts/orders';
import {found} from '@douz/domain/failures/refusal';
import {
  isUnpaid,
  orderStatusAt,
  periodOnPayment,
} from '@douz/domain/rules/orders';
import {statusOn} from '@douz/domain/rules/subscriptions';
import {toIso} from '@douz/domain/rules/time';
import type {OrderRow} from './records';
import {purchasedView} from './views';
import {byId, newId, type World} from './world';

export const PROCESSORS: Processor[] = ['cmi'];

const SERIES = {invoice: 'F', receipt: 'R'};

/** What the payer does on the hosted page. */
export const pageEvents = [
  'opened',
  'approved',
  'declined',
  'cancelled',
] as const;
export type PageEvent = (typeof pageEvents)[number];

function subscriptionsOf({records}: World, order: OrderRow) {
  return records.subscriptions.filter(({orderId}) => orderId === order.id);
}

function issue(
  world: World,
  order: OrderRow,
  kind: keyof typeof SERIES,
  tender: Tender,
): string {
  const {invoices} = world.records;
  const id = newId();
  const series = `${SERIES[kind]}-${world.today.slice(0, 4)}-`;
  const issued = invoices.filter(({number}) => number.startsWith(series));
  invoices.push({
    id,
    accountId: order.accountId,
    orderId: order.id,
    number: series + String(issued.length + 1).padStart(6, '0'),
    kind,
    amount: order.total,
    tender,
    facilityNames: purchasedView(world, order.planId).facility.names,
    issuedAt: toIso(world.now),
  });
  return id;
}

export function settle(world: World, order: OrderRow, tender: Tender): void {
  const {durationMonths} = byId(world.network.plans, order.planId);
  for (const row of subscriptionsOf(world, order)) {
    Object.assign(row, periodOnPayment(row, durationMonths, world.today));
    row.status = 'active';
  }
  issue(world, order, 'invoice', tender);
  order.receiptId = issue(world, order, 'receipt', tender);
  order.status = 'paid';
}

/** Ends an unpaid order: it failed for a reason, or else it expired. */
export function abandon(
  world: World,
  order: OrderRow,
  reason: OrderFailureReason | null,
): void {
  if (isUnpaid(order.status)) {
    order.status = reason ? 'failed' : 'expired';
    order.failureReason = reason;
    for (const row of subscriptionsOf(world, order)) {
      row.status = 'cancelled';
    }
  }
}

/** Stores what the passing of time has done, so that routes can trust a status. */
export function applyDeadlines(world: World): void {
  for (const order of world.records.orders) {
    const deadline = Date.parse(order.expiresAt);
    if (orderStatusAt(order.status, deadline, world.now) === 'expired') {
      abandon(world, order, null);
    }
  }
  for (const row of world.records.subscriptions) {
    row.status = statusOn(row, world.today);
  }
}

export function followPage(
  world: World,
  orderId: string,
  event: PageEvent,
): void {
  const order = byId(world.records.orders, orderId);
  if (!isUnpaid(order.status)) {
    return;
  }
  if (event === 'opened') {
    order.status = 'pending';
  } else if (event === 'approved') {
    order.processorRef = newId();
    settle(world, order, 'cmi');
  } else {
    abandon(world, order, event);
  }
}

export function takeCash(world: World, facilityId: string, code: string): void {
  const order = world.records.orders.find(
    ({paymentCode, planId, status}) =>
      paymentCode === code &&
      isUnpaid(status) &&
      byId(world.network.plans, planId).facilityId === facilityId,
  );
  settle(world, found(order), 'cash');
}
