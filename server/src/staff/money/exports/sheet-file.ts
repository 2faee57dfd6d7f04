import type {ExportFormat} from '@douz/domain/contracts/money';
import type {Language} from '@douz/domain/contracts/values';
import {directionOf} from '@douz/domain/format/language';
import type {CalendarDate} from '@douz/domain/rules/calendar';
import type {StreamableFile} from '@nestjs/common';
import writeXlsxFile, {type Cell as XlsxCell} from 'write-excel-file/node';
import {csvFile, xlsxFile} from '../../spreadsheet-files';

type Cell = string | number | {dirhams: number} | {date: CalendarDate};

export interface Sheet {
  headers: string[];
  rows: Cell[][];
}

function plainValue(cell: Cell): string | number {
  if (typeof cell !== 'object') {
    return cell;
  }
  return 'date' in cell ? cell.date : cell.dirhams;
}

/** A cell typed as text is never read as a formula. */
function xlsxCell(cell: Cell): XlsxCell {
  if (typeof cell !== 'object') {
    return cell;
  }
  return 'date' in cell
    ? {type: Date, value: new Date(cell.date), format: 'dd/mm/yyyy'}
    : {type: Number, value: cell.dirhams, format: '#,##0.00'};
}

function xlsxOf({headers, rows}: Sheet, language: Language): Promise<Buffer> {
  const widthOf = (column: number) =>
    Math.max(
      ...[headers, ...rows].map(
        row => String(plainValue(row[column] ?? '')).length,
      ),
    );
  return writeXlsxFile(
    [
      headers.map(value => ({value, fontWeight: 'bold' as const})),
      ...rows.map(row => row.map(xlsxCell)),
    ],
    {
      columns: headers.map((_, column) => ({width: widthOf(column) + 5})),
      stickyRowsCount: 1,
      rightToLeft: directionOf(language) === 'rtl',
    },
  ).toBuffer();
}

export async function sheetFile(
  sheet: Sheet,
  {
    name,
    format,
    language,
  }: {name: string; format: ExportFormat; language: Language},
): Promise<StreamableFile> {
  const fileName = `douz-${name}.${format}`;
  if (format === 'xlsx') {
    return xlsxFile(fileName, await xlsxOf(sheet, language));
  }
  const rows = sheet.rows.map(row => row.map(plainValue));
  return csvFile(fileName, [sheet.headers, ...rows], language);
}
