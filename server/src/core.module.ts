import {
  Global,
  Module,
  type DynamicModule,
  type OnApplicationShutdown,
} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {Pool} from 'pg';
import {Database, databaseOn, openPool} from './database/database';
import {AccessGuard} from './http/access.guard';
import {SessionsService} from './secrets/sessions.service';
import {SETTINGS, type Settings} from './settings/settings';
import {NetworkClock, type Clock} from './time/network-clock';

/** What every subject needs: settings, the clock, the database and sessions. */
@Global()
@Module({})
export class CoreModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  static with(settings: Settings, clock: Clock): DynamicModule {
    const shared = [
      {provide: SETTINGS, useValue: settings},
      {
        provide: NetworkClock,
        useValue: new NetworkClock(clock, settings.timeZone),
      },
      {provide: Pool, useFactory: () => openPool(settings.databaseUrl)},
      {provide: Database, useFactory: databaseOn, inject: [Pool]},
      SessionsService,
    ];
    return {
      module: CoreModule,
      providers: [...shared, {provide: APP_GUARD, useClass: AccessGuard}],
      exports: shared,
    };
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
