import type {FacilityOutline} from '@douz/domain/contracts/managed-catalogue';
import {foldText, matcherFor} from '@douz/domain/text/search';
import {SearchNormal1} from 'iconsax-reactjs';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchBox} from '../../../components/Field/SearchBox';
import {EmptyState} from '../../../components/State/EmptyState';
import {DataTable} from '../../../components/Table/DataTable';
import {chooseFacility} from '../../../store/preferences';
import {useArchiveFilter} from '../parts/useArchiveFilter';
import {useOutlineColumns} from './useOutlineColumns';

interface Props {
  facilities: readonly FacilityOutline[];
  action: ReactNode;
}

export function FacilityTable({facilities, action}: Props) {
  const {t} = useTranslation();
  const columns = useOutlineColumns();
  const [search, setSearch] = useState('');
  const {shown, archiveToggle} = useArchiveFilter(facilities);
  const matches = matcherFor(search);
  const rows = shown.filter(({names, cityNames}) =>
    matches(foldText([names, cityNames].flatMap(Object.values).join(' '))),
  );
  return (
    <>
      <div className="flex flex-wrap items-center gap-x-5 gap-y-3">
        <SearchBox
          label={t('catalogue.facilities.search')}
          value={search}
          onChange={setSearch}
          className="me-auto sm:max-w-sm"
        />
        {archiveToggle}
        {action}
      </div>
      {rows.length > 0 ? (
        <DataTable
          label={t('catalogue.facilities.tab')}
          columns={columns}
          rows={rows}
          rowKey={({id}) => id}
          onRowAction={({id}) => chooseFacility(id)}
        />
      ) : (
        <EmptyState
          glyph={SearchNormal1}
          tone="neutral"
          title={t('catalogue.facilities.noMatch.title')}
          message={t('catalogue.facilities.noMatch.message')}
        />
      )}
    </>
  );
}
