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
