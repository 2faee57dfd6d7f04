import {mkdtemp, readdir, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {phonePlatforms, runReactNative} from '@douz/dev/native/release-bundle';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {ANDROID_MANIFEST, filesUnder, readXml} from './projectFiles';

let libraries;

beforeAll(async () => {
  const config = JSON.parse(await runReactNative('cli.js', ['config']));
  libraries = config.dependencies;
});

test.each([
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-pdf',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screen-brightness',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-webview',
  'react-native-worklets',
])('%s is linked on both platforms', name => {
  expect(libraries[name].platforms).toMatchObject({
    android: {packageInstance: expect.stringMatching(/^new /)},
    ios: {podspecPath: expect.stringMatching(/\.podspec$/)},
  });
});

test('the brightness package gets the argument that its constructor needs', () => {
  const {android} = libraries['react-native-screen-brightness'].platforms;
  expect(android.packageInstance).toMatch(/Package\(\d+\)$/);
});

test('no library asks Gradle for jcenter', async () => {
  for (const {name, platforms} of Object.values(libraries)) {
    for (const file of filesUnder(
      platforms.android.sourceDir,
      /^build\.gradle/,
    )) {
      expect(await readFile(file, 'utf8'), name).not.toContain('jcenter()');
    }
  }
});

test('with its libraries, the Android app asks only for what it uses', () => {
  const manifests = Object.values(libraries).flatMap(({platforms}) =>
    filesUnder(`${platforms.android.sourceDir}/src/main`, /Manifest\w*\.xml$/),
  );
  const permissions = new Set();
  for (const file of [...manifests, ANDROID_MANIFEST]) {
    for (const {name, node} of readXml(file).manifest['uses-permission'] ??
      []) {
      permissions[node === 'remove' ? 'delete' : 'add'](name);
    }
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ]);
});

test.each(phonePlatforms)('codegen succeeds for %s', async platform => {
  const output = await mkdtemp(path.join(tmpdir(), 'douz-codegen-'));
  onTestFinished(() => rm(output, {recursive: true}));

  await runReactNative('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${output}`,
  ]);

  const generated = (await readdir(output, {recursive: true})).join('\n');
  for (const library of ['rnscreens', 'RNCWebViewSpec', 'RNKeychainSpec']) {
    expect(generated).toContain(library);
  }
});
