import {
  columnTitles,
  importTables,
  type ImportColumn,
} from '@douz/domain/contracts/import-columns';
import {tablesOfKind, type ImportKind} from '@douz/domain/contracts/imports';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card/Card';
import {Chips} from '../../components/Choice/Chips';
import type {Texts} from '../../i18n/i18n';
import {useFormat} from '../../i18n/useFormat';

type Explained = keyof Texts['import']['guide']['columns'];

export function ColumnGuide({kind}: {kind: ImportKind}) {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const tables = tablesOfKind[kind];
  const [table = 'members', setTable] = useState(tables[0]);
  const {required, optional} = importTables[table];

  // Monday stands for the seven days, and a note for the translations.
  const isExplained = (column: ImportColumn): column is Explained =>
    i18n.exists(`import.guide.columns.${column}`);
  const titleOf = (column: ImportColumn) => format.name(columnTitles[column]);

  return (
    <Card
      title={t('import.guide.title')}
      actions={
        tables.length > 1 && (
          <Chips
            label={t('import.sheet')}
            options={tables.map(value => ({
              value,
              label: format.name(importTables[value].titles),
            }))}
            value={table}
            onChange={setTable}
          />
        )
      }>
      <p className="font-normal text-ink-soft">
        {t(`import.guide.tables.${table}`)}
      </p>
      <dl>
        {[...required, ...optional].filter(isExplained).map(column => (
          <div
            key={column}
            className="grid items-baseline gap-x-4 gap-y-1 border-t border-hairline py-3 sm:grid-cols-[16rem_1fr]">
            <dt className="flex flex-wrap items-baseline gap-x-2 font-semibold">
              {column === 'day1'
                ? `${titleOf('day1')} … ${titleOf('day0')}`
                : titleOf(column)}
              {optional.includes(column) && (
                <span className="text-small font-normal text-ink-hint">
                  {t('catalogue.optional')}
                </span>
              )}
            </dt>
            <dd className="font-normal text-ink-soft">
              {t(`import.guide.columns.${column}`)}
            </dd>
          </div>
        ))}
      </dl>
    </Card>
  );
}
