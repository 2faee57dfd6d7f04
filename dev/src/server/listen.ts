import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {LOOPBACK} from './loopback';

export const loopbackUrl = (port?: number) => `http://${LOOPBACK}:${port}`;

/** On a free port by default. */
export async function listen(answer: RequestListener, port = 0) {
  const server = createServer(answer).listen(port, LOOPBACK);
  await once(server, 'listening');
  return {
    url: loopbackUrl((server.address() as AddressInfo).port),
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
