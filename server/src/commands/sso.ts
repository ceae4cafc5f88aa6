import type { Command } from 'commander';

export function addSsoCommands(_program: Command) {}
