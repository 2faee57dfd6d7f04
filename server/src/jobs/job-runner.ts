import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND} from '@douz/domain/rules/time';
import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import type {Runner} from 'graphile-worker';
import {LONGEST_SILENCE, openPool} from '../database/database';
import {LOG, summaryOf, type Log} from '../monitoring/log';
import {SETTINGS, type Settings} from '../settings/settings';
import {JobHandlers} from './job-handlers';
import {Scheduled} from './on-job';
import {JOBS_AT_ONCE, startRunner} from './start-runner';

const RESTART_DELAY = 2 * SECOND;

/** Works the queue for as long as the server runs. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly pool;
  private readonly shutdown = new AbortController();
  private running?: Promise<void>;
  private lostRunnerIds: string[] = [];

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

  onApplicationBootstrap(): void {
    this.running = this.keepRunning();
  }

  /** Comes before the mailer and the printer close, so the jobs in hand can finish. */
  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await this.running;
    await this.pool.end();
  }

  /**
   * The queue would keep a killed process's jobs locked for four hours. It
   * stamps its locks with the database's clock, hence `now()`.
   */
  @Scheduled('free_abandoned_jobs', 1)
  async freeAbandonedJobs(): Promise<void> {
    await this.pool.query(
      `select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_by = any($1) or locked_at < now() - interval '3 minutes'
      ))`,
      [this.lostRunnerIds],
    );
    this.lostRunnerIds = [];
  }

  /** A runner that loses the database stops, and another takes over. */
  private async keepRunning(): Promise<void> {
    const {signal} = this.shutdown;
    while (!signal.aborted) {
      try {
        await this.freeAbandonedJobs();
        await this.untilStopped(
          await startRunner(
            this.pool,
            this.handlers.list(),
            this.settings,
            this.log,
          ),
        );
      } catch (error) {
        this.log.warn({reason: summaryOf(error)}, 'Jobs cannot run for now');
      }
      await sleep(RESTART_DELAY, undefined, {signal}).catch(() => {});
    }
  }

  private async untilStopped(runner: Runner): Promise<void> {
    const {signal} = this.shutdown;
    // It refuses if it has already begun to stop itself.
    const stop = () => runner.stop().catch(() => {});
    runner.events.once('pool:release', ({workerPool}) =>
      this.lostRunnerIds.push(workerPool.id),
    );
    // It would keep the failure of its first look at the queue for ever.
    runner.events.once('worker:getJob:error', () => setImmediate(stop));
    if (signal.aborted) {
      return stop();
    }
    signal.addEventListener('abort', stop);
    await runner.promise.finally(() =>
      signal.removeEventListener('abort', stop),
    );
  }
}
