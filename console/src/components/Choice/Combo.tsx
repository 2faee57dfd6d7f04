import {foldText, matcherFor} from '@douz/domain/text/search';
import {Autocomplete, ListLayout, Virtualizer} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {SearchBox} from '../Field/SearchBox';
import type {OptionValue} from './choice';
import {OptionList} from './OptionList';
import {Select, type SelectProps} from './Select';

const ROWS = {estimatedRowSize: 48, padding: 8};

const matches = (words: string, typed: string) =>
  matcherFor(typed)(foldText(words));

/** A choice among many: typing narrows the list, and Enter takes the first. */
export function Combo<Value extends OptionValue>(
  props: Omit<SelectProps<Value>, 'list'>,
) {
  const {t} = useTranslation();
  const list = (
    <Autocomplete filter={matches}>
      <div className="p-2 pb-0">
        <SearchBox autoFocus leadsList label={t('common.search')} />
      </div>
      <Virtualizer layout={ListLayout} layoutOptions={ROWS}>
        <OptionList options={props.options} />
      </Virtualizer>
    </Autocomplete>
  );
  return <Select {...props} list={list} />;
}
