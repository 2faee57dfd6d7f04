import {pipeline, Readable} from 'node:stream';
import type {Language} from '@douz/domain/contracts/values';
import {StreamableFile} from '@nestjs/common';
import {stringify} from 'csv-stringify';

export const CSV = 'text/csv';
export const XLSX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// A spreadsheet set to the other separator would start a new cell here.
const INNER_FORMULA = /([,;\t\r\n][ "]*)([=+\-@])/g;

const attached = (name: string) => `attachment; filename="${name}"`;

/** With the separators that Excel expects in the language. No text becomes a formula. */
export function csvFile(
  name: string,
  rows: Iterable<unknown[]> | AsyncIterable<unknown[]>,
  language: Language,
): StreamableFile {
  const [delimiter, point] = language === 'en' ? [',', '.'] : [';', ','];
  const writer = stringify({
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: {
      number: value => String(value).replace('.', point),
      string: text => text.replace(INNER_FORMULA, "$1'$2"),
    },
  });
  return new StreamableFile(
    pipeline(Readable.from(rows), writer, () => {}),
    {
      type: `${CSV}; charset=utf-8`,
      disposition: attached(name),
    },
  );
}

export function xlsxFile(name: string, workbook: Buffer): StreamableFile {
  return new StreamableFile(workbook, {
    type: XLSX,
    disposition: attached(name),
  });
}
