import {tenders} from '@douz/domain/contracts/invoices';
import type {TakingsReport} from '@douz/domain/contracts/money';
import type {Period} from '@douz/domain/rules/calendar';
import {useTranslation} from 'react-i18next';
import {DataTable} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';
import {ColumnChart} from '../charts/ColumnChart';
import {ReportCard} from '../report/ReportCard';
import {TENDER_HUES, useTakingsColumns} from './takings';

type Day = TakingsReport['byDay'][number];

export function ByDay({period, rows}: {period: Period; rows: Day[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useTakingsColumns();
  const title = t('money.takings.byDay');
  const series = tenders
    .filter(tender => rows.some(day => day.netByTender[tender]))
    .map(tender => ({
      label: t(`tenders.${tender}`),
      hue: TENDER_HUES[tender],
      figureOf: (day: Day) => day.netByTender[tender] ?? 0,
    }));
  const chart = (
    <ColumnChart
      rows={rows}
      nameOf={day => format.date(day.date, 'dayAndMonth')}
      series={series}
      write={format.amount}
    />
  );
  return (
    <ReportCard
      title={title}
      report="takings"
      by="day"
      period={period}
      chart={chart}>
      <DataTable<Day>
        label={title}
        rows={rows}
        rowKey={day => day.date}
        pageSize={31}
        columns={[
          {header: t('money.day'), cell: day => format.date(day.date)},
          ...figures,
        ]}
      />
    </ReportCard>
  );
}
