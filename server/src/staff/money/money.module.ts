import {Module} from '@nestjs/common';
import {PaymentsModule} from '../../payments/payments.module';
import {CancellationsService} from './cancellations.service';
import {ExportsController} from './exports/exports.controller';
import {RefundsController} from './refunds.controller';
import {ReportsController} from './reports.controller';
import {StrayPaymentsService} from './stray-payments.service';

@Module({
  imports: [PaymentsModule],
  controllers: [ReportsController, ExportsController, RefundsController],
  providers: [StrayPaymentsService, CancellationsService],
})
export class MoneyModule {}
