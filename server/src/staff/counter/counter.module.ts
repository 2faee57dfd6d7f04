import {Module} from '@nestjs/common';
import {OrdersModule} from '../../orders/orders.module';
import {PaymentsModule} from '../../payments/payments.module';
import {CashPaymentsService} from './cash-payments.service';
import {CounterController} from './counter.controller';
import {OnSiteSalesService} from './on-site-sales.service';
import {TillService} from './till.service';

@Module({
  imports: [OrdersModule, PaymentsModule],
  controllers: [CounterController],
  providers: [CashPaymentsService, OnSiteSalesService, TillService],
})
export class CounterModule {}
