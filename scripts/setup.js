// Installs and builds whatever is missing or stale. Plain JavaScript, because it runs before anything is installed.
// Usage: node scripts/setup.js [server]
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const stamps = path.join(root, 'node_modules/.cache/setup');
const NOT_AN_INPUT =
  /^(node_modules|dist|ios|android|testing|expo-env\.d\.ts|\..*)$|\.test\.|\.tsbuildinfo$/;

/** @type {(entry: string) => string[]} */
const filesUnder = (entry) =>
  statSync(path.join(root, entry)).isDirectory()
    ? readdirSync(path.join(root, entry))
        .filter((name) => !NOT_AN_INPUT.test(name))
        .flatMap((name) => filesUnder(path.join(entry, name)))
    : [entry];

/** @param {{ name: string, inputs: string[], output: string, command: string, cwd?: string }} step */
function runIfStale({ name, inputs, output, command, cwd = '.' }) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder))
    hash.update(file).update(readFileSync(path.join(root, file)));
  const fingerprint = hash.digest('hex');
  const stamp = path.join(stamps, name.replaceAll(' ', '-'));
  const isFresh =
    existsSync(path.join(root, output)) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === fingerprint;
  if (isFresh) return;

  console.error(`${name}…`);
  const { status } = spawnSync(command, {
    cwd: path.join(root, cwd),
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) {
    console.error(`${name} failed: ${command}`);
    process.exit(1);
  }
  mkdirSync(stamps, { recursive: true });
  writeFileSync(stamp, fingerprint);
}

const { packageManager } = JSON.parse(
  readFileSync(path.join(root, 'package.json'), 'utf8')
);

runIfStale({
  name: 'Installing packages',
  inputs: ['pnpm-lock.yaml'],
  output: 'node_modules/.modules.yaml',
  command: `npx --yes ${packageManager} install --frozen-lockfile --ignore-scripts --prod=false --config.confirmModulesPurge=false`,
});
runIfStale({
  name: 'Building the server',
  inputs: [
    'pnpm-lock.yaml',
    'packages/core',
    'apps/server/src',
    'apps/server/tsdown.config.ts',
  ],
  output: 'apps/server/dist/cli.js',
  command: 'npx --no -- tsdown --config apps/server/tsdown.config.ts',
});
if (process.argv[2] !== 'server') {
  runIfStale({
    name: 'Building the web app',
    inputs: ['pnpm-lock.yaml', 'packages/core', 'apps/mobile'],
    output: 'apps/mobile/dist/web/index.html',
    command: 'npm run --silent build:web',
    cwd: 'apps/mobile',
  });
}
