import {Refusal} from '@douz/domain/failures/refusal';
import {toIso} from '@douz/domain/rules/time';
import {Body, Controller, Get, Headers, Post, Query} from '@nestjs/common';
import {ApiHeader} from '@nestjs/swagger';
import * as z from 'zod';
import {ForAnyone} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {NetworkClock} from '../../time/network-clock';
import {FatouratiNoticesService} from './fatourati-notices.service';
import {
  cancellationSchema,
  paymentNoticeSchema,
  statusAnswerSchema,
  statusQuestionSchema,
  type Cancellation,
  type PaymentNotice,
  type StatusQuestion,
} from './messages';
import {SIGNATURE_HEADER} from './signature';

@Controller('pay/fatourati')
@ForAnyone()
export class FatouratiController {
  constructor(
    private readonly notices: FatouratiNoticesService,
    private readonly clock: NetworkClock,
  ) {}

  @Post('payment')
  @ApiHeader({name: SIGNATURE_HEADER, required: true})
  @Answers(
    "Take Fatourati's notice of a payment",
    z.object({receiptNumber: z.string()}),
  )
  async pay(
    @Body({schema: paymentNoticeSchema}) notice: PaymentNotice,
    @Headers(SIGNATURE_HEADER) signature = '',
  ) {
    return {
      receiptNumber: await this.notices
        .pay(notice, signature)
        .catch(this.refusing(notice)),
    };
  }

  @Post('cancellation')
  @ApiHeader({name: SIGNATURE_HEADER, required: true})
  @Answers("Take Fatourati's notice of a cancellation", z.object({}))
  async cancel(
    @Body({schema: cancellationSchema}) notice: Cancellation,
    @Headers(SIGNATURE_HEADER) signature = '',
  ) {
    await this.notices.cancel(notice, signature).catch(this.refusing(notice));
    return {};
  }

  @Get('status')
  @Answers("Tell Fatourati an order's status", statusAnswerSchema)
  async status(
    @Query({schema: statusQuestionSchema}) question: StatusQuestion,
  ) {
    return {status: await this.notices.status(question)};
  }

  /** Fatourati expects every refusal as a 400 with its reference and the time. */
  private refusing({tokenRef}: Cancellation) {
    return (error: unknown): never => {
      const details = {reference: tokenRef, timestamp: toIso(this.clock.now())};
      throw error instanceof Refusal
        ? new Refusal('invalid_input', details, error.message)
        : error;
    };
  }
}
