// One origin for the page, the API and the console, as the payment frame can
// only report a return address that shares the page's origin.
import {fileURLToPath} from 'node:url';
import {PAYMENT_RETURN_PATH} from '@douz/domain/contracts/orders';
import {Router} from 'express';
import {createProxyMiddleware} from 'http-proxy-middleware';
import type {ServerAddresses} from '../backstage/server-backstage';
import {ASSETS_PATH, CONTROLS_PATH, LOCAL_PAYMENT_PATH} from '../paths';
import {LOOPBACK} from '../server/loopback';

export const siteUrl = (port?: number) => `http://${LOOPBACK}:${port}`;

const LOCAL_PAYMENT_PAGE = fileURLToPath(
  new URL('local-payment.html', import.meta.url),
);

function proxyTo({apiUrl, controlsUrl}: ServerAddresses): Router {
  return Router().use(
    createProxyMiddleware(CONTROLS_PATH, {
      target: controlsUrl,
      pathRewrite: {[CONTROLS_PATH]: ''},
      logLevel: 'silent',
    }),
    createProxyMiddleware(
      path => path !== '/' && !path.startsWith(ASSETS_PATH),
      {
        target: apiUrl,
        logLevel: 'silent',
      },
    ),
  );
}

function localPaymentPages(): Router {
  return Router()
    .get(LOCAL_PAYMENT_PATH, (_request, response) =>
      response.sendFile(LOCAL_PAYMENT_PAGE),
    )
    .get(`${PAYMENT_RETURN_PATH}:outcome`, (_request, response) =>
      response.send('<!doctype html><title>Done</title>'),
    );
}

/** All but the bundle, which the caller serves next, under `ASSETS_PATH`. */
export function siteRoutes(upstream?: ServerAddresses): Router {
  return Router()
    .get('/', (request, response, next) => {
      if (request.hostname === 'localhost') {
        return response.redirect(
          siteUrl(request.socket.localPort) + request.url,
        );
      }
      request.url = `${ASSETS_PATH}index.html`;
      next();
    })
    .use(upstream ? proxyTo(upstream) : localPaymentPages());
}
