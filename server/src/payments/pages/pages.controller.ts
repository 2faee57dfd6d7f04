import {
  PAYMENT_RETURN_PATH,
  paymentReturns,
  type PaymentReturn,
} from '@douz/domain/contracts/orders';
import {languageSchema, type Language} from '@douz/domain/contracts/values';
import {Controller, Get, Inject, Param, Query, Res} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import * as z from 'zod';
import {ForAnyone} from '../../http/access-rules';
import {AnswersWith} from '../../http/answers';
import {SETTINGS, type Settings} from '../../settings/settings';
import {CardProcessors} from '../card-processors';
import {pageKeySchema} from '../payment-urls';
import {noticePage} from './notices';
import {sendPage} from './page';

@Controller()
@ForAnyone()
export class PagesController {
  constructor(
    private readonly processors: CardProcessors,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  @Get('pay/page/:key')
  @AnswersWith("Open an order's payment page", 'text/html')
  async open(
    @Param('key', {schema: pageKeySchema}) pageKey: string,
    @Res() reply: FastifyReply,
  ) {
    sendPage(
      reply,
      await this.processors.page(pageKey),
      this.settings.allowedOrigins,
    );
  }

  @Get(`${PAYMENT_RETURN_PATH}:outcome`)
  @AnswersWith('Send the payer back to the app', 'text/html')
  done(
    @Param('outcome', {schema: z.enum(paymentReturns)}) outcome: PaymentReturn,
    @Query('language', {schema: languageSchema.default('fr')})
    language: Language,
    @Res() reply: FastifyReply,
  ) {
    sendPage(
      reply,
      noticePage(outcome, language),
      this.settings.allowedOrigins,
    );
  }
}
