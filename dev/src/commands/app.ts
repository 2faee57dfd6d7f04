import {loopbackUrl} from '../server/listen';
import {startLiveSite} from '../web/live-site';
import {announce} from './announce';
import {keep, runCommand} from './lifetime';
import {portFor} from './ports';

runCommand(async () => {
  console.log('Building the app…');
  const port = await portFor('WEB_PORT');
  const site = await keep(startLiveSite(port));
  await site.built;
  announce(`Open ${loopbackUrl(port)}`);
});
