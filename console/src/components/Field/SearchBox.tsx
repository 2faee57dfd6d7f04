import {clsx} from 'clsx';
import {SearchNormal1} from 'iconsax-reactjs';
import type {Ref} from 'react';
import {Input, SearchField, type SearchFieldProps} from 'react-aria-components';
import {IconButton} from '../Button/IconButton';
import {Icon} from '../Icon/Icon';
import {Cross} from '../Icon/marks';

interface Props extends Pick<
  SearchFieldProps,
  'value' | 'onChange' | 'onSubmit' | 'autoFocus'
> {
  label: string;
  /** Its arrow keys move through an open list below it. */
  leadsList?: boolean;
  className?: string;
  ref?: Ref<HTMLInputElement>;
}

export function SearchBox({label, leadsList, className, ref, ...field}: Props) {
  return (
    <SearchField
      aria-label={label}
      className={clsx('field-box group', className)}
      {...field}>
      <Icon glyph={SearchNormal1} variant="Linear" className="text-ink-soft" />
      <Input
        ref={ref}
        role={leadsList ? 'combobox' : undefined}
        aria-expanded={leadsList}
        dir="auto"
        placeholder={label}
        className="field-input text-ellipsis [&::-webkit-search-cancel-button]:hidden"
      />
      <IconButton glyph={Cross} className="-me-3 group-data-[empty]:hidden" />
    </SearchField>
  );
}
