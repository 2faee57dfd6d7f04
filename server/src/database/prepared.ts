import type {Queryable} from './database';

/** Builds a statement once for the database, since building costs more than running. */
export function prepared<Statement>(
  build: (db: Queryable) => Statement,
): (db: Queryable) => Statement {
  const built = new WeakMap<Queryable, Statement>();
  return db => {
    const statement = built.get(db) ?? build(db);
    built.set(db, statement);
    return statement;
  };
}
