import {isLive} from '@douz/domain/rules/catalogue/faults';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Checkbox} from '../../../components/Choice/Checkbox';

/** Hides what is archived behind a checkbox, which shows only if there is any. */
export function useArchiveFilter<Item extends {archived: boolean}>(
  items: readonly Item[],
) {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const live = items.filter(isLive);
  const total = items.length - live.length;
  return {
    shown: showsAll ? items : live,
    archiveToggle: total > 0 && (
      <Checkbox
        label={t('catalogue.showArchived', {total})}
        isSelected={showsAll}
        onChange={setShowsAll}
      />
    ),
  };
}
