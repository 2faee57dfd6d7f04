/** From now on, each committed change to a row of any table is noted. */
export function recordWrites(world) {
  return world.query(`
    create schema watch;
    create unlogged table watch.writes ("table" text, operation text, content text);
    create function watch.note() returns trigger language plpgsql as $$ begin
      insert into watch.writes values (tg_table_name, tg_op, concat(old, new));
      return null;
    end $$;
    do $$ declare name text; begin
      for name in select tablename from pg_tables where schemaname = 'public' loop
        execute format('create trigger note after insert or update or delete on %I
          for each row execute function watch.note()', name);
      end loop;
    end $$`);
}

/** The changes since this was last asked. */
export function takeWrites(world) {
  return world.query('delete from watch.writes returning *');
}

/** Even a refusal is counted against a limit, and keeps its caller signed in. */
export const isBookkeeping = ({table, operation}) =>
  table === 'rate_limits' ||
  (table.endsWith('_sessions') && operation === 'UPDATE');
