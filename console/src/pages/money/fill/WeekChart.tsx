import type {FillReport} from '@douz/domain/contracts/money';
import {FillBar} from '../../../components/Bar/FillBar';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';

/** The week's timetable, with a bar in each slot. */
export function WeekChart({slots}: {slots: FillReport['bySlot']}) {
  const format = useFormat();
  const words = useCatalogueWords();
  const weekdays = [...new Set(slots.map(slot => slot.weekday))];
  return (
    <div className="grid grid-cols-[repeat(auto-fit,minmax(7rem,1fr))] gap-x-2 gap-y-5">
      {weekdays.map(weekday => (
        <div key={weekday} className="flex max-w-64 flex-col gap-2">
          <p className="px-1 font-semibold">{words.day(weekday)}</p>
          {slots
            .filter(slot => slot.weekday === weekday)
            .map(slot => (
              <div
                key={slot.id}
                className="flex flex-col gap-1.5 rounded-2xl border border-hairline p-3 text-small">
                <p className="flex flex-wrap justify-between gap-x-2 font-semibold">
                  <span>{slot.start}</span>
                  <span>{`${slot.booked}/${slot.capacity}`}</span>
                </p>
                <p className="truncate text-ink-soft">
                  {format.name(slot.activityNames)}
                </p>
                <FillBar fill={slot} />
              </div>
            ))}
        </div>
      ))}
    </div>
  );
}
