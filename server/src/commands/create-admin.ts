import {parseArgs} from 'node:util';
import {databaseOn, openPool} from '../database/database';
import {migrateDatabase} from '../database/migrate';
import {runProgram} from '../process/run-program';
import {readSettings} from '../settings/settings';
import {createAdministrator} from '../staff/team/create-administrator';

const USAGE =
  'Usage: npm run create-admin -- --name "Full name" --email address [--language fr|ar|en]';

await runProgram(async () => {
  const {name, email, language} = parseArgs({
    options: {
      name: {type: 'string'},
      email: {type: 'string'},
      language: {type: 'string', default: 'fr'},
    },
  }).values;
  if (!name || !email) {
    throw new Error(USAGE);
  }
  const {databaseUrl, publicUrl} = readSettings(process.env);
  await migrateDatabase(databaseUrl);
  const pool = openPool(databaseUrl);
  const link = await createAdministrator(
    databaseOn(pool),
    {fullName: name, email, language},
    {now: Date.now(), publicUrl},
  );
  await pool.end();
  console.log(`Open this link to choose a password. It works once.\n${link}`);
});
