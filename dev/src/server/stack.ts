import {createServer} from '@douz/server/create-server';
import {migrateDatabase} from '@douz/server/database/migrate';
import {readSettings} from '@douz/server/settings/settings';
import {SettableClock} from '../clock';
import type {MessageStore} from '../inbox/message';
import {freePort, LOOPBACK} from './loopback';
import {startStandIns, type ProcessorPorts} from './stand-ins';

export interface StackOptions {
  databaseUrl: string;
  /** A free one by default. */
  port?: number;
  processorPorts?: ProcessorPorts;
  clock?: SettableClock;
  /** Its own, in memory, by default. */
  messageStore?: MessageStore;
  /** Settings to add or, with `undefined`, to take away. */
  env?: NodeJS.ProcessEnv;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** The real server on a settable clock, its real adapters pointed at stand-ins. */
export async function startStack(options: StackOptions) {
  const {databaseUrl, clock = new SettableClock()} = options;
  await migrateDatabase(databaseUrl);
  const standIns = await startStandIns(
    options.processorPorts,
    options.messageStore,
  );
  const port = options.port ?? (await freePort());
  const url = `http://${LOOPBACK}:${port}`;
  const env = {
    ...standIns.env,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    ...options.env,
  };
  const server = await createServer(readSettings(env), clock);
  await server.listen(port, LOOPBACK);

  async function stop(): Promise<void> {
    await server.close();
    await standIns.stop();
  }
  return {...standIns, url, env, clock, server, stop};
}
