import type {Instant, Zone} from '@douz/domain/rules/time';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {getDevice} from '../device/DeviceProvider';
import {savedAs} from './storage';

interface Clock {
  /** Milliseconds that the server's clock is ahead of the phone's. */
  lead: number;
  /** The same for the phone's monotonic clock, from this run's last answer. */
  monotonicLead?: number;
  zone: Zone;
}

const UNSET: Clock = {lead: 0, zone: []};

export const useClock = create<Clock>()(
  persist(() => UNSET, {
    ...savedAs('clock', UNSET),
    partialize: ({lead, zone}) => ({lead, zone}),
  }),
);

export function serverNow(): Instant {
  const {clock} = getDevice();
  const {lead, monotonicLead = -Infinity} = useClock.getState();
  // One clock can be set back and the other stops in sleep: the later is right.
  return Math.floor(
    Math.max(clock.wallTime() + lead, clock.monotonicTime() + monotonicLead),
  );
}

/**
 * The server read its clock between `sentAt` and now. The lead moves only as
 * far as that proves it wrong, so a slow answer cannot set the clock back.
 */
export function noteServerTime(serverTime: Instant, sentAt: Instant): void {
  const {clock} = getDevice();
  const receivedAt = clock.wallTime();
  const lead = Math.max(
    serverTime - receivedAt,
    Math.min(useClock.getState().lead, serverTime - sentAt),
  );
  useClock.setState({
    lead,
    monotonicLead: receivedAt + lead - clock.monotonicTime(),
  });
}
