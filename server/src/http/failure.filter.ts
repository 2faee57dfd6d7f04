import {Refusal, type FailureCode} from '@douz/domain/failures/refusal';
import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {databaseErrorOf} from '../database/errors';
import {isOutage} from '../database/outage';
import {summaryOf} from '../monitoring/log';

const CODE_BY_STATUS: Record<number, FailureCode> = {
  403: 'not_found',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

// Text that PostgreSQL cannot hold, such as a NUL character.
const UNSTORABLE_TEXT = ['22021', '22P05'];

function refusalFor(
  error: unknown,
  {log, request: req}: FastifyReply,
): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof HttpException && error.getStatus() < 500) {
    return new Refusal(CODE_BY_STATUS[error.getStatus()] ?? 'invalid_input');
  }
  if (UNSTORABLE_TEXT.includes(databaseErrorOf(error)?.code ?? '')) {
    return new Refusal('invalid_input');
  }
  if (isOutage(error)) {
    log.warn({req, reason: summaryOf(error)}, 'The database is busy or absent');
    return new Refusal('unavailable', {retryAfterSeconds: 2});
  }
  log.error({req, err: error}, 'A request failed');
  return new Refusal('server_error');
}

export function sendFailure(reply: FastifyReply, error: unknown): void {
  const {status, body} = refusalFor(error, reply);
  if (body.retryAfterSeconds) {
    reply.header('retry-after', body.retryAfterSeconds);
  }
  // The route may have set headers for the answer that it meant to give.
  reply
    .removeHeader('content-disposition')
    .removeHeader('content-encoding')
    .header('cache-control', 'no-store')
    .type('application/json')
    .status(status)
    .send(body);
}

/** Turns every error into `{code, message, ...details}`. */
@Catch()
export class FailureFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendFailure(host.switchToHttp().getResponse(), error);
  }
}
