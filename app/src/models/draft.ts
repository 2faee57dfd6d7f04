import type {Plan} from '@douz/domain/contracts/catalogue';
import type {Basket, NewOrder, Order} from '@douz/domain/contracts/orders';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import type {Collector} from '@douz/domain/rules/orders';
import type {ErrorCode} from '../services/http/ApiError';

const STEPS = ['plan', 'slots', 'people', 'summary', 'method'] as const;
export type Step = (typeof STEPS)[number];

/** A registration or a renewal that is not yet an order. */
export interface Draft {
  step: Step;
  facilityId: string;
  activityId?: string;
  planId?: string;
  slotIds: string[];
  beneficiaryIds: string[];
  renewSubscriptionIds?: string[];
  promotionId?: string;
  promoCode?: string;
  termsAccepted: boolean;
  /** The total that Summary showed when the buyer went on. */
  agreedTotal: number;
  collector?: Collector;
  /** The order last sent, for as long as its outcome is unknown. */
  attempt?: {order: NewOrder; key: string};
  /** Why the last request left the buyer at this step. */
  setback?: ErrorCode;
  /** Slots that the server found too full for this party. */
  fullSlotIds: string[];
}

export type Choices = Pick<Draft, 'facilityId'> &
  Partial<
    Pick<
      Draft,
      'activityId' | 'planId' | 'slotIds' | 'beneficiaryIds' | 'promotionId'
    >
  >;

/** With the plan and the people already chosen, it opens at Summary. */
export function newDraft({
  slotIds = [],
  beneficiaryIds = [],
  ...choices
}: Choices): Draft {
  return {
    ...choices,
    step: choices.planId && beneficiaryIds.length > 0 ? 'summary' : 'plan',
    slotIds,
    beneficiaryIds,
    termsAccepted: false,
    agreedTotal: 0,
    fullSlotIds: [],
  };
}

export function renewalDraft(
  first: Subscription,
  others: readonly Subscription[],
): Draft {
  const renewed = [first, ...others];
  return {
    ...newDraft({
      facilityId: first.facility.id,
      planId: first.planId,
      slotIds: first.slotIds,
      beneficiaryIds: renewed.map(each => each.beneficiaryId),
    }),
    renewSubscriptionIds: renewed.map(each => each.id),
  };
}

/** The choices of an order that came to nothing, ready to be ordered again. */
export function draftOfOrder(order: Order, promoCode?: string): Draft {
  const renewed = order.lines.flatMap(line => line.renewedFromId ?? []);
  return {
    ...newDraft({
      facilityId: order.facility.id,
      planId: order.planId,
      slotIds: order.lines[0]?.slotIds,
      beneficiaryIds: order.lines.map(line => line.beneficiaryId),
      promotionId: order.promotionId ?? undefined,
    }),
    step: 'method',
    renewSubscriptionIds: renewed.length > 0 ? renewed : undefined,
    promoCode,
    termsAccepted: true,
    agreedTotal: order.total,
  };
}

export function stepsOf(
  draft: Draft,
  plan?: Pick<Plan, 'slotsPerWeek'>,
): readonly Step[] {
  return draft.renewSubscriptionIds
    ? ['summary', 'method']
    : STEPS.filter(step => step !== 'slots' || plan?.slotsPerWeek !== 0);
}

export function basketOf(draft: Draft): Basket {
  const {planId, slotIds, beneficiaryIds, renewSubscriptionIds} = draft;
  return {
    ...(renewSubscriptionIds
      ? {renewSubscriptionIds}
      : {planId, slotIds, beneficiaryIds}),
    promotionId: draft.promotionId,
    promoCode: draft.promoCode,
  };
}

/** Sending the same order again keeps its key, so that it is made only once. */
export function attemptFor(
  draft: Draft,
  collector: Collector,
  freshKey: string,
): NonNullable<Draft['attempt']> {
  const order: NewOrder = {
    ...basketOf(draft),
    ...(collector === 'counter'
      ? {method: 'counter'}
      : {method: 'card', processor: collector}),
    expectedTotal: draft.agreedTotal,
  };
  const {attempt} = draft;
  return attempt && JSON.stringify(attempt.order) === JSON.stringify(order)
    ? attempt
    : {order, key: freshKey};
}
