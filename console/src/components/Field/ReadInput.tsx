import {useState} from 'react';
import type {ControlProps} from './FieldLabel';
import {TextInput, type TypingProps} from './TextInput';

interface Props<Value> extends ControlProps, TypingProps {
  value: Value;
  onChange: (value: Value) => void;
  read: (text: string) => Value;
  /** Undefined for a value that was unreadable, whose text then stays as typed. */
  write: (value: Value) => string | undefined;
}

/** Text that stands for a value. Leaving the box shows how it was understood. */
export function ReadInput<Value>({
  value,
  onChange,
  onBlur,
  read,
  write,
  ...input
}: Props<Value>) {
  const [typed, setTyped] = useState<string>();
  const isTyped = typed !== undefined && Object.is(read(typed), value);
  return (
    <TextInput
      {...input}
      dir="ltr"
      value={isTyped ? typed : (write(value) ?? '')}
      onChange={text => {
        setTyped(text);
        onChange(read(text));
      }}
      onBlur={() => {
        setTyped(write(value) ?? typed);
        onBlur?.();
      }}
    />
  );
}
