import {SECOND, type Instant} from './time';

export const MOST_PASSES = 10;
export const PASS_LIFETIME = 60 * SECOND;
/** How often a card on screen fetches new tokens. */
export const PASS_REFRESH = 30 * SECOND;

const GATE_EARLY_TOLERANCE = 15 * SECOND;
// Leaves time to lift the phone to the reader.
const SWITCH_EARLY = 5 * SECOND;

export interface PassWindow {
  start: Instant;
  end: Instant;
}

/** Consecutive windows from the present second, so that ten last ten minutes. */
export function passWindows(now: Instant, count: number): PassWindow[] {
  const first = Math.floor(now / SECOND) * SECOND;
  return Array.from({length: count}, (_, index) => ({
    start: first + index * PASS_LIFETIME,
    end: first + (index + 1) * PASS_LIFETIME,
  }));
}

/** Of one subscription's passes, in order, the one to show; none once they run out. */
export function passToShow<Pass extends {expiresAt: string}>(
  passes: readonly Pass[],
  now: Instant,
): Pass | undefined {
  const live = passes.filter(pass => Date.parse(pass.expiresAt) > now);
  return (
    live.find(pass => Date.parse(pass.expiresAt) - now > SWITCH_EARLY) ??
    live[0]
  );
}

/** Why a gate refuses a token with this expiry now, if it does. */
export function windowDenial(
  expiresAt: Instant,
  now: Instant,
): 'token_expired' | 'token_not_yet_valid' | undefined {
  if (now >= expiresAt) {
    return 'token_expired';
  }
  return now < expiresAt - PASS_LIFETIME - GATE_EARLY_TOLERANCE
    ? 'token_not_yet_valid'
    : undefined;
}
