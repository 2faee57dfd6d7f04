import {randomUUID} from 'node:crypto';
import type {SlotDraft} from '@douz/domain/contracts/catalogue-drafts';
import type {Created, Removal} from '@douz/domain/contracts/managed-catalogue';
import {slotFaults} from '@douz/domain/rules/catalogue/offer';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {planSlots, slots} from '../../../catalogue/catalogue.tables';
import {lockSlots} from '../../../catalogue/seats';
import type {Transaction} from '../../../database/database';
import type {StaffCaller} from '../../staff-caller';
import {deleteOrArchive, lockUnsold, unarchive} from '../archive';
import {slotLabel} from '../audit-labels';
import {
  CatalogueEditor,
  refuseFaults,
  withId,
  type FacilityEdit,
} from '../catalogue-editor';

/** No order commits without this lock, so the seats counted here stay as they are. */
async function lockSlot({tx, readFacility}: FacilityEdit, id: string) {
  const {sold} = withId((await readFacility()).slots, id);
  await (sold ? lockSlots(tx, [id]) : lockUnsold(tx, slots, id));
  const facility = await readFacility();
  return {facility, slot: withId(facility.slots, id)};
}

async function offerIn(tx: Transaction, slotId: string, planIds: string[]) {
  await tx.delete(planSlots).where(eq(planSlots.slotId, slotId));
  if (planIds.length > 0) {
    await tx
      .insert(planSlots)
      .values(planIds.map(planId => ({planId, slotId})));
  }
}

@Injectable()
export class SlotsService {
  constructor(private readonly editor: CatalogueEditor) {}

  add(caller: StaffCaller, facilityId: string, drafts: SlotDraft[]) {
    return this.editor.editAt(caller, facilityId, async edit => {
      const facility = await edit.readFacility();
      const created: Created[] = [];
      for (const draft of drafts) {
        refuseFaults(slotFaults(draft, facility));
        const slot = {...draft, id: randomUUID(), facilityId};
        await edit.tx.insert(slots).values(slot);
        await offerIn(edit.tx, slot.id, slot.planIds);
        await edit.audit('slot_added', slot.id, await slotLabel(edit.tx, slot));
        facility.slots.push({...slot, booked: 0, sold: false, archived: false});
        created.push({id: slot.id});
      }
      return created;
    });
  }

  change(
    caller: StaffCaller,
    facilityId: string,
    id: string,
    draft: SlotDraft,
  ) {
    return this.editor.editAt(caller, facilityId, async edit => {
      const {facility} = await lockSlot(edit, id);
      refuseFaults(slotFaults({...draft, id}, facility));
      const {planIds, ...columns} = draft;
      await edit.tx.update(slots).set(columns).where(eq(slots.id, id));
      await offerIn(edit.tx, id, planIds);
      await edit.audit('slot_changed', id, await slotLabel(edit.tx, draft));
    });
  }

  remove(caller: StaffCaller, facilityId: string, id: string) {
    return this.editor.editAt<Removal>(caller, facilityId, async edit => {
      const {slot} = await lockSlot(edit, id);
      const outcome = await deleteOrArchive(edit.tx, slots, slot, edit.now);
      await edit.audit(`slot_${outcome}`, id, await slotLabel(edit.tx, slot));
      return {outcome};
    });
  }

  restore(caller: StaffCaller, facilityId: string, id: string) {
    return this.editor.editAt(caller, facilityId, async edit => {
      const {facility, slot} = await lockSlot(edit, id);
      refuseFaults(slotFaults(slot, facility));
      await unarchive(edit.tx, slots, id);
      await edit.audit('slot_restored', id, await slotLabel(edit.tx, slot));
    });
  }
}
