import type {ServerAddresses} from '../backstage/server-backstage';
import {createDatabaseIfMissing, devDatabaseUrl} from '../database';
import {journalOf} from '../inbox/journal';
import type {DevServerOptions} from '../server/dev-server';
import {keep} from './lifetime';
import {portFor, processorPortsBeside} from './ports';

/** Reads the settings, once the database is known to answer. */
export async function serverOptions() {
  const databaseUrl = devDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const port = await portFor('PORT');
  return {
    databaseUrl,
    port,
    controlsPort: await portFor('DEV_PORT'),
    processorPorts: await processorPortsBeside(port),
  };
}

export async function startSampleServer(
  options: DevServerOptions,
): Promise<ServerAddresses> {
  // Compiling the server takes seconds: a missing database is reported first.
  const {seedIfEmpty} = await import('../seed/seed');
  const {startDevServer} = await import('../server/dev-server');

  await keep(seedIfEmpty(options.databaseUrl));
  const messageStore = journalOf(options.databaseUrl);
  return (await keep(startDevServer({...options, messageStore}))).addresses;
}
