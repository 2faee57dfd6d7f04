import {createScratchDatabase, dropDatabase} from '@douz/dev/database';
import {startStandIns} from '@douz/dev/server/stand-ins';
import {afterAll, beforeAll} from 'vitest';
import {openPool} from '../../src/database/database';
import {buildRelease} from '../support/release';

export const patiently = {timeout: 45_000, interval: 100};

/** The production build, an empty database and the stand-ins, for the tests of one file. */
export function prepareDeployment(workspaces?) {
  const deployment = Object.create(null);
  beforeAll(async () => {
    const standIns = await startStandIns();
    const DATABASE_URL = await createScratchDatabase();
    Object.assign(deployment, standIns, await buildRelease(workspaces), {
      env: {...standIns.env, DATABASE_URL},
      pool: openPool(DATABASE_URL),
    });
  });
  afterAll(async () => {
    await deployment.remove();
    await deployment.stop();
    await deployment.pool.end();
    await dropDatabase(deployment.env.DATABASE_URL);
  });
  return deployment;
}
