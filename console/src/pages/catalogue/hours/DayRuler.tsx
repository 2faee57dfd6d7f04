import type {OpeningHours, WeeklySlot} from '@douz/domain/contracts/catalogue';
import {minutesOf, type ClockTime} from '@douz/domain/rules/time';

const MARKS = [0, 6, 12, 18, 24];

function spanOf(from: ClockTime, to: ClockTime) {
  const percent = (time: ClockTime) =>
    (100 * minutesOf(time)) / minutesOf('24:00');
  return {
    insetInlineStart: `${percent(from)}%`,
    width: `${percent(to) - percent(from)}%`,
  };
}

interface Props {
  weekday: number;
  openingHours: readonly OpeningHours[];
  /** The slots that these hours would leave out. */
  outside: readonly WeeklySlot[];
}

/** Draws the hours that are typed beside it. */
export function DayRuler({weekday, openingHours, outside}: Props) {
  const isThatDay = (time: {weekday: number}) => time.weekday === weekday;
  return (
    <div aria-hidden className="pt-3">
      <div className="relative h-3 rounded-full bg-quiet *:absolute *:inset-y-0 *:rounded-full">
        {openingHours.filter(isThatDay).map(({open, close}, index) => (
          <span key={index} className="bg-lime" style={spanOf(open, close)} />
        ))}
        {outside.filter(isThatDay).map(({id, start, end}) => (
          <span key={id} className="bg-danger" style={spanOf(start, end)} />
        ))}
      </div>
      <div className="-mx-2 mt-1 flex justify-between text-center text-small font-normal text-ink-hint *:w-4">
        {MARKS.map(hour => (
          <span key={hour}>{hour}</span>
        ))}
      </div>
    </div>
  );
}
