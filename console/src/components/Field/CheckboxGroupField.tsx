import {clsx} from 'clsx';
import {CheckboxGroup} from 'react-aria-components';
import type {FieldValues} from 'react-hook-form';
import {Checkbox} from '../Choice/Checkbox';
import type {Offer} from '../Choice/choice';
import type {FieldProps} from './field';
import {FieldLabel} from './FieldLabel';
import {useField} from './useField';

export function CheckboxGroupField<Values extends FieldValues, Output>({
  options,
  ...props
}: FieldProps<Values, Output> & Pick<Offer, 'options'>) {
  const {
    label,
    hideLabel,
    note,
    className,
    ref,
    value,
    onChange,
    autoFocus,
    ...group
  } = useField(props);
  const chosen: readonly unknown[] = value ?? [];
  const values = options.map(option => option.value);
  return (
    <CheckboxGroup
      {...group}
      ref={box => ref(box?.querySelector('input'))}
      value={chosen.map(String)}
      onChange={keys =>
        onChange(
          keys.map(key => values.find(each => String(each) === key) ?? key),
        )
      }
      className={clsx('field', className)}>
      <FieldLabel label={label} hideLabel={hideLabel} />
      <div className="grid grid-cols-[repeat(auto-fill,minmax(min(11rem,100%),1fr))] gap-x-4">
        {options.map(option => (
          <Checkbox
            key={option.value}
            value={String(option.value)}
            label={option.label}
            detail={option.detail}
            isDisabled={option.isDisabled}
          />
        ))}
      </div>
      {note}
    </CheckboxGroup>
  );
}
