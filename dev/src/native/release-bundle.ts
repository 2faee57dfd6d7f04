import {execFile} from 'node:child_process';
import {mkdir, readFile, stat} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';
import * as z from 'zod';
import {APP_FOLDER} from './app-folder';

export const phonePlatforms = ['android', 'ios'] as const;
type PhonePlatform = (typeof phonePlatforms)[number];

export interface ReleaseBundle {
  file: string;
  /** The path of every source file in it. */
  modules: string[];
}

const OUTPUT = path.join(APP_FOLDER, '.cache/release');

const HERMES_COMPILERS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const hermesCompiler = HERMES_COMPILERS[`${process.platform}-${process.arch}`];

/** Hermes publishes no compiler for Linux on Arm. */
export const canCompileBytecode = hermesCompiler !== undefined;

const run = promisify(execFile);
const {resolve} = createRequire(path.join(APP_FOLDER, 'package.json'));
const sourceMapSchema = z.object({sources: z.array(z.string())});

/** Runs one of React Native's scripts in the app's folder, and gives its output. */
export async function runReactNative(
  script: string,
  args: string[],
  settings: Record<string, string> = {},
): Promise<string> {
  const {stdout} = await run(
    process.execPath,
    [path.join(path.dirname(resolve('react-native')), script), ...args],
    {cwd: APP_FOLDER, env: {...process.env, ...settings}},
  );
  return stdout;
}

/** Bundles the app as Gradle and Xcode do for a release. */
export async function bundleRelease(
  platform: PhonePlatform,
  serverUrl = 'https://douz.example',
): Promise<ReleaseBundle> {
  const file = path.join(OUTPUT, `${platform}.bundle`);
  await mkdir(OUTPUT, {recursive: true});
  await runReactNative(
    'cli.js',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      '--reset-cache',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ],
    {NODE_ENV: 'production', DOUZ_SERVER_URL: serverUrl},
  );
  const map = await readFile(`${file}.map`, 'utf8');
  return {file, modules: sourceMapSchema.parse(JSON.parse(map)).sources};
}

/** Compiles the bundle with Hermes, and gives the bytecode's size in bytes. */
export async function compileBytecode({file}: ReleaseBundle): Promise<number> {
  const bytecode = `${file}.hbc`;
  await run(resolve(`hermes-compiler/hermesc/${hermesCompiler}`), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    file,
  ]);
  return (await stat(bytecode)).size;
}
