import type {LaunchOptions} from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH || which.sync('chromium', {nothrow: true});
if (!executablePath) {
  throw new Error('Put `chromium` on PATH, or its path in CHROMIUM_PATH.');
}

export const launchOptions: LaunchOptions = {
  executablePath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
