// One origin for the page, the API and the console, as the payment frame can
// only report a return address that shares the page's origin.
import {fileURLToPath} from 'node:url';
import {PAYMENT_RETURN_PATH} from '@douz/domain/contracts/orders';
import {Router} from 'express';
import {createProxyMiddleware} from 'http-proxy-middleware';
import type {ServerAddresses} from '../backstage/server-backstage';
import {ASSETS_PATH, CONTROLS_PATH, LOCAL_PAYMENT_PATH} from '../paths';
import {loopbackUrl} from '../server/listen';

const page = (name: string) =>
  fileURLToPath(new URL(`${name}.html`, import.meta.url));

function proxyTo({apiUrl, controlsUrl}: ServerAddresses): Router {
  return Router().use(
    createProxyMiddleware(CONTROLS_PATH, {
      target: controlsUrl,
      pathRewrite: {[CONTROLS_PATH]: ''},
      logLevel: 'silent',
    }),
    createProxyMiddleware(path => !path.startsWith(ASSETS_PATH), {
      target: apiUrl,
      logLevel: 'silent',
    }),
  );
}

function localPaymentPages(): Router {
  return Router()
    .get(LOCAL_PAYMENT_PATH, (_request, response) =>
      response.sendFile(page('local-payment')),
    )
    .get(`${PAYMENT_RETURN_PATH}:outcome`, (_request, response) =>
      response.send('<!doctype html><title>Done</title>'),
    );
}

/** All but the bundle, which the caller serves under `ASSETS_PATH`. */
export function siteRoutes(upstream?: ServerAddresses): Router {
  return Router()
    .get('/', ({hostname, socket, url}, response) =>
      hostname === 'localhost'
        ? response.redirect(loopbackUrl(socket.localPort) + url)
        : response.sendFile(page('index')),
    )
    .use(upstream ? proxyTo(upstream) : localPaymentPages());
}
