import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {test: {name: 'unit', include: ['{domain,console}/test/**/*.test.ts']}},
      {
        test: {
          name: 'database',
          include: ['{server,dev}/test/**/*.test.ts'],
          globalSetup: 'server/test/support/template-database.ts',
          // Worker threads and child processes load TypeScript without Vitest.
          execArgv: ['--import', '@swc-node/register/esm-register'],
          env: {
            SWC_NODE_PROJECT: `${import.meta.dirname}/server/tsconfig.json`,
          },
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
