import {exec} from 'node:child_process';
import {promisify} from 'node:util';
import webpack from 'webpack';
import {fromRoot} from './folders';
import {webpackConfig} from './webpack-config';

/** Builds the browser app in production mode, for the real server, into `BUNDLE_FOLDER`. */
export function buildApp(): Promise<void> {
  return new Promise((resolve, reject) => {
    webpack(webpackConfig('on-server', 'production'), (error, stats) => {
      if (error || stats?.hasErrors()) {
        reject(error ?? new Error(stats?.toString('errors-only')));
      } else {
        resolve();
      }
    });
  });
}

/** Builds the console where the server looks for it. */
export async function buildConsole(): Promise<void> {
  await promisify(exec)('npm run build', {cwd: fromRoot('console')});
}
