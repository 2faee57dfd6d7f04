import {eq} from 'drizzle-orm';
import {readActivities} from '../../catalogue/activities/activities.queries';
import {readBareFacilities} from '../../catalogue/managed-facilities';
import {batchesOf} from '../batches';
import {Directory} from '../directory';
import type {Place} from '../findings';
import type {Importer} from '../import-context';
import {imports} from '../imports.tables';
import {readRows} from '../read-rows';
import {enrolmentOf} from './enrolment';
import {passToLinkedFamilies} from './linked-families';
import {portionsOf} from './portions';
import {memberReader} from './reader';
import {readRecords} from './records';
import {Roll} from './roll';
import {confirmSeats, saveAdmissions} from './save-admissions';

export const importMembers: Importer = (tables, findings) => {
  const rows = readRows(tables, memberReader, findings);

  return async context => {
    const {tx, importId, caller, maySave, onProgress} = context;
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

    for await (const {facility, portion} of portionsOf(
      rows,
      directory,
      context,
    )) {
      const enrolments = portion.flatMap(
        row => enrolmentOf(row, facility, directory, context) ?? [],
      );
      const roll = new Roll(context, totals);
      roll.add(enrolments, await readRecords(tx, facility.id, enrolments));
      count('unchanged', enrolments.length - roll.admissions.length);
      for (const batch of batchesOf(roll.admissions)) {
        if (maySave()) {
          await saveAdmissions(context, batch);
        }
        count('added', batch.length);
      }
    }
    if (maySave()) {
      const subscriptionIds = [...totals.subscriptionIds];
      await tx
        .update(imports)
        .set({subscriptionIds})
        .where(eq(imports.id, importId));
      await passToLinkedFamilies(context, subscriptionIds);
      await confirmSeats(context, totals);
    }
  };
};
