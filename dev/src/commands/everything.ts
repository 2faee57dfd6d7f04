import {team} from '../sample/staff';
import {loopbackUrl} from '../server/listen';
import {buildConsole} from '../web/build';
import {startLiveSite} from '../web/live-site';
import {announce} from './announce';
import {startChild} from './child';
import {keep, runCommand} from './lifetime';
import {portFor} from './ports';
import {serverOptions} from './sample-server';

runCommand(async () => {
  const options = await serverOptions();
  const port = await portFor('WEB_PORT');
  const env = {PUBLIC_URL: loopbackUrl(port)};
  const upstream = {
    apiUrl: loopbackUrl(options.port),
    controlsUrl: loopbackUrl(options.controlsPort),
  };

  console.log('Starting the server, and building the app and the console…');
  const [server, site] = await Promise.all([
    // In a process of its own, so that a rebuild never holds up a request.
    keep(startChild('commands/server-child.ts', {...options, env})),
    keep(startLiveSite(port, upstream)),
    buildConsole(),
  ]);
  await site.built;
  announce(`Open ${env.PUBLIC_URL}`, team);

  await server.ended;
  throw new Error('The server stopped');
});
