import type {TakingsReport} from '@douz/domain/contracts/money';
import type {Period} from '@douz/domain/rules/calendar';
import {useTranslation} from 'react-i18next';
import {ShareBar} from '../../../components/Bar/ShareBar';
import {DataTable} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';
import {ReportCard} from '../report/ReportCard';
import {useFacilityColumn} from '../report/useFacilityColumn';
import {useTakingsColumns} from './takings';

type Place = TakingsReport['byFacility'][number];

const MOST_CHARTED = 5;

export function ByFacility({period, rows}: {period: Period; rows: Place[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const columns = [useFacilityColumn(), ...useTakingsColumns()];
  const title = t('money.takings.byFacility');
  const highest = Math.max(1, ...rows.map(({net}) => net));
  const chart = (
    <div className="flex flex-col gap-3">
      {rows.slice(0, MOST_CHARTED).map(({facilityId, facilityNames, net}) => (
        <div key={facilityId} className="flex flex-col gap-1">
          <p className="flex justify-between gap-4">
            <span className="truncate">{format.name(facilityNames)}</span>
            <span className="font-semibold">{format.amount(net)}</span>
          </p>
          <ShareBar percent={(100 * net) / highest} hue="violet" />
        </div>
      ))}
      {rows.length > MOST_CHARTED && (
        <p className="text-small font-normal text-ink-hint">
          {t('money.takings.highest', {
            shown: MOST_CHARTED,
            total: rows.length,
          })}
        </p>
      )}
    </div>
  );
  return (
    <ReportCard
      title={title}
      report="takings"
      by="facility"
      period={period}
      chart={chart}>
      <DataTable<Place>
        label={title}
        rows={rows}
        rowKey={({facilityId}) => facilityId}
        pageSize={10}
        columns={columns}
      />
    </ReportCard>
  );
}
