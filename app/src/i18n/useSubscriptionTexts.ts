import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {capitalised} from '@douz/domain/format/dates';
import type {Group} from '@douz/domain/lists/groups';
import {
  daysBetween,
  type CalendarDate,
  type Period,
} from '@douz/domain/rules/calendar';
import type {WeeklyTime} from '@douz/domain/rules/slots';
import {wallClockAt, type Instant} from '@douz/domain/rules/time';
import {useTranslation} from 'react-i18next';
import {useToday, useZone} from '../utils/hooks/clock';
import {useFormat} from './useFormat';

/** How Home, Cards and Registrations word the days, hours and people of subscriptions. */
export function useSubscriptionTexts() {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const zone = useZone();

  function comingDay(date: CalendarDate): string {
    const days = daysBetween(today, date);
    if (days === 0 || days === 1) {
      return t(days === 0 ? 'subscription.today' : 'subscription.tomorrow');
    }
    return capitalised(format.date(date, days < 7 ? 'weekday' : 'dayAndMonth'));
  }

  return {
    /** `Tomorrow, 17:00` */
    session(startsAt: Instant | string) {
      const {date, time} = wallClockAt(new Date(startsAt).getTime(), zone);
      return t('subscription.dayAndTime', {day: comingDay(date), time});
    },
    hours: ({start, end}: WeeklyTime) => format.ltr(`${start}–${end}`),
    period: ({startDate, endDate}: Period) =>
      `${format.date(startDate)} – ${format.date(endDate)}`,
    /** Two are both named. Of more, the rest are counted. */
    party(members: Group<Subscription>) {
      const name = members[0].beneficiaryName;
      const names = format.names(members.map(each => each.beneficiaryName));
      const count = members.length - 1;
      return count > 0 ? t('subscription.party', {name, names, count}) : name;
    },
  };
}
