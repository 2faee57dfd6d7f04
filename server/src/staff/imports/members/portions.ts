import {groupsOf} from '@douz/domain/lists/groups';
import {foldText} from '@douz/domain/text/search';
import {readManagedFacility} from '../../catalogue/managed-facilities';
import {batchesOf} from '../batches';
import type {Directory} from '../directory';
import type {Row} from '../findings';
import type {ImportContext} from '../import-context';
import type {MemberValues} from './reader';

const PEOPLE_AT_A_TIME = 5000;

/** A facility that cannot be found is reported once, on the first row that spells it so. */
function rowsByFacility(rows: Row<MemberValues>[], directory: Directory) {
  const byId = new Map<string, Row<MemberValues>[]>();
  for (const alike of groupsOf(
    rows,
    ({values}) => `${values.facility}|${values.city}`,
  )) {
    const id = directory.facilityOf(alike[0])?.id;
    if (id) {
      byId.set(id, byId.get(id)?.concat(alike) ?? alike);
    }
  }
  return byId;
}

/** Portions that fit in memory: each is of one facility, and has all of a person's rows there. */
export async function* portionsOf(
  rows: Row<MemberValues>[],
  directory: Directory,
  {tx, moment}: ImportContext,
) {
  for (const [id, ownRows] of rowsByFacility(rows, directory)) {
    const facility = await readManagedFacility(tx, moment, id);
    const people = groupsOf(
      ownRows,
      ({values}) => foldText(values.fullName) + values.birthDate,
    );
    for (const some of batchesOf(people, PEOPLE_AT_A_TIME)) {
      yield {facility, portion: some.flat()};
    }
  }
}
