import { toAppError } from '@/domain/app-error';

import { parseCommand, USAGE, UsageError } from './cli/arguments';
import { runCommand } from './cli/commands';

/** Standard output gets exactly one JSON object. The cause of an error goes to standard error. */
async function runCli(): Promise<void> {
  try {
    console.log(JSON.stringify(await runCommand(parseCommand(process.argv.slice(2)))));
  } catch (error) {
    const isUsageError = error instanceof UsageError;
    console.error(isUsageError ? `${error.message}\n\n${USAGE}` : error);
    console.log(JSON.stringify({ errorCode: isUsageError ? 'cli.usage' : toAppError(error).code }));
    process.exitCode = 1;
  }
}

void runCli();
