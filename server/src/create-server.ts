import 'reflect-metadata';
import {Module} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import {AccessModule} from './access/access.module';
import {AccountsModule} from './accounts/accounts.module';
import {BeneficiariesModule} from './beneficiaries/beneficiaries.module';
import {CatalogueModule} from './catalogue/catalogue.module';
import {CoreModule} from './core.module';
import {createAdapter} from './http/adapter';
import {applyBodyLimits} from './http/bodies';
import {bearerOf} from './http/caller';
import {consolePages} from './http/console-pages';
import {FailureFilter} from './http/failure.filter';
import {InputPipe} from './http/input.pipe';
import {publishOpenApi} from './http/openapi';
import {InvoicesModule} from './invoices/invoices.module';
import {JobsModule} from './jobs/jobs.module';
import {openLog} from './monitoring/log';
import {MemberMailModule} from './notifications/members/member-mail.module';
import {OrdersModule} from './orders/orders.module';
import {PaymentsModule} from './payments/payments.module';
import {SessionsService} from './secrets/sessions.service';
import type {Settings} from './settings/settings';
import {StaffModule} from './staff/staff.module';
import {SubscriptionsModule} from './subscriptions/subscriptions.module';
import type {Clock} from './time/network-clock';

@Module({
  imports: [
    AccountsModule,
    BeneficiariesModule,
    CatalogueModule,
    OrdersModule,
    PaymentsModule,
    SubscriptionsModule,
    AccessModule,
    InvoicesModule,
    StaffModule,
    MemberMailModule,
    JobsModule,
  ],
})
class ServerModule {}

/** The whole server, not yet listening, on a database that is already migrated. */
export async function createServer(
  settings: Settings,
  clock: Clock,
): Promise<NestFastifyApplication> {
  const log = openLog(settings.logLevel);
  const adapter = createAdapter(settings, clock, log);
  const server = await NestFactory.create<NestFastifyApplication>(
    {module: ServerModule, imports: [CoreModule.with(settings, clock, log)]},
    adapter,
    {logger: ['error', 'warn'], abortOnError: false, bodyParser: false},
  );
  const sessions = server.get(SessionsService);
  applyBodyLimits(adapter.getInstance(), request =>
    sessions.isOpen(bearerOf(request)),
  );
  publishOpenApi(server, settings.publicUrl);
  adapter.getInstance().register(consolePages);
  return server
    .useGlobalPipes(new InputPipe())
    .useGlobalFilters(new FailureFilter());
}
