import type {CalendarDate} from '@douz/domain/rules/calendar';
import {dateAt, toIso, type Instant, type Zone} from '@douz/domain/rules/time';
import moment from 'moment-timezone';

export interface Clock {
  now(): Instant;
}

// Nothing that Douz stores is older, so clients need no earlier offsets.
const EARLIEST = Date.UTC(2026, 0, 1);

/** From moment-timezone, since Node's own data misses Morocco's 2026 change. */
function offsetsOf(zoneName: string): Zone {
  const zone = moment.tz.zone(zoneName);
  if (!zone) {
    throw new Error(`Unknown time zone: ${zoneName}`);
  }
  return zone.untils.flatMap((until, index) => {
    const since = Math.max(zone.untils[index - 1] ?? EARLIEST, EARLIEST);
    const minutes = 0 - zone.utcOffset(since);
    return until > EARLIEST ? [{since: toIso(since), minutes}] : [];
  });
}

/** The time at the facilities. Rules and queries take it from here alone. */
export class NetworkClock {
  readonly zone: Zone;

  constructor(
    private readonly source: Clock,
    zoneName: string,
  ) {
    this.zone = offsetsOf(zoneName);
  }

  now(): Instant {
    return this.source.now();
  }

  today(): CalendarDate {
    return dateAt(this.now(), this.zone);
  }

  /** One reading, for work that must not straddle midnight. */
  read(): Moment {
    const now = this.now();
    return {now, today: dateAt(now, this.zone), zone: this.zone};
  }
}

export interface Moment {
  now: Instant;
  today: CalendarDate;
  zone: Zone;
}
