import {
  newSlotsSchema,
  slotDraftSchema,
  type NewSlots,
  type SlotDraft,
} from '@douz/domain/contracts/catalogue-drafts';
import {
  createdSchema,
  removalSchema,
} from '@douz/domain/contracts/managed-catalogue';
import {Body, Controller, Delete, Post, Put} from '@nestjs/common';
import {ForStaff} from '../../../http/access-rules';
import {Answers} from '../../../http/answers';
import {CallingStaff} from '../../../http/caller';
import {IdParam} from '../../../http/input.pipe';
import type {StaffCaller} from '../../staff-caller';
import {SlotsService} from './slots.service';

@Controller('staff/catalogue/facilities/:id/slots')
@ForStaff('manager')
export class SlotsController {
  constructor(private readonly slots: SlotsService) {}

  @Post()
  @Answers('Add slots, all or none', createdSchema.array())
  add(
    @CallingStaff() caller: StaffCaller,
    @IdParam() facilityId: string,
    @Body({schema: newSlotsSchema}) {slots}: NewSlots,
  ) {
    return this.slots.add(caller, facilityId, slots);
  }

  @Put(':slotId')
  @Answers('Change a slot, its capacity and the plans that offer it')
  change(
    @CallingStaff() caller: StaffCaller,
    @IdParam() facilityId: string,
    @IdParam('slotId') id: string,
    @Body({schema: slotDraftSchema}) draft: SlotDraft,
  ) {
    return this.slots.change(caller, facilityId, id, draft);
  }

  @Delete(':slotId')
  @Answers('Delete a slot, or archive one that has been sold', removalSchema)
  remove(
    @CallingStaff() caller: StaffCaller,
    @IdParam() facilityId: string,
    @IdParam('slotId') id: string,
  ) {
    return this.slots.remove(caller, facilityId, id);
  }

  @Post(':slotId/restore')
  @Answers('Put an archived slot back on sale')
  restore(
    @CallingStaff() caller: StaffCaller,
    @IdParam() facilityId: string,
    @IdParam('slotId') id: string,
  ) {
    return this.slots.restore(caller, facilityId, id);
  }
}
