import {startLiveSite} from '../web/live-site';
import {siteUrl} from '../web/site';
import {announce} from './announce';
import {keep, runCommand} from './lifetime';
import {portFor} from './ports';

runCommand(async () => {
  console.log('Building the app…');
  const port = await portFor('WEB_PORT');
  const site = await keep(startLiveSite(port));
  await site.built;
  announce(`Open ${siteUrl(port)}`);
});
