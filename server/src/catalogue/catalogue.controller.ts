import {
  activitySchema,
  facilityOfferSchema,
  facilitySchema,
  promotionSchema,
} from '@douz/domain/contracts/catalogue';
import {Controller, Get, Res} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {ForAnyone} from '../http/access-rules';
import {Answers} from '../http/answers';
import {IdParam} from '../http/input.pipe';
import {CatalogueService} from './catalogue.service';
import {sendList} from './packed-list';

@Controller()
@ForAnyone()
export class CatalogueController {
  constructor(private readonly catalogue: CatalogueService) {}

  @Get('activities')
  @Answers('List the activities', activitySchema.array())
  async activities(@Res() reply: FastifyReply) {
    sendList(reply, await this.catalogue.list('activities'));
  }

  @Get('facilities')
  @Answers('List the facilities', facilitySchema.array())
  async facilities(@Res() reply: FastifyReply) {
    sendList(reply, await this.catalogue.list('facilities'));
  }

  @Get('promotions')
  @Answers('List the promotions that run today', promotionSchema.array())
  async promotions(@Res() reply: FastifyReply) {
    sendList(reply, await this.catalogue.list('promotions'));
  }

  @Get('facilities/:id')
  @Answers('Read a facility with its plans and slots', facilityOfferSchema)
  offer(@IdParam() id: string) {
    return this.catalogue.offer(id);
  }
}
