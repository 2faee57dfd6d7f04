import type {PlanDraft} from '@douz/domain/contracts/catalogue-drafts';
import type {Created, Removal} from '@douz/domain/contracts/managed-catalogue';
import {inAgeOrder, planFaults} from '@douz/domain/rules/catalogue/offer';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {plans, planSlots} from '../../../catalogue/catalogue.tables';
import type {Transaction} from '../../../database/database';
import {onlyRow} from '../../../database/rows';
import type {StaffCaller} from '../../staff-caller';
import {deleteOrArchive, lockUnsold, unarchive} from '../archive';
import {
  CatalogueEditor,
  refuseFaults,
  withId,
  type FacilityEdit,
} from '../catalogue-editor';

async function lockPlan({tx, readFacility}: FacilityEdit, id: string) {
  if (!withId((await readFacility()).plans, id).sold) {
    await lockUnsold(tx, plans, id);
  }
  const facility = await readFacility();
  return {facility, plan: withId(facility.plans, id)};
}

function columnsOf({slotIds, ...draft}: PlanDraft) {
  return {...draft, priceBands: inAgeOrder(draft.priceBands)};
}

async function offerSlots(tx: Transaction, planId: string, slotIds: string[]) {
  await tx.delete(planSlots).where(eq(planSlots.planId, planId));
  if (slotIds.length > 0) {
    await tx
      .insert(planSlots)
      .values(slotIds.map(slotId => ({planId, slotId})));
  }
}

@Injectable()
export class PlansService {
  constructor(private readonly editor: CatalogueEditor) {}

  add(caller: StaffCaller, facilityId: string, draft: PlanDraft) {
    return this.editor.editAt<Created>(caller, facilityId, async edit => {
      refuseFaults(planFaults(draft, await edit.readFacility()));
      const created = await edit.tx
        .insert(plans)
        .values({...columnsOf(draft), facilityId})
        .returning({id: plans.id})
        .then(onlyRow);
      await offerSlots(edit.tx, created.id, draft.slotIds);
      await edit.audit('plan_added', created.id, draft.names);
      return created;
    });
  }

  change(
    caller: StaffCaller,
    facilityId: string,
    id: string,
    draft: PlanDraft,
  ) {
    return this.editor.editAt(caller, facilityId, async edit => {
      const {facility} = await lockPlan(edit, id);
      refuseFaults(planFaults({...draft, id}, facility));
      await edit.tx.update(plans).set(columnsOf(draft)).where(eq(plans.id, id));
      await offerSlots(edit.tx, id, draft.slotIds);
      await edit.audit('plan_changed', id, draft.names);
    });
  }

  remove(caller: StaffCaller, facilityId: string, id: string) {
    return this.editor.editAt<Removal>(caller, facilityId, async edit => {
      const {plan} = await lockPlan(edit, id);
      const outcome = await deleteOrArchive(edit.tx, plans, plan, edit.now);
      await edit.audit(`plan_${outcome}`, id, plan.names);
      return {outcome};
    });
  }

  restore(caller: StaffCaller, facilityId: string, id: string) {
    return this.editor.editAt(caller, facilityId, async edit => {
      const {facility, plan} = await lockPlan(edit, id);
      refuseFaults(planFaults({...plan, slotIds: []}, facility));
      await unarchive(edit.tx, plans, id);
      await edit.audit('plan_restored', id, plan.names);
    });
  }
}
