import {
  facilityDetailsSchema,
  weeklyHoursSchema,
  type FacilityDetails,
  type WeeklyHours,
} from '@douz/domain/contracts/catalogue-drafts';
import {
  createdSchema,
  facilityOutlineSchema,
  managedFacilitySchema,
  removalSchema,
} from '@douz/domain/contracts/managed-catalogue';
import {Body, Controller, Delete, Get, Post, Put} from '@nestjs/common';
import {ForStaff} from '../../../http/access-rules';
import {Answers} from '../../../http/answers';
import {CallingStaff} from '../../../http/caller';
import {IdParam} from '../../../http/input.pipe';
import type {StaffCaller} from '../../staff-caller';
import {FacilitiesService} from './facilities.service';

@Controller('staff/catalogue/facilities')
@ForStaff('manager')
export class FacilitiesController {
  constructor(private readonly facilities: FacilitiesService) {}

  @Get()
  @Answers('List the facilities that I manage', facilityOutlineSchema.array())
  list(@CallingStaff() caller: StaffCaller) {
    return this.facilities.list(caller);
  }

  @Post()
  @ForStaff('admin')
  @Answers('Add a facility', createdSchema)
  add(
    @CallingStaff() caller: StaffCaller,
    @Body({schema: facilityDetailsSchema}) details: FacilityDetails,
  ) {
    return this.facilities.add(caller, details);
  }

  @Get(':id')
  @Answers('Read a facility with all that it offers', managedFacilitySchema)
  read(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.facilities.read(caller, id);
  }

  @Put(':id')
  @Answers('Change a facility’s names, address and position')
  change(
    @CallingStaff() caller: StaffCaller,
    @IdParam() id: string,
    @Body({schema: facilityDetailsSchema}) details: FacilityDetails,
  ) {
    return this.facilities.change(caller, id, details);
  }

  @Put(':id/hours')
  @Answers('Set a facility’s opening hours')
  setHours(
    @CallingStaff() caller: StaffCaller,
    @IdParam() id: string,
    @Body({schema: weeklyHoursSchema}) hours: WeeklyHours,
  ) {
    return this.facilities.setHours(caller, id, hours);
  }

  @Delete(':id')
  @ForStaff('admin')
  @Answers('Delete a facility, or archive one with a history', removalSchema)
  remove(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.facilities.remove(caller, id);
  }

  @Post(':id/restore')
  @ForStaff('admin')
  @Answers('Restore an archived facility')
  restore(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.facilities.restore(caller, id);
  }
}
