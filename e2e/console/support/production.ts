import {appendFile, copyFile} from 'node:fs/promises';
import {join} from 'node:path';
import {createScratchDatabase, dropDatabase} from '@douz/dev/database';
import {startInbox} from '@douz/dev/inbox/inbox';
import {freePort, LOOPBACK} from '@douz/dev/server/loopback';
import {operatorEnv} from '@douz/dev/server/operator';
import {fromRoot} from '@douz/dev/web/folders';
import {MINUTE} from '@douz/domain/rules/time';
import {test as base} from '@playwright/test';
import {buildRelease} from '../../../server/test/support/release';

interface Production {
  release: Awaited<ReturnType<typeof buildRelease>>;
  inbox: Awaited<ReturnType<typeof startInbox>>;
  port: string;
}

/** A build, an empty database, a mail server and a filled `.env`. Nothing has run yet. */
export const test = base.extend<{production: Production}>({
  production: [
    async ({page}, provide) => {
      const release = await buildRelease(['server', 'console']);
      const inbox = await startInbox();
      const port = String(await freePort());
      const {PASS_SIGNING_KEYS, HASH_SECRET, ...seller} = operatorEnv;
      const settings = {
        ...seller,
        DATABASE_URL: await createScratchDatabase(),
        PUBLIC_URL: `http://${LOOPBACK}:${port}`,
        SMTP_URL: inbox.env.SMTP_URL,
      };
      const secrets = await release.run('commands/print-secrets.js').ended;
      const lines = Object.entries(settings).map(pair => pair.join('='));
      const file = join(release.folder, '.env');
      await copyFile(fromRoot('.env.example'), file);
      await appendFile(file, [secrets.output, ...lines].join('\n'));

      await provide({release, inbox, port});

      await page.close();
      await release.remove();
      await inbox.stop();
      await dropDatabase(settings.DATABASE_URL);
    },
    {timeout: 5 * MINUTE},
  ],
});
