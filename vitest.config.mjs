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
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
