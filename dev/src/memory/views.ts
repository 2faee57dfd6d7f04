// Records as the contracts show them.
import {
  purchasedSchema,
  type Facility,
  type Plan,
  type Purchased,
} from '@douz/domain/contracts/catalogue';
import type {Beneficiary} from '@douz/domain/contracts/beneficiaries';
import type {Invoice} from '@douz/domain/contracts/invoices';
import {orderSchema, type Order} from '@douz/domain/contracts/orders';
import {
  subscriptionSchema,
  type Subscription,
} from '@douz/domain/contracts/subscriptions';
import {monthOf, periodCovers} from '@douz/domain/rules/calendar';
import {isCurrent, standingAt} from '@douz/domain/rules/subscriptions';
import {dateAt} from '@douz/domain/rules/time';
import {LOCAL_PAYMENT_PATH} from '../paths';
import type {InvoiceRow, OrderRow, PersonRow, SubscriptionRow} from './records';
import {byId, ZONE, type World} from './world';

export function currentSubscriptions({records}: World): SubscriptionRow[] {
  return records.subscriptions.filter(({status}) => isCurrent(status));
}

export function facilityView({today}: World, facility: Facility): Facility {
  const closures = facility.closures.filter(({endDate}) => endDate >= today);
  return {...facility, closures};
}

export function planView(world: World, planId: string | undefined): Plan {
  const plan = byId(world.network.plans, planId);
  const current = currentSubscriptions(world);
  const slots = plan.slots.map(slot => {
    const seated = current.filter(({slotIds}) => slotIds.includes(slot.id));
    const people = new Set(seated.map(row => row.beneficiaryId));
    return {...slot, planId: plan.id, booked: people.size};
  });
  return {...plan, slots};
}

export function purchasedView(world: World, planId: string): Purchased {
  const {plans, activities, facilities} = world.network;
  const plan = byId(plans, planId);
  return purchasedSchema.parse({
    planId,
    plan,
    activity: byId(activities, plan.activityId),
    facility: facilityView(world, byId(facilities, plan.facilityId)),
  });
}

export function personView(world: World, row: PersonRow): Beneficiary {
  const {photo, ...person} = row;
  const address = `${world.baseURL}/beneficiaries/${person.id}/photo`;
  return {...person, photoUrl: photo && `${address}?v=${photo.id}`};
}

export function orderView(world: World, row: OrderRow): Order {
  return orderSchema.parse({
    ...row,
    ...purchasedView(world, row.planId),
    hostedPageUrl:
      row.method === 'card'
        ? `${world.baseURL}${LOCAL_PAYMENT_PATH}?order=${row.id}&total=${row.total}`
        : null,
  });
}

export function invoiceView(world: World, row: InvoiceRow): Invoice {
  const {accountId, ...invoice} = row;
  return {...invoice, pdfUrl: `${world.baseURL}/invoices/${row.id}/pdf`};
}

function chainStart(world: World, row: SubscriptionRow): string {
  return row.renewedFromId
    ? chainStart(world, byId(world.records.subscriptions, row.renewedFromId))
    : row.id;
}

/** The visits of the whole renewal chain, newest first. */
export function visitsOf(world: World, row: SubscriptionRow) {
  const start = chainStart(world, row);
  const chain = world.records.subscriptions
    .filter(other => chainStart(world, other) === start)
    .map(({id}) => id);
  return world.records.visits
    .filter(visit => chain.includes(visit.subscriptionId))
    .reverse();
}

export function subscriptionView(
  world: World,
  row: SubscriptionRow,
): Subscription {
  const {records, network, now, today} = world;
  const purchased = purchasedView(world, row.planId);
  const slots = byId(network.plans, row.planId).slots.filter(slot =>
    row.slotIds.includes(slot.id),
  );
  const successor = records.subscriptions.find(
    next => next.renewedFromId === row.id && next.status !== 'cancelled',
  );
  const sessions = visitsOf(world, row).filter(
    ({at, result}) =>
      result === 'granted' &&
      periodCovers(monthOf(today), dateAt(Date.parse(at), ZONE)),
  );
  const subscription = {...row, ...purchased, slots};
  return subscriptionSchema.parse({
    ...subscription,
    ...standingAt(subscription, now, ZONE),
    beneficiaryName: byId(records.people, row.beneficiaryId).fullName,
    source: row.onSite ? 'counter_linked' : 'app',
    successorId: successor?.id ?? null,
    sessionsThisMonth: sessions.length,
  });
}
