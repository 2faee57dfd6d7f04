import {createScratchDatabase, dropDatabase} from '@douz/dev/database';
import {migrateDatabase} from '../../src/database/migrate';

/** Migrates once a run; each test file then works on its own copy. */
export default async function setUp({provide}) {
  const url = await createScratchDatabase();
  await migrateDatabase(url);
  provide('templateUrl', url);
  return () => dropDatabase(url);
}
