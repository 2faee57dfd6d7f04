import {clsx} from 'clsx';
import {Button, Select as AriaSelect, SelectValue} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {FieldLabel} from '../Field/FieldLabel';
import {Icon} from '../Icon/Icon';
import {ChevronDown} from '../Icon/marks';
import {choosing, type ChoiceProps, type OptionValue} from './choice';
import {OptionList} from './OptionList';

export function Select<Value extends OptionValue>(props: ChoiceProps<Value>) {
  const {
    label,
    hideLabel,
    note,
    className,
    ref,
    options,
    placeholder,
    value,
    onChange,
    ...select
  } = props;
  const {t} = useTranslation();
  return (
    <AriaSelect
      {...select}
      value={value ?? null}
      onChange={choosing(options, onChange)}
      className={clsx('field', className)}>
      <FieldLabel label={label} hideLabel={hideLabel} />
      <Button ref={ref} className="field-box">
        <SelectValue className="flex-1 truncate data-[placeholder]:font-normal data-[placeholder]:text-ink-hint">
          {({selectedText}) =>
            selectedText || (placeholder ?? t('common.choose'))
          }
        </SelectValue>
        <Icon glyph={ChevronDown} className="text-ink-soft" />
      </Button>
      {note}
      <OptionList options={options} />
    </AriaSelect>
  );
}
