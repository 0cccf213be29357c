const path = require('node:path');

const project = (platform) => {
  // Watch plugins are not an option of a project.
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`
  );
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: [...preset.setupFiles, '<rootDir>/src/testing/fake-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/between-tests.ts'],
    // Babel's helpers, for the workspace's other packages.
    modulePaths: [
      path.join(__dirname, '../../node_modules/.pnpm/node_modules'),
    ],
    // The emoji package is ESM only; the last line's are large, and need no Babel.
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@iconify-icons|')
      ),
      '/node_modules/(zod|axios|date-fns|i18next|react|react-test-renderer|react-hook-form|tailwind-merge|lucide-react-native|@tanstack/[^/]+)/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/no-styles.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
    },
  };
};

// Leaves Node's own fetch in place, which reaches the test server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/src/testing/start-server.js',
  globalTeardown: '<rootDir>/src/testing/stop-server.js',
  testTimeout: 300_000,
};
