import { Command } from 'commander';

import { description, name, version } from '../../../../package.json';
import { OperatorError, rootCause } from '../platform/errors';
import { addDemoCommand } from './demo';
import { addImportOsmCommand } from './import-osm';
import { addModeratorCommand } from './moderator';
import { addServeCommand } from './serve';

const program = new Command(name)
  .description(description)
  .version(version)
  .showHelpAfterError();

addServeCommand(program);
addDemoCommand(program);
addImportOsmCommand(program);
addModeratorCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(
    error instanceof OperatorError ? error.message : rootCause(error)
  );
  process.exit(1);
}
