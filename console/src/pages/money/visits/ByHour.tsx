import type {VisitsReport} from '@douz/domain/contracts/money';
import type {Period} from '@douz/domain/rules/calendar';
import {Clock, People} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Figure} from '../../../components/Card/Figure';
import {Figures} from '../../../components/Card/Figures';
import {DataTable} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';
import {ColumnChart} from '../charts/ColumnChart';
import {ReportCard} from '../report/ReportCard';

type Hour = VisitsReport['byHour'][number];

/** Always shown, so that a quiet day keeps its scale. */
const DAYTIME = [8, 21];

const timeOf = ({hour}: Hour) => `${String(hour).padStart(2, '0')}:00`;

export function ByHour({
  period,
  report,
}: {
  period: Period;
  report: VisitsReport;
}) {
  const {t} = useTranslation();
  const {number} = useFormat();
  const title = t('money.visits.byHour');
  const label = t('money.visits.tab');
  const hours = [
    ...DAYTIME,
    ...report.byHour.flatMap(row => (row.visits > 0 ? row.hour : [])),
  ];
  const rows = report.byHour.slice(Math.min(...hours), Math.max(...hours) + 1);
  const busiest = rows.reduce((most, row) =>
    row.visits > most.visits ? row : most,
  );
  const chart = (
    <ColumnChart
      rows={rows}
      nameOf={timeOf}
      series={[{label, hue: 'sky', figureOf: row => row.visits}]}
      write={number}
    />
  );
  return (
    <>
      <Figures>
        <Figure
          glyph={People}
          tone="sky"
          label={label}
          value={number(report.total)}
          detail={t('money.visits.detail')}
        />
        <Figure
          glyph={Clock}
          tone="lime"
          label={t('money.visits.busiest')}
          value={timeOf(busiest)}
          detail={t('money.visits.count', {
            count: busiest.visits,
            number: number(busiest.visits),
          })}
        />
      </Figures>
      <ReportCard title={title} report="visits" period={period} chart={chart}>
        <DataTable
          label={title}
          rows={rows}
          rowKey={({hour}) => hour}
          columns={[
            {header: t('money.visits.hour'), cell: timeOf},
            {header: label, end: true, cell: row => number(row.visits)},
          ]}
        />
      </ReportCard>
    </>
  );
}
