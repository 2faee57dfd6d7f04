import express from 'express';
import {SettableClock} from '../clock';
import {runAsChild} from '../commands/child';
import {keep} from '../commands/lifetime';
import {createScratchDatabase, dropDatabase} from '../database';
import {ASSETS_PATH} from '../paths';
import {seedIfEmpty} from '../seed/seed';
import {startDevServer} from '../server/dev-server';
import {listen} from '../server/listen';
import {BUNDLE_FOLDER} from '../web/folders';
import {siteRoutes} from '../web/site';
import type {PreviewAddresses, PreviewOptions} from './preview';

async function openScratchDatabase() {
  const databaseUrl = await createScratchDatabase();
  return {databaseUrl, stop: () => dropDatabase(databaseUrl)};
}

runAsChild(async (options: PreviewOptions): Promise<PreviewAddresses> => {
  const {databaseUrl} = await keep(openScratchDatabase());
  if (!options.empty) {
    await keep(seedIfEmpty(databaseUrl, options.now));
  }
  const site = express();
  const {url} = await keep(listen(site));
  const env = {PUBLIC_URL: url, ...options.env};
  const clock = new SettableClock();
  clock.set(options.now ?? Date.now());
  const {addresses} = await keep(startDevServer({databaseUrl, env, clock}));
  site
    .use(ASSETS_PATH, express.static(BUNDLE_FOLDER))
    .use(siteRoutes(addresses));
  return {url, databaseUrl, ...addresses};
});
