import cluster from 'node:cluster';
import {migrateDatabase} from './database/migrate';
import {exposeMetrics} from './monitoring/expose-metrics';
import {openLog} from './monitoring/log';
import {runProgram} from './process/run-program';
import {superviseWorkers} from './process/supervise-workers';
import {readSettings} from './settings/settings';

await runProgram(async () => {
  const settings = readSettings(process.env);
  const {host, port, processes, metrics} = settings;
  const log = openLog(settings.logLevel);

  if (cluster.isPrimary) {
    await migrateDatabase(settings.databaseUrl);
  }
  if (metrics) {
    await exposeMetrics(metrics, processes);
  }
  if (cluster.isPrimary && processes > 1) {
    await superviseWorkers(processes, log);
  } else {
    // Loaded here, so that a supervisor does not hold the server in memory.
    const {serve} = await import('./process/serve');
    await serve(settings, log);
  }
  if (cluster.isPrimary) {
    log.info({host, port, processes}, 'Douz is listening');
  }
});
