import {invoiceSchema} from '@douz/domain/contracts/invoices';
import type {Language} from '@douz/domain/contracts/values';
import {Controller, Get} from '@nestjs/common';
import {ForMembers} from '../http/access-rules';
import {Answers, AnswersWith} from '../http/answers';
import {AccountId, AskedLanguage} from '../http/caller';
import {IdParam} from '../http/input.pipe';
import {InvoicesService} from './invoices.service';
import {PdfPrinter} from './pdf/pdf-printer';

@Controller('invoices')
@ForMembers()
export class InvoicesController {
  constructor(
    private readonly invoices: InvoicesService,
    private readonly printer: PdfPrinter,
  ) {}

  @Get()
  @Answers('List invoices, receipts and credit notes', invoiceSchema.array())
  list(@AccountId() accountId: string) {
    return this.invoices.list(accountId);
  }

  @Get(':id/pdf')
  @AnswersWith('Download one as a PDF', 'application/pdf')
  async pdf(
    @AccountId() accountId: string,
    @IdParam() id: string,
    @AskedLanguage() language?: Language,
  ) {
    return this.printer.file(await this.invoices.own(accountId, id), language);
  }
}
