import './table.css';
import {useState, type ReactNode} from 'react';
import {
  Cell,
  Column,
  Row,
  Table,
  TableBody,
  TableHeader,
} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/useFormat';
import {Pager} from './Pager';

export interface TableColumn<Item> {
  header: string;
  cell: (row: Item) => ReactNode;
  /** Aligned to the end, as figures are. */
  end?: boolean;
  /** The header is for screen readers only. */
  bare?: boolean;
}

interface Props<Item> {
  label: string;
  /** The first names its row. */
  columns: readonly TableColumn<Item>[];
  rows: readonly Item[];
  rowKey: (row: Item) => string | number;
  onRowAction?: (row: Item) => void;
  pageSize?: number;
}

export function DataTable<Item>({
  label,
  columns,
  rows,
  rowKey,
  onRowAction,
  pageSize = 25,
}: Props<Item>) {
  const {t} = useTranslation();
  const {number} = useFormat();
  // Another number of rows, as after a search, starts again from the first.
  const [paging, setPaging] = useState({start: 0, of: rows.length});
  const start = paging.of === rows.length ? paging.start : 0;
  const end = Math.min(start + pageSize, rows.length);
  const turnTo = (first: number) => () =>
    setPaging({start: first, of: rows.length});

  return (
    <div>
      <div className="table-frame">
        <Table aria-label={label} className="data-table">
          <TableHeader>
            {columns.map((column, index) => (
              <Column
                key={index}
                isRowHeader={index === 0}
                data-end={column.end || undefined}>
                <span className={column.bare ? 'sr-only' : undefined}>
                  {column.header}
                </span>
              </Column>
            ))}
          </TableHeader>
          <TableBody>
            {rows.slice(start, end).map(row => (
              <Row
                key={rowKey(row)}
                id={rowKey(row)}
                onAction={onRowAction && (() => onRowAction(row))}>
                {columns.map((column, index) => (
                  <Cell
                    key={index}
                    data-label={
                      index === 0 || column.bare ? undefined : column.header
                    }
                    data-bare={(index > 0 && column.bare) || undefined}
                    data-end={column.end || undefined}>
                    <div>{column.cell(row)}</div>
                  </Cell>
                ))}
              </Row>
            ))}
          </TableBody>
        </Table>
      </div>
      {rows.length > pageSize && (
        <Pager
          summary={t('common.rowsShown', {
            first: number(start + 1),
            last: number(end),
            total: number(rows.length),
          })}
          onPrevious={start > 0 ? turnTo(start - pageSize) : undefined}
          onNext={end < rows.length ? turnTo(end) : undefined}
        />
      )}
    </div>
  );
}
