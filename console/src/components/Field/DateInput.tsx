import type {CalendarDate} from '@douz/domain/rules/calendar';
import {parseDate} from '@internationalized/date';
import {clsx} from 'clsx';
import {Calendar} from 'iconsax-reactjs';
import {useMemo} from 'react';
import {
  DateInput as Segments,
  DatePicker,
  DateSegment,
  Dialog,
  Group,
  Popover,
} from 'react-aria-components';
import {IconButton} from '../Button/IconButton';
import {FieldLabel, type ControlProps} from './FieldLabel';
import {MonthGrid} from './MonthGrid';

interface Props extends ControlProps {
  /** Empty while there is no whole date. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DateInput({
  label,
  hideLabel,
  note,
  className,
  ref,
  value,
  onChange,
  ...picker
}: Props) {
  const date = useMemo(() => (value ? parseDate(value) : null), [value]);
  return (
    <DatePicker
      shouldForceLeadingZeros
      value={date}
      onChange={chosen => onChange(chosen?.toString() ?? '')}
      className={clsx('field', className)}
      {...picker}>
      <FieldLabel label={label} hideLabel={hideLabel} />
      <Group className="field-box">
        <Segments className="flex-1 whitespace-nowrap py-3">
          {segment => (
            <DateSegment
              ref={segment.type === 'day' ? ref : undefined}
              segment={segment}
              className="rounded px-px outline-none data-[focused]:bg-violet-tint data-[focused]:!text-ink data-[placeholder]:text-ink-hint"
            />
          )}
        </Segments>
        <IconButton glyph={Calendar} className="-me-3" />
      </Group>
      {note}
      <Popover placement="bottom start" className="popover">
        <Dialog className="outline-none">
          <MonthGrid />
        </Dialog>
      </Popover>
    </DatePicker>
  );
}
