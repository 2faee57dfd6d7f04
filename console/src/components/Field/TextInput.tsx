import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Input, TextField, type TextFieldProps} from 'react-aria-components';
import {FieldLabel, type ControlProps} from './FieldLabel';

export interface TypingProps extends Pick<
  TextFieldProps,
  'type' | 'autoComplete' | 'inputMode'
> {
  /** `ltr` for addresses, numbers and codes. By default the text decides. */
  dir?: 'ltr' | 'rtl' | 'auto';
  placeholder?: string;
  /** A unit or a button, at the end of the box. */
  end?: ReactNode;
}

interface Props extends ControlProps, TypingProps {
  value: string;
  onChange: (text: string) => void;
}

export function TextInput({
  label,
  hideLabel,
  note,
  className,
  ref,
  dir = 'auto',
  placeholder,
  end,
  ...field
}: Props) {
  return (
    <TextField
      autoComplete="off"
      className={clsx('field', className)}
      {...field}>
      <FieldLabel label={label} hideLabel={hideLabel} />
      <div className="field-box">
        <Input
          ref={ref}
          dir={dir}
          placeholder={placeholder}
          className="field-input"
        />
        {end}
      </div>
      {note}
    </TextField>
  );
}
