import {readClockTime} from '@douz/domain/text/clock-time';
import type {FieldValues} from 'react-hook-form';
import type {FieldProps} from './field';
import {ReadInput} from './ReadInput';
import {useField} from './useField';

/** Plain text, since a facility may close at 24:00 and time pickers stop at 23:59. */
export function TimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const field = useField(props);
  return (
    <ReadInput<string>
      {...field}
      value={field.value ?? ''}
      read={text => readClockTime(text) ?? text}
      write={time => time}
      inputMode="numeric"
      placeholder="--:--"
    />
  );
}
