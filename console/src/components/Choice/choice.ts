import type {ControlProps} from '../Field/FieldLabel';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue = OptionValue> {
  value: Value;
  label: string;
  detail?: string;
  isDisabled?: boolean;
  /** Other words that find it in a combo box. */
  keywords?: readonly string[];
}

export interface Offer<Value extends OptionValue = OptionValue> {
  options: readonly Option<Value>[];
  placeholder?: string;
}

export interface ChoiceProps<Value extends OptionValue>
  extends ControlProps, Offer<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Turns the key that react-aria reports back into the option's typed value. */
export function choosing<Value extends OptionValue>(
  options: readonly Option<Value>[],
  onChange: (value: Value) => void,
) {
  return (key: OptionValue | null | undefined): void => {
    const option = options.find(({value}) => value === key);
    if (option) {
      onChange(option.value);
    }
  };
}
