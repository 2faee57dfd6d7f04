import {
  PAYMENT_RETURN_PATH,
  paymentReturns,
} from '@douz/domain/contracts/orders';
import {
  Body,
  Controller,
  Get,
  HttpStatus,
  Inject,
  Param,
  Post,
  Redirect,
  Req,
} from '@nestjs/common';
import {ApiBody, ApiConsumes, ApiOperation} from '@nestjs/swagger';
import type {FastifyRequest} from 'fastify';
import * as z from 'zod';
import {ForAnyone} from '../../http/access-rules';
import {AnswersWith} from '../../http/answers';
import {SETTINGS, type Settings} from '../../settings/settings';
import {pageKeySchema} from '../payment-urls';
import {CmiAnswer, CmiNoticesService} from './cmi-notices.service';

const returnSchema = z.object({
  key: pageKeySchema,
  outcome: z.enum(paymentReturns),
});
type Return = z.infer<typeof returnSchema>;

const SignedForm = (required: boolean) =>
  ApiBody({
    required,
    description: "The request's fields and the outcome, signed in `HASH`.",
    schema: {type: 'object', additionalProperties: {type: 'string'}},
  });

@Controller('pay/cmi')
@ForAnyone()
@ApiConsumes('application/x-www-form-urlencoded')
export class CmiController {
  constructor(
    private readonly notices: CmiNoticesService,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  @Post('callback')
  @SignedForm(true)
  @AnswersWith("Take CMI's notice of a payment attempt", 'text/plain')
  callBack(@Body() form: unknown, @Req() request: FastifyRequest) {
    // The protocol has its own word for a fault on our side.
    return this.notices.callBack(form).catch((err: unknown) => {
      request.log.error({err}, 'A CMI callback failed.');
      return CmiAnswer.refuse;
    });
  }

  @Post('return/:key/:outcome')
  @SignedForm(false)
  @Redirect('', HttpStatus.SEE_OTHER)
  @ApiOperation({summary: "Receive the payer from CMI's page"})
  async comeBack(
    @Param({schema: returnSchema}) {key, outcome}: Return,
    @Body() form?: unknown,
  ) {
    const {language} = await this.notices.comeBack(key, outcome, form);
    return {
      url: `${this.settings.publicUrl}${PAYMENT_RETURN_PATH}${outcome}?language=${language}`,
    };
  }

  @Get('return/:key/:outcome')
  @Redirect('', HttpStatus.SEE_OTHER)
  @ApiOperation({summary: "Receive the payer from a link on CMI's page"})
  followBack(@Param({schema: returnSchema}) path: Return) {
    return this.comeBack(path);
  }
}
