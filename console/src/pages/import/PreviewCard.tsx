import {importTables} from '@douz/domain/contracts/import-columns';
import type {TablePreview} from '@douz/domain/contracts/imports';
import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card/Card';
import {DataTable, type TableColumn} from '../../components/Table/DataTable';
import {useFormat} from '../../i18n/useFormat';

/** Names may wrap; dates, times and numbers may not. */
function Lines({text}: {text: string}) {
  return text.split('\n').map((line, index) => (
    <span
      key={index}
      className={clsx('block', /\d\d/.test(line) && 'sm:whitespace-nowrap')}>
      <bdi>{line}</bdi>
    </span>
  ));
}

function columnAt(
  header: string,
  index: number,
): TableColumn<TablePreview['rows'][number]> {
  return {header, cell: ({cells}) => <Lines text={cells[index] || '–'} />};
}

export function PreviewCard({preview}: {preview: TablePreview}) {
  const {t} = useTranslation();
  const format = useFormat();
  const title = [
    ...new Set([
      format.name(importTables[preview.table].titles),
      preview.sheet,
    ]),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      title={title}
      actions={
        <p className="font-normal text-ink-soft">
          {t('import.rowsShown', {
            shown: preview.rows.length,
            total: format.number(preview.rowCount),
          })}
        </p>
      }>
      <div className="sm:text-small">
        <DataTable
          label={title}
          rows={preview.rows}
          rowKey={({row}) => row}
          columns={preview.columns.map(columnAt)}
        />
      </div>
    </Card>
  );
}
