import {
  promotionDraftSchema,
  type PromotionDraft,
} from '@douz/domain/contracts/catalogue-drafts';
import {
  createdSchema,
  managedPromotionSchema,
  removalSchema,
} from '@douz/domain/contracts/managed-catalogue';
import {Body, Controller, Delete, Get, Post, Put} from '@nestjs/common';
import {ForStaff} from '../../../http/access-rules';
import {Answers} from '../../../http/answers';
import {CallingStaff} from '../../../http/caller';
import {IdParam} from '../../../http/input.pipe';
import type {StaffCaller} from '../../staff-caller';
import {PromotionsService} from './promotions.service';

@Controller('staff/catalogue/promotions')
@ForStaff('manager')
export class PromotionsController {
  constructor(private readonly promotions: PromotionsService) {}

  @Get()
  @Answers('List promotions, with their codes', managedPromotionSchema.array())
  list(@CallingStaff() caller: StaffCaller) {
    return this.promotions.list(caller);
  }

  @Post()
  @Answers('Add a promotion', createdSchema)
  add(
    @CallingStaff() caller: StaffCaller,
    @Body({schema: promotionDraftSchema}) draft: PromotionDraft,
  ) {
    return this.promotions.add(caller, draft);
  }

  @Put(':id')
  @Answers('Change a promotion for the orders to come')
  change(
    @CallingStaff() caller: StaffCaller,
    @IdParam() id: string,
    @Body({schema: promotionDraftSchema}) draft: PromotionDraft,
  ) {
    return this.promotions.change(caller, id, draft);
  }

  @Delete(':id')
  @Answers('Delete a promotion, or archive one that was used', removalSchema)
  remove(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.promotions.remove(caller, id);
  }

  @Post(':id/restore')
  @Answers('Restore an archived promotion')
  restore(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.promotions.restore(caller, id);
  }
}
