import type {NewOrder, OrderStatus, Processor} from '../contracts/orders';
import {Refusal} from '../failures/refusal';
import {periodFrom, type CalendarDate, type Period} from './calendar';
import {toCentimes} from './money';
import {dayEnd, HOUR, MINUTE, type Instant, type Zone} from './time';

const MOST_UNPAID_ORDERS = 3;
const LEAST_CARD_TOTAL = 1;

/** Who takes the money. */
export type Collector = Processor | 'counter';

const TIME_TO_PAY: Record<Collector, number> = {
  cmi: 30 * MINUTE,
  fatourati: 72 * HOUR,
  counter: 72 * HOUR,
};

export function collectorOf(order: {
  method: NewOrder['method'];
  processor?: Processor | null;
}): Collector {
  return order.method === 'card' ? (order.processor ?? 'cmi') : 'counter';
}

/** The ways to pay a total, given the processors that have settings. */
export function collectorsFor(
  total: number,
  processors: readonly Processor[],
): Collector[] {
  return total < LEAST_CARD_TOTAL ? ['counter'] : [...processors, 'counter'];
}

/** Refuses an order that the buyer did not agree to, or could not pay. */
export function checkOrderable(
  order: Pick<NewOrder, 'method' | 'processor' | 'expectedTotal'>,
  facts: {
    total: number;
    unpaidOrders: number;
    processors: readonly Processor[];
  },
): void {
  const {total, unpaidOrders, processors} = facts;
  checkAgreedTotal(total, order.expectedTotal);
  if (total === 0) {
    return;
  }
  if (!collectorsFor(total, processors).includes(collectorOf(order))) {
    throw new Refusal('method_unavailable');
  }
  if (unpaidOrders >= MOST_UNPAID_ORDERS) {
    throw new Refusal('too_many_unpaid_orders');
  }
}

export function checkAgreedTotal(total: number, expectedTotal: number): void {
  if (toCentimes(total) !== toCentimes(expectedTotal)) {
    throw new Refusal('price_changed', {total});
  }
}

/** The first instant at which the order can no longer be paid. */
export function paymentDeadline(
  collector: Collector,
  periods: readonly Period[],
  now: Instant,
  zone: Zone,
): Instant {
  // A period that is wholly over is never collected.
  const ends = periods.map(({endDate}) => dayEnd(endDate, zone));
  return Math.min(now + TIME_TO_PAY[collector], ...ends);
}

export function isUnpaid(status: OrderStatus): boolean {
  return status === 'created' || status === 'pending';
}

/** The status with the deadline applied, whether or not a job has stored it. */
export function orderStatusAt(
  stored: OrderStatus,
  deadline: Instant,
  now: Instant,
): OrderStatus {
  return isUnpaid(stored) && now >= deadline ? 'expired' : stored;
}

/** A new subscription starts on the day it is paid; a renewal keeps its dates. */
export function periodOnPayment(
  line: Period & {renewedFromId: string | null},
  durationMonths: number,
  today: CalendarDate,
): Period {
  return periodFrom(
    line.renewedFromId ? line.startDate : today,
    durationMonths,
  );
}
