import {isUtf8} from 'node:buffer';
import {MOST_IMPORT_ROWS} from '@douz/domain/contracts/imports';
import {CsvError, parse, type Options} from 'csv-parse/sync';
import {countTitles, HEADER_SEARCH_ROWS} from './headers';
import {UnusableFile, type Line, type Sheet} from './sheet';

const DELIMITERS = [';', ',', '\t', '|'];
// Rows of bare delimiters count here, so there is room above the stated limit.
const MOST_RECORDS = 2 * MOST_IMPORT_ROWS;

const DIALECT: Options = {
  bom: true,
  trim: true,
  relax_column_count: true,
  skip_empty_lines: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** The one under which a row near the top reads best as a header. */
function delimiterOf(bytes: Buffer): string | undefined {
  const top = bytes.subarray(0, 100_000);
  const scores = DELIMITERS.map(delimiter => {
    const records = parse(top, {
      ...DIALECT,
      delimiter,
      trim: false,
      to: HEADER_SEARCH_ROWS,
      relax_quotes: true,
      skip_records_with_error: true,
      skip_records_with_empty_values: true,
    });
    return Math.max(0, ...records.map(countTitles));
  });
  const best = Math.max(...scores);
  return best > 0 ? DELIMITERS[scores.indexOf(best)] : undefined;
}

export function readCsv(bytes: Buffer): Sheet {
  if (!isUtf8(bytes)) {
    throw new UnusableFile({code: 'not_utf8'});
  }
  const delimiter = delimiterOf(bytes);
  if (!delimiter) {
    throw new UnusableFile({code: 'no_header'});
  }
  const lines: Line[] = [];
  try {
    parse(bytes, {
      ...DIALECT,
      delimiter,
      on_record(record, {records, empty_lines}) {
        if (records > MOST_RECORDS) {
          throw new UnusableFile({code: 'too_many_rows'});
        }
        const cells = record.map(cell => cell.trim());
        if (cells.some(Boolean)) {
          lines.push({number: records + empty_lines, cells});
        }
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) {
      const row = Number(error.records) + Number(error.empty_lines) + 1;
      throw new UnusableFile({code: 'broken_quotes', row});
    }
    throw error;
  }
  return {delimiter, lines};
}
