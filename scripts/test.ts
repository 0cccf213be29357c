import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { lacks, REPO_ROOT } from '../apps/server/testing/needs';
import browserConfig from '../playwright.config';

const hasChromium = Boolean(browserConfig.use?.launchOptions?.executablePath);

const suites = [
  { command: 'npx --no -- vitest run', folder: '.' },
  { command: 'npm test', folder: 'apps/mobile' },
  ...(lacks('Chromium on PATH', hasChromium)
    ? []
    : [{ command: 'npx --no -- playwright test', folder: '.' }]),
];

const failed = suites.filter(
  ({ command, folder }) =>
    spawnSync(command, {
      cwd: path.join(REPO_ROOT, folder),
      shell: true,
      stdio: 'inherit',
    }).status !== 0
);
for (const { command, folder } of failed)
  console.error(`Failed: ${command} (in ${folder})`);
process.exitCode = failed.length > 0 ? 1 : 0;
