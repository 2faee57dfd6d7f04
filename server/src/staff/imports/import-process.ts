import {fork} from 'node:child_process';
import {once} from 'node:events';
import {extname} from 'node:path';
import {MINUTE} from '@douz/domain/rules/time';
import type {ImportJob} from './run-import';

export interface WorkerOrders {
  databaseUrl: string;
  job: ImportJob;
}

export interface WorkerNews {
  percent?: number;
  failure?: string;
}

const WORKER = new URL(
  `./import.worker${extname(import.meta.url)}`,
  import.meta.url,
);
const MEMORY_LIMITS = ['--max-old-space-size=160', '--max-semi-space-size=4'];
const LONGEST_RUN = 10 * MINUTE;

/** Runs an import in a process of its own, so that this one keeps answering. */
export async function runInOwnProcess(
  orders: WorkerOrders,
  signal: AbortSignal,
  onProgress: (percent: number) => void,
): Promise<'ended' | 'out_of_memory'> {
  signal.throwIfAborted();
  const worker = fork(WORKER, {
    execArgv: [...process.execArgv, ...MEMORY_LIMITS],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: LONGEST_RUN,
    signal,
  });
  let failure: string | undefined;
  worker.on('message', (news: WorkerNews) => {
    failure = news.failure;
    if (news.percent !== undefined) {
      onProgress(news.percent);
    }
  });
  // If it dies before taking them, its exit says why.
  worker.send(orders, () => {});

  const [exitCode, endedBy] = await once(worker, 'close');
  if (endedBy === 'SIGABRT') {
    return 'out_of_memory';
  }
  if (exitCode !== 0) {
    throw new Error(failure ?? `An import ended with ${endedBy ?? exitCode}.`);
  }
  return 'ended';
}
