import type {ImportContext, Importer} from '../import-context';
import {lockManySlots} from '../lock-many-slots';
import {readRows} from '../read-rows';
import {facilityReader, planReader, slotReader} from './readers';
import {reviseFacilities} from './revise-facilities';
import {revisePlans} from './revise-plans';
import {reviseSlots} from './revise-slots';
import {startRevision, type Revision} from './revision';
import {saveRevision} from './save-revision';

export const importCatalogue: Importer = (tables, findings) => {
  const facilityRows = readRows(tables, facilityReader, findings);
  const planRows = readRows(tables, planReader, findings);
  const slotRows = readRows(tables, slotReader, findings);

  async function revise(context: ImportContext): Promise<Revision> {
    const revision = await startRevision(context);
    reviseFacilities(facilityRows, revision);
    // One unreadable facility would otherwise fault every row that names it.
    if (!findings.faultedAny('facilities')) {
      revisePlans(planRows, revision);
    }
    if (!findings.faultedAny('facilities', 'plans')) {
      reviseSlots(slotRows, revision);
    }
    findings.report.tallies = Object.values(revision.changes)
      .map(({tally}) => tally)
      .filter(({added, changed, unchanged}) => added + changed + unchanged > 0);
    return revision;
  }

  return async context => {
    const checked = await revise(context);
    if (context.maySave()) {
      // Seats are counted again under the locks of the slots that change, and of no others.
      const slotIds = checked.changes.slots.changed.map(slot => slot.id);
      await lockManySlots(context.tx, slotIds);
      const revision = slotIds.length > 0 ? await revise(context) : checked;
      await saveRevision(revision);
    }
  };
};
