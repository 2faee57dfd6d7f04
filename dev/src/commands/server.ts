import {team} from '../sample/staff';
import {announce} from './announce';
import {runCommand} from './lifetime';
import {serverOptions, startSampleServer} from './sample-server';

runCommand(async () => {
  const {apiUrl, controlsUrl} = await startSampleServer(await serverOptions());
  announce(`The API is at ${apiUrl}, the dev controls at ${controlsUrl}`, team);
});
