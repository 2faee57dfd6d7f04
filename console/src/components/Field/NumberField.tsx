import {readDecimal} from '@douz/domain/text/decimal';
import type {FieldValues} from 'react-hook-form';
import {useLanguage} from '../../i18n/useLanguage';
import type {FieldProps} from './field';
import {ReadInput} from './ReadInput';
import type {TypingProps} from './TextInput';
import {useField} from './useField';

interface Props<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<TypingProps, 'inputMode' | 'placeholder'> {
  unit?: string;
  read?: (text: string) => number | undefined;
  /** How many a number that is not whole is shown with, at least. */
  decimals?: number;
}

/** Its value is null when empty, and NaN when unreadable. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  read = readDecimal,
  decimals = 0,
  inputMode = 'decimal',
  placeholder,
  ...props
}: Props<Values, Output>) {
  const field = useField(props);
  const language = useLanguage();

  function write(value: number | null) {
    if (value === null || Number.isNaN(value)) {
      return undefined;
    }
    const [whole, fraction] = String(value).split('.');
    const point = language === 'en' ? '.' : ',';
    return fraction ? whole + point + fraction.padEnd(decimals, '0') : whole;
  }

  return (
    <ReadInput<number | null>
      {...field}
      value={field.value ?? null}
      read={text => (text.trim() ? (read(text) ?? NaN) : null)}
      write={write}
      inputMode={inputMode}
      placeholder={placeholder}
      end={unit && <span className="shrink-0 text-ink-hint">{unit}</span>}
    />
  );
}
