import {clsx} from 'clsx';
import {ListBox, ListBoxItem, Text} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {Icon} from '../Icon/Icon';
import {Tick} from '../Icon/marks';
import type {Offer} from './choice';

export function OptionList({
  options,
  className,
}: Pick<Offer, 'options'> & {className?: string}) {
  const {t} = useTranslation();
  const nothing = <p className="p-5 text-ink-soft">{t('common.noMatch')}</p>;
  return (
    <ListBox
      renderEmptyState={() => nothing}
      className={clsx('scroll-py-2 overflow-auto outline-none', className)}>
      {options.map(({value, label, detail, keywords = [], isDisabled}) => (
        <ListBoxItem
          key={value}
          id={value}
          textValue={[label, detail, ...keywords].join(' ').trim()}
          isDisabled={isDisabled}
          className="menu-row group data-[disabled]:opacity-40">
          <span className="flex min-w-0 flex-1 flex-col">
            <Text slot="label">{label}</Text>
            {detail && (
              <Text slot="description" className="text-small text-ink-soft">
                {detail}
              </Text>
            )}
          </span>
          <Icon
            glyph={Tick}
            className="invisible text-lime-ink group-data-[selected]:visible"
          />
        </ListBoxItem>
      ))}
    </ListBox>
  );
}
