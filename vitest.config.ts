import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['domain/**/*.test.ts', 'backend/**/*.test.ts', 'integration/**/*.test.ts'],
    // These need a real server to cut off and to lock. `.ci/with-postgres` starts one.
    exclude: [
      '**/node_modules/**',
      ...(process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts']),
    ],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
