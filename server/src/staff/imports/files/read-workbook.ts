import {SECOND} from '@douz/domain/rules/time';
import readXlsxFile, {type CellValue} from 'read-excel-file/node';
import {checkedArchive} from './archive';
import {UnusableFile, type Sheet} from './sheet';

function textOf(cell: CellValue | null): string {
  if (cell instanceof Date) {
    // Excel stores fractions of a day, so 17:30 can come back as 17:29:59.999.
    const iso = new Date(Math.round(cell.getTime() / SECOND) * SECOND).toJSON();
    // A time alone falls on day zero: 30 December 1899, or 1904 on old Macs.
    return iso
      ? iso < '1904-01-03'
        ? iso.slice(11, 16)
        : iso.slice(0, 10)
      : '#';
  }
  // Excel shows 15 digits; the rest is the noise of its arithmetic.
  return typeof cell === 'number'
    ? String(Number(cell.toPrecision(15)))
    : String(cell ?? '');
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(checkedArchive(bytes));
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      lines: data.flatMap((row, index) =>
        row.some(cell => cell !== null)
          ? {number: index + 1, cells: row.map(textOf)}
          : [],
      ),
    }));
  } catch (error) {
    throw error instanceof UnusableFile
      ? error
      : new UnusableFile({code: 'unreadable_file'});
  }
}
