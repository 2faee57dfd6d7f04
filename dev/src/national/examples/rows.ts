import {randomUUID} from 'node:crypto';
import type {Scene} from './example';

/** Gives the new row's id. Objects are stored as JSON, and arrays as arrays. */
export async function insertRow(
  {pool}: Scene,
  table: string,
  columns: object,
): Promise<string> {
  const row = {id: randomUUID(), ...columns};
  const names = Object.keys(row);
  await pool.query(
    `insert into ${table} (${names}) values (${names.map((_, index) => `$${index + 1}`)})`,
    Object.values(row),
  );
  return row.id;
}
