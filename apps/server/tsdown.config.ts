import { defineConfig } from 'tsdown';

export default defineConfig({
  cwd: import.meta.dirname,
  entry: {
    cli: 'src/cli/main.ts',
    'heic-worker': 'src/platform/heic-worker.ts',
    'recognition-worker': 'src/features/recognition/worker.ts',
  },
  platform: 'node',
  target: 'node20.19',
  fixedExtension: false,
  logLevel: 'warn',
  // Our own code is bundled; libraries load from the root package's dependencies.
  deps: { neverBundle: [/^(?!@recycling\/)[@a-z][^:]*$/] },
});
