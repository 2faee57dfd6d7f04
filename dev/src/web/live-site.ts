import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import type {ServerAddresses} from '../backstage/server-backstage';
import {LOOPBACK} from '../server/loopback';
import {siteRoutes} from './site';
import {webpackConfig} from './webpack-config';

/** Serves the app, rebuilt on every change: on the real server, or else in memory. */
export async function startLiveSite(port: number, upstream?: ServerAddresses) {
  const compiler = webpack(
    webpackConfig(upstream ? 'on-server' : 'in-memory', 'development'),
  );
  const built = new Promise(resolve =>
    compiler.hooks.done.tap('ready', resolve),
  );
  const server = new WebpackDevServer(
    {
      host: LOOPBACK,
      port,
      hot: false,
      static: false,
      compress: false,
      setupExitSignals: false,
      client: {
        logging: 'warn',
        overlay: {errors: true, warnings: false, runtimeErrors: false},
      },
      setupMiddlewares: middlewares => [...middlewares, siteRoutes(upstream)],
    },
    compiler,
  );
  await server.start();
  return {built, stop: () => server.stop()};
}
