import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type Task,
} from 'graphile-worker';
import type {Pool} from 'pg';
import {summaryOf, type Log} from '../monitoring/log';
import {jobAttempts} from '../monitoring/metrics';
import type {Settings} from '../settings/settings';
import type {JobHandler} from './job-handlers';

export const JOBS_AT_ONCE = 3;

function taskOf(handler: JobHandler, log: Log): Task {
  const {name} = handler;
  return async payload => {
    try {
      await handler.run(payload);
      jobAttempts.inc({name, outcome: 'done'});
    } catch (err) {
      jobAttempts.inc({name, outcome: 'failed'});
      log.warn({err, job: name}, 'A job failed and will be tried again');
      // The queue stores this message.
      throw new Error(summaryOf(err));
    }
  };
}

function scheduleOf({name, everyMinutes}: JobHandler): CronItem[] {
  const match = `*/${everyMinutes} * * * *`;
  return everyMinutes ? [{task: name, match, options: {jobKey: name}}] : [];
}

export function startRunner(
  pgPool: Pool,
  handlers: JobHandler[],
  {scheduledJobs}: Settings,
  log: Log,
): Promise<Runner> {
  return run({
    pgPool,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    // Unbatched, a job's outcome is written by a promise that nothing awaits:
    // a stop would lose it, and its failure would end the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    parsedCronItems: parseCronItems(
      scheduledJobs ? handlers.flatMap(scheduleOf) : [],
    ),
    taskList: Object.fromEntries(
      handlers.map(handler => [handler.name, taskOf(handler, log)]),
    ),
    logger: new Logger(() => (level, message, details) => {
      // A job's own failure is logged above.
      if (level === 'error' && !details?.failure) {
        log.warn(message);
      }
    }),
  });
}
