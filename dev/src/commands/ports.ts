import getPort from 'get-port';
import {LOOPBACK} from '../server/loopback';

const USUAL_PORTS = {
  PORT: 3000,
  CMI_PAGE_PORT: 3001,
  FATOURATI_PAGE_PORT: 3002,
  DEV_PORT: 3003,
  WEB_PORT: 8090,
};

/** The port in the setting. Without one, the usual port, or any other if it is busy. */
export async function portFor(
  setting: keyof typeof USUAL_PORTS,
): Promise<number> {
  return (
    Number(process.env[setting]) ||
    getPort({host: LOOPBACK, port: USUAL_PORTS[setting]})
  );
}

/** A phone forwards the usual ports as a set. A server on another port leaves them to it. */
export async function processorPortsBeside(apiPort: number) {
  const choose = (setting: keyof typeof USUAL_PORTS) =>
    apiPort === USUAL_PORTS.PORT || process.env[setting]
      ? portFor(setting)
      : undefined;
  return {
    cmi: await choose('CMI_PAGE_PORT'),
    fatourati: await choose('FATOURATI_PAGE_PORT'),
  };
}
