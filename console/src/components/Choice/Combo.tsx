import {foldText, matcherFor} from '@douz/domain/text/search';
import {clsx} from 'clsx';
import {useCallback, useMemo} from 'react';
import {ComboBox} from 'react-aria-components';
import {FieldLabel} from '../Field/FieldLabel';
import type {Glyph} from '../Icon/Icon';
import {
  choosing,
  type ChoiceProps,
  type Option,
  type OptionValue,
} from './choice';
import {ComboInput} from './ComboInput';
import {OptionList} from './OptionList';

/** react-aria's filter is told only an option's label. */
function wordsByLabel(options: readonly Option[]): Map<string, string> {
  const words = new Map<string, string>();
  for (const {label, detail, keywords = []} of options) {
    words.set(
      label,
      foldText([words.get(label), label, detail, ...keywords].join(' ')),
    );
  }
  return words;
}

/** A choice among many, narrowed by typing. */
export function Combo<Value extends OptionValue>({
  glyph,
  ...props
}: ChoiceProps<Value> & {glyph?: Glyph}) {
  const {
    options,
    placeholder,
    value,
    onChange,
    label,
    hideLabel,
    note,
    className,
    ref,
    ...combo
  } = props;
  const words = useMemo(() => wordsByLabel(options), [options]);
  const matches = useCallback(
    (text: string, typed: string) => matcherFor(typed)(words.get(text) ?? ''),
    [words],
  );
  return (
    <ComboBox
      {...combo}
      allowsEmptyCollection
      defaultFilter={matches}
      value={value ?? null}
      onChange={choosing(options, onChange)}
      className={clsx('field', className)}>
      <FieldLabel label={label} hideLabel={hideLabel} />
      <ComboInput ref={ref} glyph={glyph} placeholder={placeholder} />
      {note}
      <OptionList options={options} />
    </ComboBox>
  );
}
