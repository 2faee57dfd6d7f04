// The process of one import. Its memory goes back to the system when it ends,
// and a file that exhausts it cannot take the server down.
import {once} from 'node:events';
import {Client} from 'pg';
import {databaseOn} from '../../database/database';
import {summaryOf} from '../../monitoring/log';
import type {WorkerNews, WorkerOrders} from './import-process';
import {runImport} from './run-import';

function tell(news: WorkerNews): Promise<unknown> {
  return new Promise(resolve => process.send?.(news, resolve));
}

async function work({databaseUrl, job}: WorkerOrders): Promise<void> {
  // Not the server's pool, whose time limits are made for requests.
  const client = new Client({connectionString: databaseUrl});
  await client.connect();
  await runImport(databaseOn(client), job, percent => tell({percent}));
  await client.end();
}

process.once('disconnect', () => process.exit(1));

const [orders] = await once(process, 'message');
try {
  await work(orders);
  process.exit(0);
} catch (error) {
  await tell({failure: summaryOf(error)});
  process.exit(1);
}
