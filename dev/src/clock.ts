import type {Instant} from '@douz/domain/rules/time';

/** A clock that can be moved, and then keeps running. */
export class SettableClock {
  private offset = 0;
  private frozenAt: Instant | undefined;

  now(): Instant {
    return this.frozenAt ?? Date.now() + this.offset;
  }

  set(instant: Instant): void {
    this.frozenAt = undefined;
    this.offset = instant - Date.now();
  }

  /** Stops it, for tests of what happens at an exact second. */
  freeze(instant: Instant): void {
    this.frozenAt = instant;
  }

  advance(milliseconds: number): void {
    if (this.frozenAt === undefined) {
      this.offset += milliseconds;
    } else {
      this.frozenAt += milliseconds;
    }
  }
}
