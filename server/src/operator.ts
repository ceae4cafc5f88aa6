/** The operator's command line. */

import { Command } from 'commander';
import { addMunicipalityCommands } from './commands/municipalities';
import { addSignOnCommands } from './commands/signOn';
import { addUpkeepCommands } from './commands/upkeep';
import { runCommand } from './runCommand';

const program = new Command('npm run operator --').description(
  'Runs with the same settings as the server.',
);
addMunicipalityCommands(program);
addSignOnCommands(program);
addUpkeepCommands(program);

await runCommand(() => program.parseAsync());
