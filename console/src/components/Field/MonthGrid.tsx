import {
  Calendar,
  CalendarCell,
  CalendarGrid,
  CalendarGridBody,
  CalendarGridHeader,
  CalendarHeaderCell,
  Heading,
} from 'react-aria-components';
import {IconButton} from '../Button/IconButton';
import {ChevronBack, ChevronNext} from '../Icon/marks';

export function MonthGrid() {
  return (
    <Calendar firstDayOfWeek="mon">
      <div className="flex items-center justify-between">
        <IconButton slot="previous" glyph={ChevronBack} mirrored />
        <Heading className="font-semibold capitalize" />
        <IconButton slot="next" glyph={ChevronNext} mirrored />
      </div>
      <CalendarGrid className="[&_td]:p-0">
        <CalendarGridHeader>
          {day => (
            <CalendarHeaderCell className="h-8 text-small font-medium text-ink-hint">
              {day}
            </CalendarHeaderCell>
          )}
        </CalendarGridHeader>
        <CalendarGridBody>
          {date => (
            <CalendarCell
              date={date}
              className="focus-ring grid size-[44px] cursor-pointer place-items-center rounded-full -outline-offset-2 hover:bg-quiet data-[outside-month]:hidden data-[selected]:bg-lime data-[selected]:text-on-hue"
            />
          )}
        </CalendarGridBody>
      </CalendarGrid>
    </Calendar>
  );
}
