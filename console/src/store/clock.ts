import type {Instant} from '@douz/domain/rules/time';

/** Milliseconds that the server's clock is ahead of this computer's. */
let lead = 0;

export function serverNow(): Instant {
  return Date.now() + lead;
}

export function noteServerTime(serverTime: Instant): void {
  lead = serverTime - Date.now();
}
