import {
  columnTitles,
  importTables,
  tableNames,
  type TableName,
} from '@douz/domain/contracts/import-columns';
import {tablesOfKind, type TemplateName} from '@douz/domain/contracts/imports';
import type {Language} from '@douz/domain/contracts/values';
import {directionOf} from '@douz/domain/format/language';
import {palettes} from '@douz/domain/look/colours';
import writeXlsxFile from 'write-excel-file/node';
import {csvFile, xlsxFile} from '../../spreadsheet-files';

function headerOf(table: TableName, language: Language): string[] {
  const {required, optional} = importTables[table];
  return [...required, ...optional].map(
    column => columnTitles[column][language],
  );
}

function sheetOf(table: TableName, language: Language) {
  const {titles, required} = importTables[table];
  const header = headerOf(table, language);
  const cells = header.map((value, position) => ({
    value,
    fontWeight: 'bold' as const,
    backgroundColor:
      palettes.light[position < required.length ? 'lime' : 'quiet'],
  }));
  return {
    sheet: titles[language],
    data: [cells],
    columns: header.map(title => ({width: Math.max(18, title.length + 4)})),
    stickyRowsCount: 1,
    rightToLeft: directionOf(language) === 'rtl',
  };
}

/** Headers only: a row of examples would end up imported. */
export async function templateFile(name: TemplateName, language: Language) {
  const table = tableNames.find(each => name === `${each}.csv`);
  if (table) {
    return csvFile(name, [headerOf(table, language)], language);
  }
  const kind = name === 'members.xlsx' ? 'members' : 'catalogue';
  const sheets = tablesOfKind[kind].map(each => sheetOf(each, language));
  const workbook = await writeXlsxFile(sheets).toBuffer();
  return xlsxFile(name, workbook);
}
