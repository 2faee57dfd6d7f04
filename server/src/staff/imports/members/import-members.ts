import {eq} from 'drizzle-orm';
import {readActivities} from '../../catalogue/activities/activities.queries';
import {
  readBareFacilities,
  readManagedFacility,
} from '../../catalogue/managed-facilities';
import {batchesOf} from '../batches';
import {Directory} from '../directory';
import type {Place, Row} from '../findings';
import {groupsOf} from '../groups';
import type {Importer} from '../import-context';
import {imports} from '../imports.tables';
import {readRows} from '../read-rows';
import {enrolmentOf} from './enrolment';
import {memberReader, type MemberValues} from './reader';
import {readRecords} from './records';
import {Roll} from './roll';
import {confirmSeats, saveAdmissions} from './save-admissions';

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

/** Takes one facility at a time, so that a country's catalogue is never held whole. */
export const importMembers: Importer = (tables, findings) => {
  const rows = readRows(tables, memberReader, findings);

  return async context => {
    const {tx, importId, caller, moment, maySave, onProgress} = context;
    const known = await readBareFacilities(tx, caller.facilityId);
    const directory = new Directory(context, known, await readActivities(tx));
    const tally = {
      subject: 'members' as const,
      added: 0,
      changed: 0,
      unchanged: 0,
    };
    const totals = {
      subscriptionIds: new Set<string>(),
      lastSeated: new Map<string, Place>(),
    };
    findings.report.tallies = [tally];

    function count(outcome: 'added' | 'unchanged', more: number): void {
      tally[outcome] += more;
      onProgress((tally.added + tally.unchanged) / rows.length);
    }

    for (const [id, ownRows] of rowsByFacility(rows, directory)) {
      const facility = await readManagedFacility(tx, moment, id);
      const enrolments = ownRows.flatMap(
        row => enrolmentOf(row, facility, directory, context) ?? [],
      );
      const roll = new Roll(context, totals);
      roll.add(enrolments, await readRecords(tx, id, enrolments));
      count('unchanged', enrolments.length - roll.admissions.length);
      for (const batch of batchesOf(roll.admissions)) {
        if (maySave()) {
          await saveAdmissions(context, batch);
        }
        count('added', batch.length);
      }
    }
    if (maySave()) {
      await tx
        .update(imports)
        .set({subscriptionIds: [...totals.subscriptionIds]})
        .where(eq(imports.id, importId));
      await confirmSeats(context, totals);
    }
  };
};
