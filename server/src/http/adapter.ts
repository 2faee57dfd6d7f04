import type {Socket} from 'node:net';
import {SERVER_TIME_HEADER} from '@douz/domain/contracts/network';
import {invalidField} from '@douz/domain/failures/fields';
import {Refusal} from '@douz/domain/failures/refusal';
import {MINUTE, toIso} from '@douz/domain/rules/time';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import type {
  ConnectionError,
  FastifyReply,
  FastifyServerOptions,
} from 'fastify';
import type {Log} from '../monitoring/log';
import {timeRequests} from '../monitoring/metrics';
import type {Settings} from '../settings/settings';
import type {Clock} from '../time/network-clock';
import {LARGEST_BODY, parseBodies} from './bodies';
import {sendFailure} from './failure.filter';

/** Right for JSON. A route that serves a page sets its own over these. */
const DEFAULT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** For what Node cannot read as HTTP, where there is no reply to send on. */
function refuseUnreadable({code}: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const {status, body} = new Refusal(
      code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'invalid_input',
    );
    const json = JSON.stringify(body);
    socket.write(
      `HTTP/1.1 ${status} \r\ncontent-type: application/json\r\ncontent-length: ${json.length}\r\nconnection: close\r\n\r\n${json}`,
    );
  }
  socket.destroy();
}

export function createAdapter(
  settings: Settings,
  clock: Clock,
  log: Log,
): FastifyAdapter {
  const withTime = (reply: FastifyReply) =>
    reply.header(SERVER_TIME_HEADER, toIso(clock.now()));

  const options: FastifyServerOptions = {
    // No line for each request: the metrics count them.
    loggerInstance: log.child({}, log.level === 'info' ? {level: 'warn'} : {}),
    childLoggerFactory: logger => logger,
    trustProxy: settings.trustedProxies,
    bodyLimit: LARGEST_BODY,
    requestTimeout: 2 * MINUTE,
    // A request that reaches a draining server is still served.
    return503OnClosing: false,
    clientErrorHandler: refuseUnreadable,
    frameworkErrors: (_error, _request, reply) =>
      sendFailure(
        withTime(reply.headers(DEFAULT_HEADERS)),
        invalidField('url', 'invalid'),
      ),
  };

  const adapter = new FastifyAdapter({...options, skipMiddie: true});
  const fastify = adapter.getInstance();
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  fastify.addHook('onSend', (_request, reply, payload, done) => {
    withTime(reply);
    done(null, payload);
  });
  parseBodies(fastify);
  if (settings.metrics) {
    timeRequests(fastify);
  }
  if (settings.allowedOrigins.length > 0) {
    adapter.enableCors({
      origin: settings.allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [
        SERVER_TIME_HEADER,
        'retry-after',
        'content-disposition',
      ],
      maxAge: 7200,
    });
  }
  return adapter;
}
