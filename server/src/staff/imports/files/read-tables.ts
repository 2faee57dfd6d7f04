import {
  MOST_IMPORT_ROWS,
  tablesOfKind,
  type ImportKind,
} from '@douz/domain/contracts/imports';
import {excerpt, type Findings} from '../findings';
import {readSheets} from './read-sheets';
import {UnusableFile} from './sheet';
import {findTable, headerProblems, type Table} from './table';

/** The file's tables of this kind. Other sheets are left out, and the report names them. */
export async function readTables(
  bytes: Buffer,
  kind: ImportKind,
  findings: Findings,
): Promise<Table[]> {
  const sheets = await readSheets(bytes);
  const known = sheets.flatMap(sheet => findTable(sheet) ?? []);
  const tables = known.filter(({name}) => tablesOfKind[kind].includes(name));
  if (tables.length === 0) {
    throw new UnusableFile({
      code: known.length > 0 ? 'wrong_kind' : 'no_header',
    });
  }
  const rowCount = tables.reduce((count, {lines}) => count + lines.length, 0);
  if (rowCount === 0 || rowCount > MOST_IMPORT_ROWS) {
    throw new UnusableFile({
      code: rowCount === 0 ? 'no_rows' : 'too_many_rows',
    });
  }

  findings.report.ignoredSheets = sheets
    .filter(
      sheet =>
        sheet.lines.length > 0 && !tables.some(table => table.sheet === sheet),
    )
    .map(({name = ''}) => excerpt(name));
  tables
    .flatMap(table => headerProblems(table, findings.language))
    .forEach(problem => findings.add(problem));
  return tables;
}
