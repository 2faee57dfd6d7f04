import {Refusal} from '@douz/domain/failures/refusal';
import {
  Catch,
  NotFoundException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {databaseErrorOf} from '../database/errors';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  return new Refusal(
    error instanceof NotFoundException ? 'not_found' : 'server_error',
  );
}

/** Turns every error into `{code, message, ...details}`. */
@Catch()
export class FailureFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const refusal = refusalFor(error);
    if (refusal.code === 'server_error') {
      reply.log.error(databaseErrorOf(error) ?? error);
    }
    if (refusal.details.retryAfterSeconds) {
      reply.header('retry-after', refusal.details.retryAfterSeconds);
    }
    reply.status(refusal.status).type('application/json').send(refusal.body);
  }
}
