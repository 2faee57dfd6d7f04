import {Module} from '@nestjs/common';
import {InvoicesModule} from '../../invoices/invoices.module';
import {OrdersModule} from '../../orders/orders.module';
import {MemberMail} from './member-mail';
import {ReminderPlanner} from './reminder-planner';

@Module({
  imports: [OrdersModule, InvoicesModule],
  providers: [MemberMail, ReminderPlanner],
})
export class MemberMailModule {}
