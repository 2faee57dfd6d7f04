import {
  ApiError,
  hasCode,
  isUnanswered,
  type ErrorCode,
} from '../services/http/ApiError';
import {stepsOf, type Draft, type Step} from './draft';

/** The step at which the buyer can put a refusal right. */
const REMEDIES: Partial<Record<ErrorCode, Step>> = {
  plan_unavailable: 'plan',
  slots_full: 'slots',
  unknown_slot: 'slots',
  wrong_slot_count: 'slots',
  already_subscribed: 'people',
  no_rate: 'people',
  not_found: 'people',
  slots_overlap: 'people',
  already_renewed: 'summary',
  period_over: 'summary',
  renewal_closed: 'summary',
  price_changed: 'summary',
  promo_code_invalid: 'summary',
};

export function hasRemedy(error: unknown): boolean {
  return error instanceof ApiError && error.code in REMEDIES;
}

/** The draft after a quote or an order has failed. */
export function afterFailure(draft: Draft, cause: unknown): Draft {
  const error =
    cause instanceof ApiError ? cause : new ApiError('server_error');
  const mayBeOrdered = isUnanswered(error) || error.code === 'server_error';
  const next: Draft = {
    ...draft,
    setback: error.code,
    attempt: mayBeOrdered ? draft.attempt : undefined,
  };
  if (hasCode(error, 'slots_full')) {
    next.fullSlotIds = error.details.fullSlotIds ?? [];
    // A late renewal has lost its seats, and other slots make it a new registration.
    next.renewSubscriptionIds = undefined;
  }
  if (hasCode(error, 'promo_code_invalid')) {
    next.promoCode = undefined;
  }
  const remedy = REMEDIES[error.code] ?? draft.step;
  return {...next, step: stepsOf(next).includes(remedy) ? remedy : 'summary'};
}
