import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {
  Button,
  Popover,
  Select as AriaSelect,
  SelectValue,
} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {FieldLabel} from '../Field/FieldLabel';
import {Icon, type Glyph} from '../Icon/Icon';
import {ChevronDown} from '../Icon/marks';
import {choosing, type ChoiceProps, type OptionValue} from './choice';
import {OptionList} from './OptionList';

export interface SelectProps<
  Value extends OptionValue,
> extends ChoiceProps<Value> {
  glyph?: Glyph;
  /** What drops down, if not the plain list. */
  list?: ReactNode;
}

export function Select<Value extends OptionValue>({
  label,
  hideLabel,
  note,
  className,
  ref,
  options,
  placeholder,
  value,
  onChange,
  glyph,
  list = <OptionList options={options} className="p-2" />,
  ...select
}: SelectProps<Value>) {
  const {t} = useTranslation();
  const chosen = options.find(option => option.value === value);
  return (
    <AriaSelect
      {...select}
      value={value ?? null}
      onChange={choosing(options, onChange)}
      className={clsx('field', className)}>
      <FieldLabel label={label} hideLabel={hideLabel} />
      <Button ref={ref} className="field-box">
        {glyph && <Icon glyph={glyph} className="text-ink-soft" />}
        <SelectValue className="flex-1 truncate data-[placeholder]:font-normal data-[placeholder]:text-ink-hint">
          {chosen?.label ?? placeholder ?? t('common.choose')}
        </SelectValue>
        <Icon glyph={ChevronDown} className="text-ink-soft" />
      </Button>
      {note}
      <Popover
        placement="bottom start"
        maxHeight={420}
        className="popover flex w-[var(--trigger-width)] min-w-72 flex-col p-0">
        {list}
      </Popover>
    </AriaSelect>
  );
}
