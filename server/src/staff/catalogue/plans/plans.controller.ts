import {
  planDraftSchema,
  type PlanDraft,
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
import {PlansService} from './plans.service';

@Controller('staff/catalogue/facilities/:id/plans')
@ForStaff('manager')
export class PlansController {
  constructor(private readonly plans: PlansService) {}

  @Post()
  @Answers('Add a plan', createdSchema)
  add(
    @CallingStaff() caller: StaffCaller,
    @IdParam() facilityId: string,
    @Body({schema: planDraftSchema}) draft: PlanDraft,
  ) {
    return this.plans.add(caller, facilityId, draft);
  }

  @Put(':planId')
  @Answers('Change a plan, its age bands and the slots that it offers')
  change(
    @CallingStaff() caller: StaffCaller,
    @IdParam() facilityId: string,
    @IdParam('planId') id: string,
    @Body({schema: planDraftSchema}) draft: PlanDraft,
  ) {
    return this.plans.change(caller, facilityId, id, draft);
  }

  @Delete(':planId')
  @Answers('Delete a plan, or archive one that has been sold', removalSchema)
  remove(
    @CallingStaff() caller: StaffCaller,
    @IdParam() facilityId: string,
    @IdParam('planId') id: string,
  ) {
    return this.plans.remove(caller, facilityId, id);
  }

  @Post(':planId/restore')
  @Answers('Put an archived plan back on sale')
  restore(
    @CallingStaff() caller: StaffCaller,
    @IdParam() facilityId: string,
    @IdParam('planId') id: string,
  ) {
    return this.plans.restore(caller, facilityId, id);
  }
}
