import {
  cashPaymentSchema,
  counterOrderSchema,
  onSiteRegistrationSchema,
  onSiteRenewalSchema,
  onSiteSaleSchema,
  tillQuerySchema,
  tillSchema,
  type CashPayment,
  type OnSiteRegistration,
  type OnSiteRenewal,
  type OnSiteRequest,
  type TillQuery,
} from '@douz/domain/contracts/counter';
import {quoteSchema} from '@douz/domain/contracts/orders';
import type {Language} from '@douz/domain/contracts/values';
import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {ApiHeader} from '@nestjs/swagger';
import {ForStaff} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {AskedLanguage, CallingStaff, IdempotencyKey} from '../../http/caller';
import type {StaffCaller} from '../staff-caller';
import {CashPaymentsService} from './cash-payments.service';
import {OnSiteSalesService} from './on-site-sales.service';
import {TillService} from './till.service';

@Controller('staff')
@ForStaff('cashier', 'manager')
export class CounterController {
  constructor(
    private readonly cash: CashPaymentsService,
    private readonly sales: OnSiteSalesService,
    private readonly till: TillService,
  ) {}

  // A POST, so that the code stays out of addresses and proxies' logs.
  @Post('cash-payments/lookup')
  @Answers('Find the order of a payment code', counterOrderSchema)
  find(
    @CallingStaff() cashier: StaffCaller,
    @Body({schema: cashPaymentSchema}) {paymentCode}: CashPayment,
  ) {
    return this.cash.find(cashier, paymentCode);
  }

  @Post('cash-payments')
  @Answers('Take the cash for a payment code', counterOrderSchema)
  take(
    @CallingStaff() cashier: StaffCaller,
    @Body({schema: cashPaymentSchema}) {paymentCode}: CashPayment,
  ) {
    return this.cash.take(cashier, paymentCode);
  }

  @Post('quotes')
  @Answers('Price a registration or a renewal', quoteSchema)
  quote(
    @CallingStaff() cashier: StaffCaller,
    @Body({schema: onSiteRenewalSchema.or(onSiteRegistrationSchema)})
    request: OnSiteRequest,
  ) {
    return this.sales.quote(cashier, request);
  }

  @Post('registrations')
  @ApiHeader({name: 'Idempotency-Key', required: true})
  @Answers('Register someone on site, paid in cash', onSiteSaleSchema)
  register(
    @CallingStaff() cashier: StaffCaller,
    @IdempotencyKey() idempotencyKey: string,
    @Body({schema: onSiteRegistrationSchema}) request: OnSiteRegistration,
    @AskedLanguage() language?: Language,
  ) {
    return this.sales.sell({cashier, idempotencyKey, request, language});
  }

  @Post('renewals')
  @ApiHeader({name: 'Idempotency-Key', required: true})
  @Answers('Renew a subscription on site, paid in cash', onSiteSaleSchema)
  renew(
    @CallingStaff() cashier: StaffCaller,
    @IdempotencyKey() idempotencyKey: string,
    @Body({schema: onSiteRenewalSchema}) request: OnSiteRenewal,
    @AskedLanguage() language?: Language,
  ) {
    return this.sales.sell({cashier, idempotencyKey, request, language});
  }

  @Get('till')
  @Answers('Get a day’s cash takings, by cashier', tillSchema)
  takings(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: tillQuerySchema}) query: TillQuery,
  ) {
    return this.till.read(caller, query);
  }
}
