import {ToggleButton, ToggleButtonGroup} from 'react-aria-components';
import type {Option, OptionValue} from '../../../components/Choice/choice';
import {Icon} from '../../../components/Icon/Icon';
import {Cross, Tick} from '../../../components/Icon/marks';

interface Props<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  /** May hold values that are not among the options; they are kept. */
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

/** A column of short options, any number of which can be on. */
export function Pills<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const own = options.map(option => option.value);
  const others = value.filter(each => !own.includes(each));
  return (
    <ToggleButtonGroup
      aria-label={label}
      selectionMode="multiple"
      selectedKeys={value}
      onSelectionChange={keys =>
        onChange([...others, ...own.filter(each => keys.has(each))])
      }
      orientation="vertical"
      className="flex flex-col gap-2">
      {options.map(option => (
        <ToggleButton
          key={option.value}
          id={option.value}
          className="pressable group flex min-h-11 items-center justify-center gap-1 rounded-full border border-outline pe-3.5 ps-2.5 data-[selected]:border-lime data-[selected]:bg-lime data-[selected]:text-on-hue">
          <Icon
            glyph={value.includes(option.value) ? Tick : Cross}
            size={16}
            className="rotate-45 group-data-[selected]:rotate-0"
          />
          {option.label}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
