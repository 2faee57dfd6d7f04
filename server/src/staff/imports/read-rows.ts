import {
  columnTitles,
  type ImportColumn,
  type TableName,
} from '@douz/domain/contracts/import-columns';
import {
  importProblemCodeSchema,
  type TablePreview,
} from '@douz/domain/contracts/imports';
import type {Language} from '@douz/domain/contracts/values';
import {formatsIn} from '@douz/domain/format/formats';
import type * as z from 'zod';
import {isShifted, type Table} from './files/table';
import {excerpt, type Findings, type Place, type Row} from './findings';

const PREVIEW_ROWS = 8;
/** What people put in a cell that has no value. */
const NOTHING = /^([-–—]*|n\/a|null)$/i;

/** How the rows of one table are understood, and shown back. */
export interface RowReader<Values> {
  table: TableName;
  /** Keyed by column. An empty cell is undefined; an error message is a problem's code. */
  schema: z.ZodType<Values>;
  show(
    values: Values,
    format: ReturnType<typeof formatsIn>,
  ): [ImportColumn, string][];
}

function readRow<Values>(
  place: Place,
  schema: z.ZodType<Values>,
  findings: Findings,
): Row<Values> | undefined {
  const {table, line} = place;
  if (isShifted(table, line)) {
    findings.add({code: 'extra_cells', row: line.number});
    return undefined;
  }
  const cells: Partial<Record<ImportColumn, string>> = {};
  table.columns.forEach((column, position) => {
    const text = line.cells[position] ?? '';
    if (column && !NOTHING.test(text)) {
      cells[column] = text;
    }
  });
  const result = schema.safeParse(cells);
  for (const {path, message} of result.error?.issues ?? []) {
    const code = importProblemCodeSchema.safeParse(message).data;
    findings.refuse(place, path[0] as ImportColumn, code ?? 'out_of_range');
  }
  return result.success ? {table, line, values: result.data} : undefined;
}

function previewOf<Values>(
  {name, sheet, header, columns, lines}: Table,
  rows: readonly Row<Values>[],
  reader: RowReader<Values>,
  language: Language,
): TablePreview {
  const shown = rows.slice(0, PREVIEW_ROWS).map(({line, values}) => ({
    row: line.number,
    cells: reader.show(values, formatsIn(language)),
  }));
  return {
    table: name,
    sheet: sheet.name && excerpt(sheet.name),
    rowCount: lines.length,
    columns:
      shown[0]?.cells.map(([column]) => columnTitles[column][language]) ?? [],
    rows: shown.map(({row, cells}) => ({
      row,
      cells: cells.map(([, text]) => text),
    })),
    ignoredColumns: header.cells
      .filter((title, position) => title && !columns[position])
      .map(excerpt),
  };
}

/** The rows that could be read. The others are reported, cell by cell. */
export function readRows<Values>(
  tables: readonly Table[],
  reader: RowReader<Values>,
  findings: Findings,
): Row<Values>[] {
  return tables
    .filter(table => table.name === reader.table && table.lines.length > 0)
    .flatMap(table => {
      const rows = table.lines.flatMap(
        line => readRow({table, line}, reader.schema, findings) ?? [],
      );
      findings.report.previews.push(
        previewOf(table, rows, reader, findings.language),
      );
      return rows;
    });
}
