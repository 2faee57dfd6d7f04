import {fork} from 'node:child_process';
import {once} from 'node:events';
import {fromRoot} from '../web/folders';
import {runCommand} from './lifetime';

/** Starts a script of dev/src that calls `runAsChild`, and waits for what it returns. */
export async function startChild<Ready extends object>(
  script: string,
  options: object,
) {
  const child = fork(`src/${script}`, {
    // Not as arguments, where `ps` would show the database's password.
    env: {...process.env, CHILD_OPTIONS: JSON.stringify(options)},
    cwd: fromRoot('dev'),
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  const ended = once(child, 'exit');
  const ready = await new Promise<Ready>((resolve, reject) => {
    child.once('message', resolve);
    ended.then(() => reject(new Error(`${script} did not start`)), reject);
  });
  async function stop(): Promise<void> {
    child.kill();
    await ended;
  }
  return {...ready, ended, stop};
}

export function runAsChild<Options>(
  start: (options: Options) => Promise<object>,
): void {
  runCommand(async () => {
    process.send?.(await start(JSON.parse(process.env.CHILD_OPTIONS ?? '')));
  });
}
