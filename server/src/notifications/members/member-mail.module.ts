import {Module} from '@nestjs/common';
import {InvoicesModule} from '../../invoices/invoices.module';
import {OrdersModule} from '../../orders/orders.module';
import {HolderMail} from './holder-mail';
import {MemberMail} from './member-mail';
import {ReminderPlanner} from './reminder-planner';

@Module({
  imports: [OrdersModule, InvoicesModule],
  providers: [HolderMail, MemberMail, ReminderPlanner],
  exports: [HolderMail],
})
export class MemberMailModule {}
