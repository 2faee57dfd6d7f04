import type {TakingsReport} from '@douz/domain/contracts/money';
import type {Period} from '@douz/domain/rules/calendar';
import {useTranslation} from 'react-i18next';
import {DataTable} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';
import {RingChart} from '../charts/RingChart';
import {ReportCard} from '../report/ReportCard';
import {TENDER_HUES, useTakingsColumns} from './takings';

type Method = TakingsReport['byTender'][number];

export function ByMethod({period, rows}: {period: Period; rows: Method[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useTakingsColumns();
  const title = t('money.takings.byMethod');
  const parts = rows.map(({tender, net}) => ({
    label: t(`tenders.${tender}`),
    hue: TENDER_HUES[tender],
    value: net,
  }));
  return (
    <ReportCard
      title={title}
      report="takings"
      by="method"
      period={period}
      chart={<RingChart parts={parts} write={format.amount} />}>
      <DataTable<Method>
        label={title}
        rows={rows}
        rowKey={({tender}) => tender}
        columns={[
          {
            header: t('money.method'),
            cell: ({tender}) => t(`tenders.${tender}`),
          },
          ...figures,
        ]}
      />
    </ReportCard>
  );
}
