import type { Command } from 'commander';

import { readSettings } from '../platform/settings';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API and the web app')
    .action(async () => {
      const [{ openServices }, { listen }] = await Promise.all([
        import('../services'),
        import('../listen'),
      ]);
      await listen(await openServices(readSettings()));
    });
}
