import type {CalendarDate} from '@douz/domain/rules/calendar';
import {dateAt, MINUTE, type Instant, type Zone} from '@douz/domain/rules/time';
import {focusManager} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';
import {serverNow, useClock} from '../../store/clock';

function watchClock(step: number, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, step - (serverNow() % step));
    onTick();
  };
  // Timers stand still while the phone sleeps, hence the tick on coming back.
  const stops = [useClock.subscribe(tick), focusManager.subscribe(tick)];
  tick();
  return () => {
    clearTimeout(timer);
    stops.forEach(stop => stop());
  };
}

function useClockReading<Reading>(step: number, read: () => Reading): Reading {
  const watch = useCallback(
    (onTick: () => void) => watchClock(step, onTick),
    [step],
  );
  return useSyncExternalStore(watch, read);
}

/** The server's time, rounded down to `step`. The caller renders once a step. */
export function useNow(step = MINUTE): Instant {
  return useClockReading(step, () => Math.floor(serverNow() / step) * step);
}

export function useZone(): Zone {
  return useClock(clock => clock.zone);
}

export function useToday(): CalendarDate {
  const zone = useZone();
  return useClockReading(MINUTE, () => dateAt(serverNow(), zone));
}
