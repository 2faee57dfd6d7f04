import type {CalendarDate} from '@douz/domain/rules/calendar';
import {dateAt, MINUTE, type Instant, type Zone} from '@douz/domain/rules/time';
import {useSuspenseQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {serverNow} from '../../store/clock';
import {networkQuery} from '../query/frame';

export function useZone(): Zone {
  return useSuspenseQuery(networkQuery).data.zone;
}

/** The server's time, read again every `step` milliseconds. */
export function useNow(step = MINUTE): Instant {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), step);
    return () => clearInterval(timer);
  }, [step]);
  return now;
}

export function useToday(): CalendarDate {
  return dateAt(useNow(), useZone());
}
