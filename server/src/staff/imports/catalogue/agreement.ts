import {isDeepStrictEqual} from 'node:util';
import type {ImportColumn} from '@douz/domain/contracts/import-columns';
import type {Group} from '@douz/domain/lists/groups';
import type {Findings, Row} from '../findings';

/** Rows that describe one thing must say the same of it. */
export function checkAgreement<Values>(
  [first, ...others]: Group<Row<Values>>,
  columns: readonly (keyof Values & ImportColumn)[],
  findings: Findings,
): void {
  for (const row of others) {
    for (const column of columns) {
      if (!isDeepStrictEqual(row.values[column], first.values[column])) {
        findings.refuse(row, column, 'differs_from_row', first.line.number);
      }
    }
  }
}
