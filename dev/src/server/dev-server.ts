import {serverBackstage} from '../backstage/server-backstage';
import {devControls} from './controls';
import {listen} from './listen';
import {startStack, type StackOptions} from './stack';

export type DevServerOptions = StackOptions & {controlsPort?: number};

/** The real server, its stand-ins and the dev controls. */
export async function startDevServer(options: DevServerOptions) {
  const stack = await startStack(options);
  const controls = await listen(devControls(stack), options.controlsPort);
  const addresses = {apiUrl: stack.url, controlsUrl: controls.url};
  return {
    server: stack.server,
    addresses,
    backstage: serverBackstage(addresses),
    async stop(): Promise<void> {
      await controls.stop();
      await stack.stop();
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
