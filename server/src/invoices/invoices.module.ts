import {Module} from '@nestjs/common';
import {InvoiceIssuer} from './invoice-issuer';
import {InvoicesController} from './invoices.controller';
import {InvoicesService} from './invoices.service';
import {PdfPrinter} from './pdf/pdf-printer';
import {StaffInvoicesController} from './staff-invoices.controller';

@Module({
  controllers: [InvoicesController, StaffInvoicesController],
  providers: [InvoicesService, InvoiceIssuer, PdfPrinter],
  exports: [InvoicesService, InvoiceIssuer, PdfPrinter],
})
export class InvoicesModule {}
