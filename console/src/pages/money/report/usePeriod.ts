import {reportQuerySchema} from '@douz/domain/contracts/money';
import {
  monthOf,
  plusDays,
  plusMonths,
  type CalendarDate,
  type Period,
} from '@douz/domain/rules/calendar';
import {useSearchParams} from 'react-router';
import {useToday} from '../../../utils/hooks/clock';

const lastDays = (days: number, today: CalendarDate): Period => ({
  startDate: plusDays(today, 1 - days),
  endDate: today,
});

export function usualPeriods(today: CalendarDate) {
  return [
    {name: 'today', ...lastDays(1, today)},
    {name: 'week', ...lastDays(7, today)},
    {name: 'thirtyDays', ...lastDays(30, today)},
    {name: 'month', ...monthOf(today)},
    {name: 'lastMonth', ...monthOf(plusMonths(today, -1))},
  ] as const;
}

/** The period of the reports. It is kept in the address, so a link shows the same. */
export function usePeriod(): [Period, (period: Period) => void] {
  const today = useToday();
  const [params, setParams] = useSearchParams();
  const others = Object.fromEntries(params);
  const {startDate, endDate} =
    reportQuerySchema.safeParse(others).data ?? lastDays(30, today);
  return [
    {startDate, endDate},
    period =>
      setParams(
        {...others, ...period},
        {replace: true, preventScrollReset: true},
      ),
  ];
}
