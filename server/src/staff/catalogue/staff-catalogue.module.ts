import {Module} from '@nestjs/common';
import {MemberMailModule} from '../../notifications/members/member-mail.module';
import {ActivitiesController} from './activities/activities.controller';
import {ActivitiesService} from './activities/activities.service';
import {CatalogueEditor} from './catalogue-editor';
import {ClosureMail} from './closures/closure-mail';
import {ClosuresController} from './closures/closures.controller';
import {ClosuresService} from './closures/closures.service';
import {FacilitiesController} from './facilities/facilities.controller';
import {FacilitiesService} from './facilities/facilities.service';
import {PlansController} from './plans/plans.controller';
import {PlansService} from './plans/plans.service';
import {PromotionsController} from './promotions/promotions.controller';
import {PromotionsService} from './promotions/promotions.service';
import {SlotsController} from './slots/slots.controller';
import {SlotsService} from './slots/slots.service';

@Module({
  imports: [MemberMailModule],
  controllers: [
    ActivitiesController,
    FacilitiesController,
    PlansController,
    SlotsController,
    ClosuresController,
    PromotionsController,
  ],
  providers: [
    CatalogueEditor,
    ActivitiesService,
    FacilitiesService,
    PlansService,
    SlotsService,
    ClosuresService,
    ClosureMail,
    PromotionsService,
  ],
})
export class StaffCatalogueModule {}
