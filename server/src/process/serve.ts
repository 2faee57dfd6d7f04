import {SECOND} from '@douz/domain/rules/time';
import {createServer} from '../create-server';
import type {Log} from '../monitoring/log';
import type {Settings} from '../settings/settings';
import {onStopSignal} from './run-program';

// Under the 30 s after which most process managers kill.
const LONGEST_DRAIN = 25 * SECOND;

/** Serves in this process. On a stop signal, it finishes the requests and jobs in hand. */
export async function serve(settings: Settings, log: Log): Promise<void> {
  const server = await createServer(settings, {now: Date.now});
  await server.listen(settings.port, settings.host);

  onStopSignal(async () => {
    setTimeout(() => {
      log.error('Stopping with work unfinished');
      process.exit(1);
    }, LONGEST_DRAIN);
    await server.close();
    process.exit(0);
  });
  log.info('A server process is ready');
}
