import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import {Logger, parseCronItems, run, type Runner} from 'graphile-worker';
import {LONGEST_SILENCE, openPool} from '../database/database';
import {LOG, summaryOf, type Log} from '../monitoring/log';
import {jobAttempts} from '../monitoring/metrics';
import {SETTINGS, type Settings} from '../settings/settings';
import {JobHandlers, type JobHandler} from './job-handlers';
import {Scheduled} from './on-job';

const JOBS_AT_ONCE = 3;

/** A worker that loses the database exits, and by default takes the others with it. */
const replaceLostWorkers: GraphileConfig.Plugin = {
  name: 'ReplaceLostWorkers',
  worker: {
    middleware: {
      poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker(),
    },
  },
};

@Injectable()
export class JobRunner
  implements OnApplicationBootstrap, OnApplicationShutdown
{
  private readonly pool;
  private runner?: Runner;

  constructor(
    private readonly handlers: JobHandlers,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {
    this.pool = openPool(settings.databaseUrl, {
      max: JOBS_AT_ONCE,
      query_timeout: LONGEST_SILENCE,
    });
  }

  async onApplicationBootstrap(): Promise<void> {
    const handlers = this.handlers.list();
    const schedule = handlers.flatMap(({name, everyMinutes}) =>
      everyMinutes && this.settings.scheduledJobs
        ? {
            task: name,
            match: `*/${everyMinutes} * * * *`,
            options: {jobKey: name},
          }
        : [],
    );
    this.runner = await run({
      pgPool: this.pool,
      concurrency: JOBS_AT_ONCE,
      noHandleSignals: true,
      preset: {plugins: [replaceLostWorkers]},
      parsedCronItems: parseCronItems(schedule),
      taskList: Object.fromEntries(
        handlers.map(handler => [
          handler.name,
          (payload: unknown) => this.attempt(handler, payload),
        ]),
      ),
      logger: new Logger(() => (level, message, details) => {
        // `attempt` has already logged a job's own failure.
        if (level === 'error' && !details?.failure) {
          this.log.warn(message);
        }
      }),
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
    await this.pool.end();
  }

  /**
   * The queue would keep a killed process's jobs locked for four hours. It
   * stamps its locks with the database's clock, hence `now()`.
   */
  @Scheduled('free_abandoned_jobs', 1)
  async freeAbandonedJobs(): Promise<void> {
    await this.pool.query(`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_at < now() - interval '3 minutes'
      ))`);
  }

  private async attempt(handler: JobHandler, payload: unknown): Promise<void> {
    const {name} = handler;
    try {
      await handler.run(payload);
      jobAttempts.inc({name, outcome: 'done'});
    } catch (err) {
      jobAttempts.inc({name, outcome: 'failed'});
      this.log.warn({err, job: name}, 'A job failed and will be tried again');
      // The queue stores this message.
      throw new Error(summaryOf(err));
    }
  }
}
