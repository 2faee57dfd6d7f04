import {spawn} from 'node:child_process';
import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import {cp, mkdir, mkdtemp, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {freePort, LOOPBACK} from '@douz/dev/server/loopback';

const ROOT = join(import.meta.dirname, '../../..');
const VITE = join(ROOT, 'node_modules/vite/bin/vite.js');

/** A Node process that sees only the given settings. */
function launch(args, env, cwd) {
  const child = spawn(process.execPath, args, {env, cwd});
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({code, output}));
  return {child, ended, output: () => output};
}

/** Vite builds a project in one process at a time, so test files take turns. */
async function build(workspace, outDir) {
  const args = [VITE, 'build', '--outDir', outDir];
  const {code, output} = await launch(args, {}, join(ROOT, workspace)).ended;
  if (output.includes('Found another Vite build')) {
    await sleep(1000 + randomInt(1000));
    await build(workspace, outDir);
  } else if (code !== 0) {
    throw new Error(output);
  }
}

/** The production build, in a folder of its own with no source beside it. */
export async function buildRelease(workspaces = ['server']) {
  await mkdir(join(ROOT, 'server/.cache'), {recursive: true});
  const folder = await mkdtemp(join(ROOT, 'server/.cache/release-'));
  for (const path of ['server/migrations', 'server/package.json']) {
    await cp(join(ROOT, path), join(folder, path), {recursive: true});
  }
  for (const workspace of workspaces) {
    await build(workspace, join(folder, workspace, 'dist'));
  }

  const dist = join(folder, 'server/dist');
  const launched = [];

  function run(program, env = {}, args = []) {
    launched.push(launch([join(dist, program), ...args], env, folder));
    return launched.at(-1);
  }

  /** Resolves once it listens. One process, unless the settings say otherwise. */
  async function startServer(env) {
    const PORT = env.PORT ?? String(await freePort());
    const url = `http://${LOOPBACK}:${PORT}`;
    const server = run('main.js', {
      PROCESSES: '1',
      PUBLIC_URL: url,
      ...env,
      PORT,
    });
    await new Promise((resolve, reject) => {
      server.child.stdout.on(
        'data',
        () => server.output().includes('Douz is listening') && resolve(url),
      );
      server.ended.then(({output}) => reject(new Error(output)), reject);
    });
    return {...server, url, port: PORT};
  }

  async function remove() {
    launched.forEach(({child}) => child.kill('SIGKILL'));
    await Promise.all(launched.map(({ended}) => ended));
    await rm(folder, {recursive: true});
  }

  return {folder, dist, run, startServer, remove};
}
