/** The tables, the job queue's included, in which some row holds the text. */
export async function tablesHolding(world, text) {
  const tables = await world.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const holding = [];
  for (const {name} of tables) {
    const rows = await world.query(
      `select from ${name} whole where strpos(lower(whole::text), lower($1)) > 0`,
      [text],
    );
    if (rows.length > 0) {
      holding.push(name.replace('public.', ''));
    }
  }
  return holding;
}
