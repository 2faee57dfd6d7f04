import cluster from 'node:cluster';
import {once} from 'node:events';
import {SECOND} from '@douz/domain/rules/time';
import type {Log} from '../monitoring/log';
import {onStopSignal} from './run-program';

const RESTART_DELAY = SECOND;

const liveWorkers = () =>
  Object.values(cluster.workers ?? {}).flatMap(worker =>
    worker && !worker.isDead() ? worker : [],
  );

/** Keeps `count` server processes on one port. Resolves once they all listen. */
export async function superviseWorkers(count: number, log: Log): Promise<void> {
  let hasStarted = false;
  let isStopping = false;

  function stop(): void {
    isStopping = true;
    const workers = liveWorkers();
    if (workers.length === 0) {
      process.exit();
    }
    workers.forEach(worker => worker.process.kill('SIGTERM'));
  }

  onStopSignal(stop);
  cluster.on('exit', (_worker, code, signal) => {
    if (hasStarted && !isStopping) {
      log.error({code, signal}, 'A server process ended; starting another');
      setTimeout(() => isStopping || cluster.fork(), RESTART_DELAY);
      return;
    }
    // One that cannot start, as on a port in use, would fail again.
    if (code || !isStopping) {
      process.exitCode = 1;
    }
    stop();
  });

  await Promise.all(
    Array.from({length: count}, () => once(cluster.fork(), 'listening')),
  );
  hasStarted = true;
}
