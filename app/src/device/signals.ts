/** A value that the device changes. Fits `useSyncExternalStore` unbound. */
export interface Signal<Value> {
  current: () => Value;
  subscribe: (listener: (value: Value) => void) => () => void;
}

/** `inactive` is iOS under a system prompt or in the app switcher. */
export type ForegroundState = 'active' | 'inactive' | 'background';

export interface DeviceClock {
  /** Milliseconds since 1970, as the phone's owner has set them. */
  wallTime(): number;
  /**
   * Milliseconds from an arbitrary start. Setting the clock does not move it,
   * but it means nothing after a restart and may pause while the phone sleeps.
   */
  monotonicTime(): number;
}
