import {eq} from 'drizzle-orm';
import {batchesOf} from '../batches';
import {Directory} from '../directory';
import {groupsOf} from '../groups';
import type {Importer} from '../import-context';
import {imports} from '../imports.tables';
import {readRows} from '../read-rows';
import {enrolmentOf} from './enrolment';
import {memberReader} from './reader';
import {readRecords} from './records';
import {Roll} from './roll';
import {confirmSeats, saveAdmissions} from './save-admissions';

export const importMembers: Importer = (tables, findings) => {
  const rows = readRows(tables, memberReader, findings);

  return async context => {
    const {tx, importId} = context;
    const directory = await Directory.read(context);
    const enrolments = rows.flatMap(
      row => enrolmentOf(row, directory, context) ?? [],
    );
    const roll = new Roll(context);
    for (const group of groupsOf(enrolments, ({facility}) => facility.id)) {
      roll.addFacility(group, await readRecords(tx, group));
    }
    const added = roll.admissions.length;
    const unchanged = enrolments.length - added;
    findings.report.tallies = [
      {subject: 'members', added, changed: 0, unchanged},
    ];

    return async onProgress => {
      let saved = 0;
      for (const batch of batchesOf(roll.admissions)) {
        await saveAdmissions(context, batch);
        saved += batch.length;
        onProgress(saved / added);
      }
      const ids = enrolments.flatMap(
        each => roll.subscriptionIds.get(each) ?? [],
      );
      await tx
        .update(imports)
        .set({subscriptionIds: [...new Set(ids)]})
        .where(eq(imports.id, importId));
      await confirmSeats(context, roll);
    };
  };
};
