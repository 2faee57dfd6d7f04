import {Module} from '@nestjs/common';
import {BeneficiariesModule} from '../beneficiaries/beneficiaries.module';
import {InvoicesModule} from '../invoices/invoices.module';
import {OrdersModule} from '../orders/orders.module';
import {AccountController} from './account.controller';
import {AccountService} from './account.service';
import {CodeSender} from './codes/code-sender';
import {CodesService} from './codes/codes.service';
import {AccountEraser} from './personal-data/account-eraser';
import {DataExporter} from './personal-data/data-exporter';
import {Reauthenticator} from './reauthenticator';
import {CodeSignIn} from './sign-in/code-sign-in';
import {PasswordSignIn} from './sign-in/password-sign-in';
import {SignInController} from './sign-in/sign-in.controller';

@Module({
  imports: [BeneficiariesModule, OrdersModule, InvoicesModule],
  controllers: [SignInController, AccountController],
  providers: [
    CodesService,
    CodeSender,
    CodeSignIn,
    PasswordSignIn,
    Reauthenticator,
    AccountService,
    DataExporter,
    AccountEraser,
  ],
})
export class AccountsModule {}
