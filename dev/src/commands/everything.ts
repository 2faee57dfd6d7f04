import {team} from '../sample/staff';
import {buildConsole} from '../web/build';
import {startLiveSite} from '../web/live-site';
import {siteUrl} from '../web/site';
import {announce} from './announce';
import {keep, runCommand} from './lifetime';
import {portFor} from './ports';
import {reachDatabase, startSampleServer} from './sample-server';

runCommand(async () => {
  const databaseUrl = await reachDatabase();
  console.log('Starting the server, and building the app and the console…');
  const port = await portFor('WEB_PORT');
  const [{addresses}] = await Promise.all([
    startSampleServer(databaseUrl, {PUBLIC_URL: siteUrl(port)}),
    buildConsole(),
  ]);
  const site = await keep(startLiveSite(port, addresses));
  await site.built;
  announce(`Open ${siteUrl(port)}`, team);
});
