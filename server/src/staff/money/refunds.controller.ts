import {
  cancellationSchema,
  cancelledSchema,
  refundOfferSchema,
  scopeSchema,
  strayPaymentSchema,
  type Cancellation,
  type Scope,
} from '@douz/domain/contracts/money';
import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {ForStaff} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {CallingStaff} from '../../http/caller';
import {IdParam} from '../../http/input.pipe';
import {scoped} from '../scope';
import type {StaffCaller} from '../staff-caller';
import {CancellationsService} from './cancellations.service';
import {StrayPaymentsService} from './stray-payments.service';

@Controller('staff')
@ForStaff('manager')
export class RefundsController {
  constructor(
    private readonly strays: StrayPaymentsService,
    private readonly cancellations: CancellationsService,
  ) {}

  @Get('stray-payments')
  @Answers('List the payments to void or refund', strayPaymentSchema.array())
  list(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: scopeSchema}) scope: Scope,
  ) {
    return this.strays.list(scoped(caller, scope));
  }

  @Post('stray-payments/:id/returned')
  @Answers('Record that a payment was voided or refunded at the processor')
  markReturned(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.strays.markReturned(caller, id);
  }

  @Get('subscriptions/:id/refund')
  @Answers(
    'Tell what cancelling a subscription could refund',
    refundOfferSchema,
  )
  offer(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.cancellations.offer(caller, id);
  }

  @Post('subscriptions/:id/cancel')
  @Answers(
    'Cancel a subscription, with a credit note for the refund',
    cancelledSchema,
  )
  cancel(
    @CallingStaff() caller: StaffCaller,
    @IdParam() id: string,
    @Body({schema: cancellationSchema}) terms: Cancellation,
  ) {
    return this.cancellations.cancel(caller, id, terms);
  }
}
