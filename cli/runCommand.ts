import type { Command } from 'commander';
import { UserError } from './UserError';

/** Runs a command on this process's arguments. A UserError is printed plainly; any other keeps its stack. */
export function runCommand(command: Command): void {
  command.parseAsync().catch((error: unknown) => {
    console.error(error instanceof UserError ? error.message : error);
    process.exitCode = 1;
  });
}
