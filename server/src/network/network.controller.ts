import {networkSchema, type Network} from '@douz/domain/contracts/network';
import {processors} from '@douz/domain/contracts/orders';
import {toIso} from '@douz/domain/rules/time';
import {Controller, Get, Inject} from '@nestjs/common';
import {Pool} from 'pg';
import * as z from 'zod';
import {ForAnyone} from '../http/access-rules';
import {Answers} from '../http/answers';
import {channelsOf} from '../notifications/sms-sender';
import {SETTINGS, type Settings} from '../settings/settings';
import {NetworkClock} from '../time/network-clock';

const healthSchema = z.object({status: z.literal('ok')});

@Controller()
@ForAnyone()
export class NetworkController {
  constructor(
    private readonly pool: Pool,
    private readonly clock: NetworkClock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  @Get('network')
  @Answers(
    'The time, the operator, and the ways to pay and to get a code',
    networkSchema,
  )
  describe(): Network {
    const {name, address, email} = this.settings.seller;
    return {
      serverTime: toIso(this.clock.now()),
      zone: [...this.clock.zone],
      processors: processors.filter(processor => this.settings[processor]),
      channels: channelsOf(this.settings),
      operator: {name, address, email},
    };
  }

  @Get('health')
  @Answers('Whether the server and its database can serve', healthSchema)
  async health(): Promise<z.infer<typeof healthSchema>> {
    await this.pool.query('select');
    return {status: 'ok'};
  }
}
