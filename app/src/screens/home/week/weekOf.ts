import {
  mondayOf,
  plusDays,
  type CalendarDate,
  type Period,
} from '@douz/domain/rules/calendar';

export function weekOf(date: CalendarDate): Period {
  const startDate = mondayOf(date);
  return {startDate, endDate: plusDays(startDate, 6)};
}
