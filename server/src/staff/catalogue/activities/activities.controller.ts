import {
  activityDraftSchema,
  type ActivityDraft,
} from '@douz/domain/contracts/catalogue-drafts';
import {
  createdSchema,
  managedActivitySchema,
  removalSchema,
} from '@douz/domain/contracts/managed-catalogue';
import {Body, Controller, Delete, Get, Post, Put} from '@nestjs/common';
import {ForStaff} from '../../../http/access-rules';
import {Answers} from '../../../http/answers';
import {CallingStaff} from '../../../http/caller';
import {IdParam} from '../../../http/input.pipe';
import type {StaffCaller} from '../../staff-caller';
import {ActivitiesService} from './activities.service';

/** Every facility shares the activities, so only administrators change them. */
@Controller('staff/catalogue/activities')
@ForStaff('admin')
export class ActivitiesController {
  constructor(private readonly activities: ActivitiesService) {}

  @Get()
  @ForStaff('manager')
  @Answers('List the activities', managedActivitySchema.array())
  list() {
    return this.activities.list();
  }

  @Post()
  @Answers('Add an activity', createdSchema)
  add(
    @CallingStaff() caller: StaffCaller,
    @Body({schema: activityDraftSchema}) draft: ActivityDraft,
  ) {
    return this.activities.add(caller, draft);
  }

  @Put(':id')
  @Answers('Change an activity’s names and picture')
  change(
    @CallingStaff() caller: StaffCaller,
    @IdParam() id: string,
    @Body({schema: activityDraftSchema}) draft: ActivityDraft,
  ) {
    return this.activities.change(caller, id, draft);
  }

  @Delete(':id')
  @Answers('Delete an activity that nothing uses', removalSchema)
  remove(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.activities.remove(caller, id);
  }
}
