import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {LOOPBACK} from '@douz/dev/server/loopback';

/** A relay in front of a database, whose connections a test can cut or leave hanging. */
export async function startDatabaseLink(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isCut = false;
  let refusals = 0;

  const relay = createServer(caller => {
    if (isCut) {
      refusals += 1;
      caller.resetAndDestroy();
      return;
    }
    const database = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [caller, database],
      [database, caller],
    ]) {
      sockets.add(from);
      from
        .setNoDelay()
        .on('error', () => {})
        .pipe(to);
      from.on('close', () => {
        sockets.delete(from);
        to.destroy();
      });
    }
  }).listen(0, LOOPBACK);
  await once(relay, 'listening');

  function cut() {
    isCut = true;
    refusals = 0;
    sockets.forEach(socket => socket.destroy());
  }
  return {
    url: Object.assign(new URL(target), {
      host: `${LOOPBACK}:${relay.address().port}`,
    }).href,
    cut,
    /** How many connections were turned away since the cut. */
    refusals: () => refusals,
    restore: () => (isCut = false),
    /** The open connections swallow all they are sent. New ones work. */
    hang: () => sockets.forEach(socket => socket.unpipe().resume()),
    async stop() {
      cut();
      await once(relay.close(), 'close');
    },
  };
}
