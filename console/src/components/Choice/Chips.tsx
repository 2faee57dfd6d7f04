import {clsx} from 'clsx';
import {ToggleButton, ToggleButtonGroup} from 'react-aria-components';
import {choosing, type ChoiceProps, type OptionValue} from './choice';

export function Chips<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  className,
}: ChoiceProps<Value>) {
  return (
    <ToggleButtonGroup
      aria-label={label}
      disallowEmptySelection
      selectedKeys={value === null || value === undefined ? [] : [value]}
      onSelectionChange={([key]) => choosing(options, onChange)(key)}
      className={clsx('flex flex-wrap gap-2', className)}>
      {options.map(option => (
        <ToggleButton
          key={option.value}
          id={option.value}
          isDisabled={option.isDisabled}
          className="chip">
          {option.label}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
