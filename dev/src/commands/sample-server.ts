import {createDatabaseIfMissing, devDatabaseUrl} from '../database';
import {keep} from './lifetime';
import {portFor} from './ports';

export async function reachDatabase(): Promise<string> {
  const databaseUrl = devDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function startSampleServer(
  databaseUrl: string,
  env?: NodeJS.ProcessEnv,
) {
  // Compiling the server takes seconds: a missing database is reported first.
  const {seedIfEmpty} = await import('../seed/seed');
  const {startDevServer} = await import('../server/dev-server');

  await keep(seedIfEmpty(databaseUrl));
  const port = await portFor('PORT');
  const controlsPort = await portFor('DEV_PORT');
  const processorPorts = {
    cmi: await portFor('CMI_PAGE_PORT'),
    fatourati: await portFor('FATOURATI_PAGE_PORT'),
  };
  return keep(
    startDevServer({databaseUrl, port, controlsPort, processorPorts, env}),
  );
}
