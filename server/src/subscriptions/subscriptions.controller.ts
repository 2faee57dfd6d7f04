import {
  linkRequestSchema,
  subscriptionRecordSchema,
  subscriptionSchema,
  type LinkRequest,
} from '@douz/domain/contracts/subscriptions';
import {Body, Controller, Get, Post} from '@nestjs/common';
import {ForMembers} from '../http/access-rules';
import {Answers} from '../http/answers';
import {AccountId} from '../http/caller';
import {IdParam} from '../http/input.pipe';
import {LinkingService} from './linking.service';
import {SubscriptionsService} from './subscriptions.service';

@Controller()
@ForMembers()
export class SubscriptionsController {
  constructor(
    private readonly subscriptions: SubscriptionsService,
    private readonly linking: LinkingService,
  ) {}

  @Get('subscriptions')
  @Answers("List the family's subscriptions", subscriptionSchema.array())
  list(@AccountId() accountId: string) {
    return this.subscriptions.list(accountId);
  }

  @Get('subscriptions/:id')
  @Answers(
    'Read a subscription with its visits and payments',
    subscriptionRecordSchema,
  )
  record(@AccountId() accountId: string, @IdParam() id: string) {
    return this.subscriptions.record(accountId, id);
  }

  @Post('registrations/link')
  @Answers('Link a registration made on site', subscriptionSchema)
  async link(
    @AccountId() accountId: string,
    @Body({schema: linkRequestSchema}) request: LinkRequest,
  ) {
    const id = await this.linking.link(accountId, request);
    return this.subscriptions.one(accountId, id);
  }
}
