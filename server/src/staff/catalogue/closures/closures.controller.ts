import {
  closureDraftSchema,
  type ClosureDraft,
} from '@douz/domain/contracts/catalogue-drafts';
import {closureNoticeSchema} from '@douz/domain/contracts/managed-catalogue';
import {Body, Controller, Delete, Post} from '@nestjs/common';
import {ForStaff} from '../../../http/access-rules';
import {Answers} from '../../../http/answers';
import {CallingStaff} from '../../../http/caller';
import {IdParam} from '../../../http/input.pipe';
import type {StaffCaller} from '../../staff-caller';
import {ClosuresService} from './closures.service';

@Controller('staff/catalogue/facilities/:id/closures')
@ForStaff('manager')
export class ClosuresController {
  constructor(private readonly closures: ClosuresService) {}

  @Post()
  @Answers('Close for some days, and e-mail the families', closureNoticeSchema)
  add(
    @CallingStaff() caller: StaffCaller,
    @IdParam() facilityId: string,
    @Body({schema: closureDraftSchema}) draft: ClosureDraft,
  ) {
    return this.closures.add(caller, facilityId, draft);
  }

  @Delete(':closureId')
  @Answers('Lift a closure, and e-mail the families', closureNoticeSchema)
  lift(
    @CallingStaff() caller: StaffCaller,
    @IdParam() facilityId: string,
    @IdParam('closureId') id: string,
  ) {
    return this.closures.lift(caller, facilityId, id);
  }
}
