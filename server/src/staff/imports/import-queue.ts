import {Refusal} from '@douz/domain/failures/refusal';
import {SECOND} from '@douz/domain/rules/time';
import {Inject, Injectable, type OnModuleDestroy} from '@nestjs/common';
import {and, eq} from 'drizzle-orm';
import {Database} from '../../database/database';
import {LOG, type Log} from '../../monitoring/log';
import {SETTINGS, type Settings} from '../../settings/settings';
import {NetworkClock} from '../../time/network-clock';
import {Findings} from './findings';
import {runInOwnProcess} from './import-process';
import {imports} from './imports.tables';
import type {ImportJob} from './run-import';

/** Each one that waits keeps its file in memory. */
const MOST_QUEUED = 3;
const HEARTBEAT = SECOND / 2;

/** Runs this process's imports one at a time, and records their progress. */
@Injectable()
export class ImportQueue implements OnModuleDestroy {
  private readonly stopping = new AbortController();
  private queued = 0;
  private last = Promise.resolve();

  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {}

  add(job: ImportJob): void {
    if (this.queued >= MOST_QUEUED) {
      throw new Refusal('rate_limited', {retryAfterSeconds: 30});
    }
    this.queued += 1;
    const progress = {percent: 0};
    const heartbeat = setInterval(() => this.note(job, progress), HEARTBEAT);
    this.last = this.last
      .then(() => this.run(job, progress))
      .finally(() => {
        clearInterval(heartbeat);
        this.queued -= 1;
      });
  }

  onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    return this.last;
  }

  private async run(
    job: ImportJob,
    progress: {percent: number},
  ): Promise<void> {
    const {signal} = this.stopping;
    const orders = {databaseUrl: this.settings.databaseUrl, job};
    try {
      const outcome = await runInOwnProcess(orders, signal, percent => {
        progress.percent = Math.floor(percent);
      });
      if (outcome === 'out_of_memory') {
        const findings = new Findings(job.language);
        findings.add({code: 'too_much_data'});
        await this.note(job, {status: 'rejected', report: findings.report});
      }
    } catch (error) {
      if (!signal.aborted) {
        this.log.error({err: error}, 'An import was interrupted');
      }
      await this.note(job, {status: 'interrupted'});
    }
  }

  private async note(
    {id}: ImportJob,
    news: Partial<typeof imports.$inferInsert>,
  ): Promise<void> {
    await this.db
      .update(imports)
      .set({...news, heardAt: this.clock.now()})
      .where(and(eq(imports.id, id), eq(imports.status, 'running')))
      // Without the database, the silence itself marks the import as interrupted.
      .catch(() => {});
  }
}
