import {
  basketSchema,
  newOrderSchema,
  orderSchema,
  quoteSchema,
  type Basket,
  type NewOrder,
} from '@douz/domain/contracts/orders';
import type {Language} from '@douz/domain/contracts/values';
import {Body, Controller, Get, Post} from '@nestjs/common';
import {ApiHeader} from '@nestjs/swagger';
import {ForMembers} from '../http/access-rules';
import {Answers} from '../http/answers';
import {AccountId, AskedLanguage, IdempotencyKey} from '../http/caller';
import {IdParam} from '../http/input.pipe';
import {OrderReader} from './order-reader';
import {OrdersService} from './orders.service';

@Controller('orders')
@ForMembers()
export class OrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly reader: OrderReader,
  ) {}

  @Post('quote')
  @Answers('Price a basket without holding seats', quoteSchema)
  quote(
    @AccountId() accountId: string,
    @Body({schema: basketSchema}) basket: Basket,
  ) {
    return this.orders.quote(accountId, basket);
  }

  @Post()
  @ApiHeader({name: 'Idempotency-Key', required: true})
  @Answers('Order subscriptions or renewals', orderSchema)
  place(
    @AccountId() accountId: string,
    @IdempotencyKey() idempotencyKey: string,
    @Body({schema: newOrderSchema}) request: NewOrder,
    @AskedLanguage() language?: Language,
  ) {
    return this.orders.place({accountId, idempotencyKey, request, language});
  }

  @Get()
  @Answers(
    'List the orders that are unpaid or have a refund due',
    orderSchema.array(),
  )
  open(@AccountId() accountId: string) {
    return this.reader.open(accountId);
  }

  @Get(':id')
  @Answers('Read an order', orderSchema)
  one(@AccountId() accountId: string, @IdParam() id: string) {
    return this.reader.own(accountId, id);
  }

  @Post(':id/cancel')
  @Answers('Cancel an unpaid order', orderSchema)
  cancel(@AccountId() accountId: string, @IdParam() id: string) {
    return this.orders.cancel(accountId, id);
  }
}
