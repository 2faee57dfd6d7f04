import {SECOND} from '@douz/domain/rules/time';
import type {FastifyInstance} from 'fastify';
import {Counter, Histogram} from 'prom-client';

const requestSeconds = new Histogram({
  name: 'douz_http_request_duration_seconds',
  help: 'Time to answer a request, by route pattern and status.',
  labelNames: ['method', 'route', 'status'],
  buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 15],
});

export const jobAttempts = new Counter({
  name: 'douz_job_attempts_total',
  help: 'Attempts at background jobs, by job and outcome.',
  labelNames: ['name', 'outcome'],
});

export function timeRequests(fastify: FastifyInstance): void {
  fastify.addHook('onResponse', ({method, routeOptions}, reply, done) => {
    requestSeconds.observe(
      {method, route: routeOptions.url ?? 'unknown', status: reply.statusCode},
      reply.elapsedTime / SECOND,
    );
    done();
  });
}
