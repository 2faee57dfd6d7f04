import type {Readable} from 'node:stream';
import type {Language} from '@douz/domain/contracts/values';
import {StreamableFile} from '@nestjs/common';
import type {Options} from 'csv-stringify';

// A spreadsheet set to the other separator would start a new cell here.
const INNER_FORMULA = /(?<=[,;\t\r\n][\s"]*)[=+\-@]/g;

/** The separators that Excel expects in the reader's language. Text never becomes a formula. */
export function csvDialect(language: Language): Options {
  const [delimiter, point] = language === 'en' ? [',', '.'] : [';', ','];
  return {
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: {
      number: value => String(value).replace('.', point),
      string: text => text.replace(INNER_FORMULA, "'$&"),
    },
  };
}

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export function spreadsheetDownload(
  content: Readable,
  name: string,
  format: keyof typeof CONTENT_TYPES,
): StreamableFile {
  return new StreamableFile(content, {
    type: CONTENT_TYPES[format],
    disposition: `attachment; filename="douz-${name}.${format}"`,
  });
}
