import cluster from 'node:cluster';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {AggregatorRegistry, collectDefaultMetrics, register} from 'prom-client';

/** Every process calls this. The first serves their sum, on a port of its own. */
export async function exposeMetrics(
  address: {host: string; port: number},
  processes: number,
): Promise<void> {
  collectDefaultMetrics();
  // In a worker, making one is what sets it to answer the supervisor.
  const workers = new AggregatorRegistry();
  if (cluster.isWorker) {
    return;
  }
  const server = createServer((_request, response) => {
    (processes > 1 ? workers.clusterMetrics() : register.metrics()).then(
      text =>
        response.setHeader('content-type', register.contentType).end(text),
      () => response.writeHead(503).end(),
    );
  });
  await once(server.listen(address), 'listening');
}
