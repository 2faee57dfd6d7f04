import type {FillReport} from '@douz/domain/contracts/money';
import {useTranslation} from 'react-i18next';
import {DataTable} from '../../../components/Table/DataTable';
import {chooseFacility} from '../../../store/preferences';
import {ReportCard} from '../report/ReportCard';
import {useFacilityColumn} from '../report/useFacilityColumn';
import {useFillColumns} from './useFillColumns';

type Place = FillReport['byFacility'][number];

export function FillByFacility({rows}: {rows: Place[]}) {
  const {t} = useTranslation();
  const title = t('money.fill.byFacility');
  const columns = [useFacilityColumn(), ...useFillColumns()];
  return (
    <ReportCard title={title} report="fill">
      <p className="font-normal text-ink-soft sm:-mt-4">
        {t('money.fill.open')}
      </p>
      <DataTable<Place>
        label={title}
        columns={columns}
        rows={rows}
        rowKey={({facilityId}) => facilityId}
        onRowAction={({facilityId}) => chooseFacility(facilityId)}
        pageSize={10}
      />
    </ReportCard>
  );
}
