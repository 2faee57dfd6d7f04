import {
  columnTitles,
  importTables,
  tableNames,
  type ImportColumn,
  type TableName,
} from '@douz/domain/contracts/import-columns';
import type {ImportProblem} from '@douz/domain/contracts/imports';
import type {Language} from '@douz/domain/contracts/values';
import {columnsNamed, HEADER_SEARCH_ROWS} from './headers';
import type {Line, Sheet} from './sheet';

const FEWEST_TITLES = 3;
const TOTAL = /^((sous|sub|grand)[ -]?)?total( général)?\s*:?$|^المجموع$/i;

/** The part of a sheet from its header down. */
export interface Table {
  name: TableName;
  sheet: Sheet;
  header: Line;
  /** By position; undefined where the title is not one of ours. */
  columns: (ImportColumn | undefined)[];
  lines: Line[];
}

/** The sheet's header tells which table it holds; its name does not matter. */
export function findTable(sheet: Sheet): Table | undefined {
  const [best] = sheet.lines
    .slice(0, HEADER_SEARCH_ROWS)
    .flatMap(header =>
      tableNames.map(name => {
        const columns = columnsNamed(name, header.cells);
        const score = new Set(columns.filter(Boolean)).size;
        return {name, header, columns, score};
      }),
    )
    .sort((a, b) => b.score - a.score);
  if (!best || best.score < FEWEST_TITLES) {
    return undefined;
  }
  const {name, header, columns} = best;
  // A printed list repeats its header on every page, and ends with a total.
  const isTotal = ({cells}: Line) => TOTAL.test(cells.find(Boolean) ?? '');
  const repeatsHeader = ({cells}: Line) =>
    header.cells.every((title, index) => title === (cells[index] ?? ''));
  const lines = sheet.lines.filter(
    line =>
      line.number > header.number && !repeatsHeader(line) && !isTotal(line),
  );
  return {name, sheet, header, columns, lines};
}

export function headerProblems(
  {name, sheet, header, columns}: Table,
  language: Language,
): ImportProblem[] {
  const place = {sheet: sheet.name, row: header.number};
  const missing = importTables[name].required
    .filter(column => !columns.includes(column))
    .map(column => columnTitles[column][language]);
  const repeated = header.cells.filter(
    (_, index) => columns[index] && columns.indexOf(columns[index]) < index,
  );
  return [
    ...missing.map(column => ({
      ...place,
      column,
      code: 'missing_column' as const,
    })),
    ...repeated.map(column => ({
      ...place,
      column,
      code: 'repeated_column' as const,
    })),
  ];
}

/** A delimiter inside an unquoted cell, such as a decimal comma, shifts the cells after it. */
export function isShifted({sheet, header}: Table, {cells}: Line): boolean {
  const extra = cells.slice(header.cells.length);
  return sheet.delimiter === ','
    ? extra.length > 0
    : sheet.delimiter !== undefined && extra.some(Boolean);
}
