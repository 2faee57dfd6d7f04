import {capitalised} from '@douz/domain/format/dates';
import {wallClockAt, SECOND} from '@douz/domain/rules/time';
import {useFormat} from '../../i18n/useFormat';
import {useNow, useZone} from '../../utils/hooks/clock';

/** The time that codes and gates go by, whatever this computer believes. */
export function NetworkTime() {
  const format = useFormat();
  const {date, time} = wallClockAt(useNow(5 * SECOND), useZone());
  return (
    <p className="px-4 pb-3">
      <span className="block text-heading">{time}</span>
      <span className="text-small text-ink-soft">
        {capitalised(format.date(date, 'withWeekday'))}
      </span>
    </p>
  );
}
