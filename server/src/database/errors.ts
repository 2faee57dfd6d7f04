import {DatabaseError} from 'pg';

/** PostgreSQL's own error, which Drizzle wraps in one that quotes the parameters. */
export function databaseErrorOf(error: unknown): DatabaseError | undefined {
  const cause = error instanceof Error ? (error.cause ?? error) : error;
  return cause instanceof DatabaseError ? cause : undefined;
}

export function breaksConstraint(error: unknown, ...names: string[]): boolean {
  return names.includes(databaseErrorOf(error)?.constraint ?? '');
}
