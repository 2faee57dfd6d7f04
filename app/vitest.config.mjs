import {defineConfig} from 'vitest/config';

// The checks of a release that need no SDK. The app's other tests run in Jest.
export default defineConfig({
  test: {
    include: ['test/release/*.test.ts'],
    testTimeout: 300_000,
    hookTimeout: 900_000,
  },
});
