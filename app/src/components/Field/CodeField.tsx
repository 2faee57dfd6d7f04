import {ONE_TIME_CODE_LENGTH} from '@douz/domain/text/codes';
import {withWesternDigits} from '@douz/domain/text/digits';
import {clsx} from 'clsx';
import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {TextInput, View} from 'react-native';
import {Directed} from '../../i18n/Directed';
import {Text} from '../Text/Text';
import {boxClasses, type BoundField} from './field';
import {FieldFrame} from './FieldFrame';

interface Props<Values extends FieldValues, Output> extends BoundField<
  Values,
  Output
> {
  onComplete: () => void;
}

/** Six boxes drawn under one real input, so that paste and autofill work. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onComplete,
}: Props<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const [focused, setFocused] = useState(false);
  const digits: string = field.value;
  const caret = Math.min(digits.length, ONE_TIME_CODE_LENGTH - 1);

  function take(typed: string) {
    const code = withWesternDigits(typed)
      .replace(/\D/g, '')
      .slice(0, ONE_TIME_CODE_LENGTH);
    field.onChange(code);
    if (code.length === ONE_TIME_CODE_LENGTH && code !== digits) {
      onComplete();
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Directed direction="ltr">
        <View aria-hidden className="flex-row gap-2">
          {Array.from({length: ONE_TIME_CODE_LENGTH}, (_, place) => (
            <View
              key={place}
              className={clsx(
                boxClasses({
                  invalid: fieldState.invalid,
                  focused: focused && place === caret,
                }),
                'h-14 flex-1 justify-center',
              )}>
              <Text
                variant="figure"
                weight="semibold"
                maxFontSizeMultiplier={1.5}>
                {digits[place]}
              </Text>
            </View>
          ))}
        </View>
        {/* iOS sends no touch to an invisible view, and Android has no transparent ink. */}
        <TextInput
          ref={field.ref}
          autoFocus
          caretHidden
          aria-label={label}
          aria-invalid={fieldState.invalid}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={digits}
          onChangeText={take}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className="absolute inset-0 opacity-[0.02] text-[1px] web:opacity-0"
        />
      </Directed>
    </FieldFrame>
  );
}
