import {found} from '@douz/domain/failures/refusal';
import {Controller, Get} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {Database} from '../database/database';
import {ForStaff} from '../http/access-rules';
import {AnswersWith} from '../http/answers';
import {CallingStaff} from '../http/caller';
import {IdParam} from '../http/input.pipe';
import {checkWorksAt, type StaffCaller} from '../staff/staff-caller';
import {invoices} from './invoices.tables';
import {PdfPrinter} from './pdf/pdf-printer';

@Controller('staff/invoices')
@ForStaff('cashier', 'manager')
export class StaffInvoicesController {
  constructor(
    private readonly db: Database,
    private readonly printer: PdfPrinter,
  ) {}

  @Get(':id/pdf')
  @AnswersWith(
    "Download a document as a PDF, in the buyer's language",
    'application/pdf',
  )
  async pdf(@CallingStaff() staff: StaffCaller, @IdParam() id: string) {
    const [row] = await this.db
      .select()
      .from(invoices)
      .where(eq(invoices.id, id));
    const invoice = found(row);
    checkWorksAt(staff, invoice.facilityId);
    return this.printer.file(invoice);
  }
}
