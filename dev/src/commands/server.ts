import {team} from '../sample/staff';
import {announce} from './announce';
import {runCommand} from './lifetime';
import {reachDatabase, startSampleServer} from './sample-server';

runCommand(async () => {
  const {addresses} = await startSampleServer(await reachDatabase());
  announce(
    `The API is at ${addresses.apiUrl}, the dev controls at ${addresses.controlsUrl}`,
    team,
  );
});
