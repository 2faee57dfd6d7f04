import {SECOND} from '@douz/domain/rules/time';
import {Unzip, UnzipInflate} from 'fflate';
import readXlsxFile, {type CellValue} from 'read-excel-file/node';
import {UnusableFile, type Sheet} from './sheet';

const LARGEST_UNPACKED_BYTES = 80_000_000;
// Deflate packs about a thousand to one at best, so a step stays near 16 MB.
const STEP_BYTES = 16_384;

/** Counts what the archive really holds, since the sizes that it declares can lie. */
function checkUnpackedSize(bytes: Buffer): void {
  let unpacked = 0;
  const archive = new Unzip(entry => {
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpacked += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    const end = at + STEP_BYTES;
    archive.push(bytes.subarray(at, end), end >= bytes.length);
    if (unpacked > LARGEST_UNPACKED_BYTES) {
      throw new UnusableFile({code: 'too_much_data'});
    }
  }
}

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
    checkUnpackedSize(bytes);
    const sheets = await readXlsxFile(bytes);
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
