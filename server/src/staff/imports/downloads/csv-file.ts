import {pipeline, Readable} from 'node:stream';
import type {Language} from '@douz/domain/contracts/values';
import {stringify} from 'csv-stringify';
import {csvDialect, spreadsheetDownload} from '../../spreadsheets';

/** Sends the rows as they come, so that a long list is never held whole. */
export function csvFile(
  name: string,
  rows: Iterable<string[]> | AsyncIterable<string[]>,
  language: Language,
) {
  const text = stringify(csvDialect(language));
  // A failure destroys `text`, and Nest hears of it there.
  pipeline(Readable.from(rows), text, () => {});
  return spreadsheetDownload(text, name, 'csv');
}
