import {useState, type ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {BareInput, type BareInputProps} from './BareInput';
import {boxClasses, type BoundField} from './field';
import {FieldFrame} from './FieldFrame';

export type TextFieldProps<Values extends FieldValues, Output> = BoundField<
  Values,
  Output
> &
  Omit<BareInputProps, 'ref'> & {end?: ReactNode};

/** To move on to another field, call the form's `setFocus`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  end,
  ...input
}: TextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View className={boxClasses({invalid: fieldState.invalid, focused})}>
        <BareInput
          ref={field.ref}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            field.onBlur();
          }}
          submitBehavior={
            input.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'
          }
          {...input}
        />
        {end}
      </View>
    </FieldFrame>
  );
}
