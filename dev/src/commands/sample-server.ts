import type {ServerAddresses} from '../backstage/server-backstage';
import {createDatabaseIfMissing, devDatabaseUrl} from '../database';
import type {DevServerOptions} from '../server/dev-server';
import {keep} from './lifetime';
import {portFor} from './ports';

/** Reads the settings, once the database is known to answer. */
export async function serverOptions() {
  const databaseUrl = devDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return {
    databaseUrl,
    port: await portFor('PORT'),
    controlsPort: await portFor('DEV_PORT'),
    processorPorts: {
      cmi: await portFor('CMI_PAGE_PORT'),
      fatourati: await portFor('FATOURATI_PAGE_PORT'),
    },
  };
}

export async function startSampleServer(
  options: DevServerOptions,
): Promise<ServerAddresses> {
  // Compiling the server takes seconds: a missing database is reported first.
  const {seedIfEmpty} = await import('../seed/seed');
  const {startDevServer} = await import('../server/dev-server');

  await keep(seedIfEmpty(options.databaseUrl));
  return (await keep(startDevServer(options))).addresses;
}
