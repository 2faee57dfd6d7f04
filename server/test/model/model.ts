import {periodFrom, plusDays} from '@douz/domain/rules/calendar';
import {HOUR, MINUTE} from '@douz/domain/rules/time';

export const CAPACITY = 3;

/** What the rules say of one monthly class, held in plain lists and written apart from the server. */
export class Model {
  orders = [];
  subscriptions = [];

  constructor(public now) {}

  get today() {
    return new Date(this.now).toISOString().slice(0, 10);
  }

  isPayable(order) {
    return order.status === 'pending' && this.now < order.deadline;
  }

  statusOf({order, isErased, endDate}) {
    if (!isErased && order.status === 'paid') {
      return this.today > endDate ? 'expired' : 'active';
    }
    return this.isPayable(order) ? 'pending_payment' : 'cancelled';
  }

  get current() {
    return this.subscriptions.filter(each =>
      ['active', 'pending_payment'].includes(this.statusOf(each)),
    );
  }

  get seated() {
    return new Set(this.current.map(each => each.personId));
  }

  unpaidOf(member) {
    return this.orders.filter(
      order => order.member === member && this.isPayable(order),
    );
  }

  periodAfter(previous?) {
    return periodFrom(previous ? plusDays(previous.endDate, 1) : this.today, 1);
  }

  renewalRefusal(previous) {
    const {today} = this;
    if (
      this.subscriptions.some(
        each =>
          each.previous === previous && this.statusOf(each) !== 'cancelled',
      )
    ) {
      return 'already_renewed';
    }
    if (
      previous.order.status !== 'paid' ||
      today < plusDays(previous.endDate, -15) ||
      today > plusDays(previous.endDate, 30)
    ) {
      return 'renewal_closed';
    }
    return this.periodAfter(previous).endDate < today
      ? 'period_over'
      : undefined;
  }

  /** The code that an order gets, or undefined if it is taken. */
  orderRefusal(member, personIds, previous?) {
    const refusal = previous && this.renewalRefusal(previous);
    if (refusal) {
      return refusal;
    }
    const {startDate, endDate} = this.periodAfter(previous);
    if (
      this.current.some(
        each =>
          personIds.includes(each.personId) &&
          each.startDate <= endDate &&
          startDate <= each.endDate,
      )
    ) {
      return 'already_subscribed';
    }
    if (new Set([...this.seated, ...personIds]).size > CAPACITY) {
      return 'slots_full';
    }
    return this.unpaidOf(member).length >= 3
      ? 'too_many_unpaid_orders'
      : undefined;
  }

  add(member, answer, personIds, previous?) {
    const deadline =
      this.now + (answer.method === 'card' ? 30 * MINUTE : 72 * HOUR);
    const order = {...answer, member, deadline, status: 'pending'};
    this.orders.push(order);
    personIds.forEach((personId, line) => {
      this.subscriptions.push({
        id: answer.subscriptionIds[line],
        order,
        member,
        personId,
        previous,
        ...this.periodAfter(previous),
      });
    });
    return order;
  }

  pay(order) {
    order.status = 'paid';
    for (const each of this.subscriptions.filter(
      line => line.order === order,
    )) {
      Object.assign(each, this.periodAfter(each.previous));
    }
  }

  erase(member) {
    for (const each of this.subscriptions.filter(
      line => line.member === member,
    )) {
      each.member = undefined;
      each.isErased = !each.order.reference;
    }
  }
}
