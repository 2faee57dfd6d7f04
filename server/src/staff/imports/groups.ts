import {isDeepStrictEqual} from 'node:util';
import type {ImportColumn} from '@douz/domain/contracts/import-columns';
import type {Findings, Row} from './findings';

export type Group<Item> = [Item, ...Item[]];

export function groupsOf<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return [...groups.values()];
}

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
