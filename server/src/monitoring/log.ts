import {DrizzleQueryError} from 'drizzle-orm/errors';
import {DatabaseError} from 'pg';
import {pino, stdTimeFunctions, type Logger} from 'pino';

export type Log = Logger;
export const LOG = Symbol('log');

/** An error in one line. Drizzle and PostgreSQL quote users' values in theirs. */
export function summaryOf(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return summaryOf(error.cause);
  }
  if (error instanceof DatabaseError) {
    const {code, routine, table, column, constraint} = error;
    return ['PostgreSQL', code, routine, table, column, constraint]
      .filter(Boolean)
      .join(' ');
  }
  return error instanceof AggregateError
    ? summaryOf(error.errors[0])
    : String(error);
}

function framesOf(error: unknown): string[] {
  const stack =
    error instanceof Error && error.stack?.replace(error.message, '');
  return (stack || '').match(/(?<=^ {4}at ).*/gm) ?? [];
}

export function openLog(level: string): Log {
  return pino({
    level,
    timestamp: stdTimeFunctions.isoTime,
    formatters: {level: label => ({level: label})},
    serializers: {
      err: error => ({summary: summaryOf(error), frames: framesOf(error)}),
      // The route's pattern: a real path or query can hold a key or a name.
      req: ({method, routeOptions}) => ({method, route: routeOptions?.url}),
    },
  });
}
