import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

import { lacksPostgres } from './apps/server/testing/needs.ts';

// `*.once.test.ts` holds server tests that the choice of database cannot affect, such as the model's or a parser's.
const onEngine = (
  engine: 'embedded' | 'postgres'
): TestProjectConfiguration => ({
  test: {
    name: engine,
    include: ['apps/server/{src,tools}/**/*.test.ts'],
    exclude: engine === 'postgres' ? ['**/*.once.test.ts'] : [],
    provide: { engine },
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});

export default defineConfig({
  test: {
    globalSetup: 'apps/server/testing/global-setup.ts',
    projects: [
      {
        test: {
          name: 'core',
          include: ['packages/core/**/*.test.ts'],
          isolate: false,
          setupFiles: 'packages/core/testing/seed.ts',
          testTimeout: 60_000,
        },
      },
      onEngine('embedded'),
      ...(lacksPostgres() ? [] : [onEngine('postgres')]),
    ],
  },
});
