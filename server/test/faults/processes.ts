import {createScratchDatabase, dropDatabase} from '@douz/dev/database';
import {
  cmiNotice,
  openHostedPage,
  sendCallback,
} from '@douz/dev/processors/cmi-notices';
import {startStandIns} from '@douz/dev/server/stand-ins';
import {afterAll, afterEach, beforeAll, inject} from 'vitest';
import {databaseOn, openPool} from '../../src/database/database';
import {SessionsService} from '../../src/secrets/sessions.service';
import {NetworkClock} from '../../src/time/network-clock';
import {expectBooksToBalance} from '../support/books';
import {clientOf} from '../support/client';
import {startDatabaseLink} from '../support/database-link';
import {buildRelease} from '../support/release';

/**
 * Two production processes on one database, reached through a link that can be
 * cut. It takes the same fixtures as `startWorld`, and checks the books after each test.
 */
export function startTwoProcesses() {
  const world = Object.create(null);

  beforeAll(async () => {
    const databaseUrl = await createScratchDatabase(inject('templateUrl'));
    const [release, standIns, link] = await Promise.all([
      buildRelease(),
      startStandIns(),
      startDatabaseLink(databaseUrl),
    ]);
    const env = {...standIns.env, DATABASE_URL: link.url};
    const first = await release.startServer(env);
    const start = (PORT?) =>
      release.startServer({...env, PUBLIC_URL: first.url, PORT});
    const pool = openPool(databaseUrl);
    const db = databaseOn(pool);
    const clock = new NetworkClock(Date, 'Africa/Casablanca');
    const sessions = new SessionsService(db, clock);
    Object.assign(world, {
      db,
      clock,
      link,
      start,
      url: first.url,
      inbox: standIns.inbox,
      processes: [first, await start()],
      server: new Map([[SessionsService, sessions]]),
      anyone: clientOf(first.url),
      query: async (text, values?) => (await pool.query(text, values)).rows,
      async stop() {
        await release.remove();
        await Promise.all([standIns.stop(), link.stop(), pool.end()]);
        await dropDatabase(databaseUrl);
      },
    });
  });
  afterEach(() => expectBooksToBalance(world));
  afterAll(() => world.stop());

  const urlOf = turn => world.processes[turn % 2].url;
  /** The caller, through the first process on even turns and the second on odd ones. */
  world.via = (turn, caller) => clientOf(urlOf(turn), caller.token);
  world.callBack = (turn, notice) =>
    sendCallback(notice, `${urlOf(turn)}/pay/cmi/callback`);
  return world;
}

export async function approvalOf(order) {
  return cmiNotice(await openHostedPage(order.hostedPageUrl), 'approve');
}

export function atOnce(count, act) {
  return Promise.all(Array.from({length: count}, (_, turn) => act(turn)));
}
