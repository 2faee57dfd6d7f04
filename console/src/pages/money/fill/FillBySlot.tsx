import type {FillReport} from '@douz/domain/contracts/money';
import {useTranslation} from 'react-i18next';
import {Captioned} from '../../../components/Table/Captioned';
import {DataTable, type TableColumn} from '../../../components/Table/DataTable';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {ReportCard} from '../report/ReportCard';
import {useFillColumns} from './useFillColumns';
import {WeekChart} from './WeekChart';

type Slot = FillReport['bySlot'][number];

export function FillBySlot({rows}: {rows: Slot[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useCatalogueWords();
  const title = t('money.fill.bySlot');
  const columns: TableColumn<Slot>[] = [
    {
      header: t('money.fill.slot'),
      cell: slot => (
        <Captioned
          title={words.slot(slot)}
          caption={format.name(slot.activityNames)}
        />
      ),
    },
    ...useFillColumns(),
  ];
  return (
    <ReportCard title={title} report="fill" chart={<WeekChart slots={rows} />}>
      <DataTable
        label={title}
        columns={columns}
        rows={rows}
        rowKey={({id}) => id}
      />
    </ReportCard>
  );
}
