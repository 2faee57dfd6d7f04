import 'reflect-metadata';
import {SERVER_TIME_HEADER} from '@douz/domain/contracts/network';
import {toIso} from '@douz/domain/rules/time';
import {Module} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import {AccessModule} from './access/access.module';
import {AccountsModule} from './accounts/accounts.module';
import {BeneficiariesModule} from './beneficiaries/beneficiaries.module';
import {CatalogueModule} from './catalogue/catalogue.module';
import {CoreModule} from './core.module';
import {FailureFilter} from './http/failure.filter';
import {InputPipe} from './http/input.pipe';
import {InvoicesModule} from './invoices/invoices.module';
import {OrdersModule} from './orders/orders.module';
import {PaymentsModule} from './payments/payments.module';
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
  ],
})
class ServerModule {}

/** The whole server, not yet listening, on a database that is already migrated. */
export async function createServer(
  settings: Settings,
  clock: Clock,
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({logger: {level: 'warn'}});
  adapter.getInstance().addHook('onSend', (_request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, toIso(clock.now()));
    done(null, payload);
  });
  const server = await NestFactory.create<NestFastifyApplication>(
    {module: ServerModule, imports: [CoreModule.with(settings, clock)]},
    adapter,
    {logger: ['error', 'warn'], abortOnError: false},
  );
  return server
    .useGlobalPipes(new InputPipe())
    .useGlobalFilters(new FailureFilter());
}
