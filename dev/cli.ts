import { toAppError } from '@/domain/app-error';

import { parseCommand, USAGE, UsageError } from './cli/arguments';
import { runCommand } from './cli/commands';
import { FixFileError } from './fakes/fix-replay';

function describeError(error: unknown): { errorCode: string; cause: unknown } {
  if (error instanceof UsageError)
    return { errorCode: 'cli.usage', cause: `${error.message}\n\n${USAGE}` };
  if (error instanceof FixFileError)
    return { errorCode: 'cli.invalidFixFile', cause: error.message };
  return { errorCode: toAppError(error).code, cause: error };
}

/** Standard output gets exactly one JSON object. The cause of an error goes to standard error. */
async function runCli(): Promise<void> {
  try {
    console.log(JSON.stringify(await runCommand(parseCommand(process.argv.slice(2)))));
  } catch (error) {
    const { errorCode, cause } = describeError(error);
    console.error(cause);
    console.log(JSON.stringify({ errorCode }));
    process.exitCode = 1;
  }
}

void runCli();
