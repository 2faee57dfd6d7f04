import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {APP_FOLDER} from '@douz/dev/native/app-folder';
import {
  bundleRelease,
  canCompileBytecode,
  compileBytecode,
  phonePlatforms,
} from '@douz/dev/native/release-bundle';
import {holders} from '@douz/dev/sample/logins';
import {beforeAll, describe, expect, test} from 'vitest';

const SERVER_URL = 'https://members.douz.example';

describe.each(phonePlatforms)('the %s release bundle', platform => {
  let bundle;
  let code;

  beforeAll(async () => {
    bundle = await bundleRelease(platform, SERVER_URL);
    code = await readFile(bundle.file, 'utf8');
  });

  test.runIf(canCompileBytecode)(
    'compiles to at most 6 MB of bytecode',
    async () => {
      const bytes = await compileBytecode(bundle);
      expect(bytes).toBeGreaterThan(1_000_000);
      expect(bytes).toBeLessThanOrEqual(6_000_000);
    },
  );

  test('holds the source of the app and the domain, and no other', () => {
    const ours = bundle.modules
      .filter(file => path.isAbsolute(file) && !file.includes('node_modules'))
      .map(file =>
        path.relative(path.dirname(APP_FOLDER), file).split(path.sep),
      );

    expect(new Set(ours.map(([workspace]) => workspace))).toEqual(
      new Set(['app', 'domain']),
    );
    expect(ours.filter(([, folder]) => folder === 'test')).toEqual([]);
  });

  test('holds the styles that NativeWind compiled', () => {
    expect(/['"]flex-row['"]:\s*{/.test(code)).toBe(true);
  });

  test('holds no test login', () => {
    const logins = holders.flatMap(({email, password}) => [email, password]);
    expect(logins.filter(text => code.includes(text))).toEqual([]);
  });

  test('calls the server of the settings, not the local one', () => {
    const addresses = [SERVER_URL, '127.0.0.1:3000'];
    expect(addresses.filter(text => code.includes(text))).toEqual([SERVER_URL]);
  });
});

test.each([
  ['', 'which is not set'],
  ['http://douz.example', 'which is http://douz.example'],
])('no release is bundled for the address "%s"', async (address, cause) => {
  await expect(bundleRelease('android', address)).rejects.toThrow(
    `https:// address in DOUZ_SERVER_URL, ${cause}`,
  );
});
