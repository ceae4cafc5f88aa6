import type { Command } from 'commander';

export function addSignOnCommands(_program: Command) {}
