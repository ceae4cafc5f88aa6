/** The operator's command line. */

import { Command } from 'commander';
import { addMunicipalityCommands } from './commands/municipalities';
import { addSsoCommands } from './commands/sso';
import { addMaintenanceCommands } from './commands/maintenance';
import { runCommand } from './runCommand';

const program = new Command('npm run operator --').description(
  'Runs with the same settings as the server.',
);
addMunicipalityCommands(program);
addSsoCommands(program);
addMaintenanceCommands(program);

await runCommand(() => program.parseAsync());
