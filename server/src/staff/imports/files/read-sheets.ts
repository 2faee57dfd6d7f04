import {readCsv} from './read-csv';
import {readWorkbook} from './read-workbook';
import {UnusableFile, type Sheet} from './sheet';

const ZIP_SIGNATURE = '504b0304';
/** Excel 97–2003, and any workbook with a password. */
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_EXCEL_SIGNATURE) {
    throw new UnusableFile({code: 'old_excel'});
  }
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : [readCsv(bytes)];
}
