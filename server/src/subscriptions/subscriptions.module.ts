import {Module} from '@nestjs/common';
import {InvoicesModule} from '../invoices/invoices.module';
import {LinkingService} from './linking.service';
import {SubscriptionsController} from './subscriptions.controller';
import {SubscriptionsService} from './subscriptions.service';

@Module({
  imports: [InvoicesModule],
  controllers: [SubscriptionsController],
  providers: [SubscriptionsService, LinkingService],
})
export class SubscriptionsModule {}
