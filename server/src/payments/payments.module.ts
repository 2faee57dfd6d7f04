import {Module} from '@nestjs/common';
import {InvoicesModule} from '../invoices/invoices.module';
import {CardProcessors} from './card-processors';
import {CmiNoticesService} from './cmi/cmi-notices.service';
import {CmiController} from './cmi/cmi.controller';
import {FatouratiNoticesService} from './fatourati/fatourati-notices.service';
import {FatouratiController} from './fatourati/fatourati.controller';
import {PagesController} from './pages/pages.controller';
import {RefundsService} from './refunds.service';
import {SettlementService} from './settlement.service';

@Module({
  imports: [InvoicesModule],
  controllers: [PagesController, CmiController, FatouratiController],
  providers: [
    CardProcessors,
    SettlementService,
    RefundsService,
    CmiNoticesService,
    FatouratiNoticesService,
  ],
  exports: [CardProcessors, SettlementService, RefundsService],
})
export class PaymentsModule {}
