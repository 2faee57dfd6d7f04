import {databaseErrorOf} from './errors';

// SQLSTATEs: connection lost, read-only or idle too long, login refused, no such
// database, deadlock, out of resources, lock or database unavailable, time
// limit or shutdown, disk fault.
const BUSY_OR_ABSENT = /^(08|25006|25P03|28|3D|40|53|55000|55P03|57|58)/;

const UNREACHABLE =
  /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)(UNREACH|DOWN)|ENOTFOUND|EAI_AGAIN)/;

// pg gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client .* is not queryable)/;

/** Whether the same request could succeed once the database is back or less busy. */
export function isOutage(error: unknown): boolean {
  const state = databaseErrorOf(error)?.code;
  if (state) {
    return BUSY_OR_ABSENT.test(state);
  }
  return (
    error instanceof Error &&
    (CONNECTION_LOST.test(error.message) ||
      ('code' in error && UNREACHABLE.test(String(error.code))) ||
      ('syscall' in error && error.syscall === 'connect') ||
      isOutage(error.cause))
  );
}
