import type {Backstage} from '@douz/dev/backstage/backstage';
import {startPreview, type PreviewOptions} from '@douz/dev/preview/preview';
import {MINUTE} from '@douz/domain/rules/time';
import {test as base, expect} from '@playwright/test';
import {watchOver, type Watchdog} from './watchdog';

/** Every test starts on this Wednesday morning, whenever it is run. */
export const TODAY = '2027-03-10';
export const START = Date.parse(`${TODAY}T10:00:00Z`);

interface TestFixtures {
  backstage: Backstage;
  watchdog: Watchdog;
}

interface WorkerFixtures {
  /** Tests that set it get a worker, and so a server, of their own. */
  serverOptions: PreviewOptions;
  server: Awaited<ReturnType<typeof startPreview>>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, {scope: 'worker', option: true}],

  server: [
    async ({serverOptions}, provide) => {
      const server = await startPreview({
        now: START,
        ...serverOptions,
        // While a test has the clock ahead, a job would end the samples for good.
        env: {SCHEDULED_JOBS: 'false', ...serverOptions.env},
      });
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 5 * MINUTE},
  ],

  baseURL: ({server}, provide) => provide(server.url),

  backstage: [
    async ({server}, provide) => {
      await server.backstage.setClock(START);
      await provide(server.backstage);
    },
    {auto: true},
  ],

  watchdog: [
    async ({context}, provide) => {
      const watchdog = watchOver(context);
      await provide(watchdog);
      expect(watchdog.faults).toEqual([]);
    },
    {auto: true},
  ],
});
