import {Module} from '@nestjs/common';
import {PaymentsModule} from '../payments/payments.module';
import {OrderReader} from './order-reader';
import {OrdersController} from './orders.controller';
import {OrdersService} from './orders.service';

@Module({
  imports: [PaymentsModule],
  controllers: [OrdersController],
  providers: [OrdersService, OrderReader],
  exports: [OrderReader],
})
export class OrdersModule {}
