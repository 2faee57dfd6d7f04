import type {
  FacilityDetails,
  WeeklyHours,
} from '@douz/domain/contracts/catalogue-drafts';
import type {Created, Removal} from '@douz/domain/contracts/managed-catalogue';
import {
  facilityFaults,
  hoursFaults,
  inWeekOrder,
} from '@douz/domain/rules/catalogue/facilities';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {facilities} from '../../../catalogue/catalogue.tables';
import {Database} from '../../../database/database';
import {onlyRow} from '../../../database/rows';
import {NetworkClock} from '../../../time/network-clock';
import {checkWorksAt, type StaffCaller} from '../../staff-caller';
import {deleteOrArchive, lockUnsold, unarchive} from '../archive';
import {CatalogueEditor, refuseFaults, type Edit} from '../catalogue-editor';
import {readManagedFacility} from '../managed-facilities';
import {deleteOffer, hasHistory, readOutlines} from './facilities.queries';

async function checkName(
  {tx, today}: Edit,
  facility: FacilityDetails & {id?: string},
): Promise<void> {
  refuseFaults(facilityFaults(facility, await readOutlines(tx, today, null)));
}

@Injectable()
export class FacilitiesService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly editor: CatalogueEditor,
  ) {}

  list(caller: StaffCaller) {
    return readOutlines(this.db, this.clock.today(), caller.facilityId);
  }

  async read(caller: StaffCaller, id: string) {
    checkWorksAt(caller, id);
    return readManagedFacility(this.db, this.clock.read(), id);
  }

  add(caller: StaffCaller, details: FacilityDetails): Promise<Created> {
    return this.editor.edit(caller, async edit => {
      await checkName(edit, details);
      const created = await edit.tx
        .insert(facilities)
        .values({...details, openingHours: []})
        .returning({id: facilities.id})
        .then(onlyRow);
      await edit.audit('facility_added', created.id, details.names);
      return created;
    });
  }

  change(caller: StaffCaller, id: string, details: FacilityDetails) {
    return this.editor.editAt(caller, id, async edit => {
      await edit.readFacility();
      await checkName(edit, {...details, id});
      await edit.tx
        .update(facilities)
        .set(details)
        .where(eq(facilities.id, id));
      await edit.audit('facility_changed', id, details.names);
    });
  }

  setHours(caller: StaffCaller, id: string, {openingHours}: WeeklyHours) {
    return this.editor.editAt(caller, id, async edit => {
      const {names, slots} = await edit.readFacility();
      refuseFaults(hoursFaults(openingHours, slots));
      await edit.tx
        .update(facilities)
        .set({openingHours: inWeekOrder(openingHours)})
        .where(eq(facilities.id, id));
      await edit.audit('hours_changed', id, names);
    });
  }

  remove(caller: StaffCaller, id: string): Promise<Removal> {
    return this.editor.editAt(caller, id, async edit => {
      const {tx, now} = edit;
      if (!(await hasHistory(tx, id))) {
        await lockUnsold(tx, facilities, id);
      }
      const {names} = await edit.readFacility();
      const sold = await hasHistory(tx, id);
      if (!sold) {
        await deleteOffer(tx, id);
      }
      const outcome = await deleteOrArchive(tx, facilities, {id, sold}, now);
      await edit.audit(`facility_${outcome}`, id, names);
      return {outcome};
    });
  }

  restore(caller: StaffCaller, id: string) {
    return this.editor.editAt(caller, id, async edit => {
      const facility = await edit.readFacility();
      await checkName(edit, facility);
      await unarchive(edit.tx, facilities, id);
      await edit.audit('facility_restored', id, facility.names);
    });
  }
}
