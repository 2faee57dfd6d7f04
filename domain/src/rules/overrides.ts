import type {DenialReason} from '../contracts/access';

/** A guard may waive the hour, but never the payment, the dates or a closure. */
export function canOverride(reason?: DenialReason | null): boolean {
  return reason === 'already_entered' || reason === 'outside_slot';
}
