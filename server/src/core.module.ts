import {
  Global,
  Module,
  type DynamicModule,
  type OnApplicationShutdown,
} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {Pool} from 'pg';
import {
  Database,
  databaseOn,
  droppingSilent,
  openPool,
} from './database/database';
import {AccessGuard} from './http/access.guard';
import {RateLimits} from './limits/rate-limits.service';
import {LOG, type Log} from './monitoring/log';
import {NetworkController} from './network/network.controller';
import {Mailer} from './notifications/mailer';
import {SmsSender} from './notifications/sms-sender';
import {SessionsService} from './secrets/sessions.service';
import {SETTINGS, type Settings} from './settings/settings';
import {NetworkClock, type Clock} from './time/network-clock';

/** What every subject needs: settings, the clock, the database, sessions, limits and mail. */
@Global()
@Module({})
export class CoreModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  static with(settings: Settings, clock: Clock, log: Log): DynamicModule {
    const {databaseUrl, databasePoolSize: max} = settings;
    const shared = [
      {provide: LOG, useValue: log},
      {provide: SETTINGS, useValue: settings},
      {
        provide: NetworkClock,
        useValue: new NetworkClock(clock, settings.timeZone),
      },
      {
        provide: Pool,
        useFactory: () => droppingSilent(openPool(databaseUrl, {max})),
      },
      {provide: Database, useFactory: databaseOn, inject: [Pool]},
      SessionsService,
      RateLimits,
      Mailer,
      SmsSender,
    ];
    return {
      module: CoreModule,
      controllers: [NetworkController],
      providers: [...shared, {provide: APP_GUARD, useClass: AccessGuard}],
      exports: shared,
    };
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
