import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { EXPORT_FORMATS } from '@/domain/export-options';

const COMMAND_NAMES = ['replay', 'import', 'restore'] as const;
const OUTPUT_FORMATS = [...EXPORT_FORMATS, 'backup'] as const;

export const USAGE = `Usage: npm run -s cli -- COMMAND [--export FORMAT --output PATH]
  replay FIXES.csv
  import FILE... [--include-foreign]
  restore FILE...
FORMAT is one of ${OUTPUT_FORMATS.join(', ')}.`;

export class UsageError extends Error {}

export interface Command {
  name: (typeof COMMAND_NAMES)[number];
  filePaths: [string, ...string[]];
  includeForeign: boolean;
  output: { format: (typeof OUTPUT_FORMATS)[number]; filePath: string } | null;
}

const OPTIONS = {
  'include-foreign': { type: 'boolean', default: false },
  export: { type: 'string' },
  output: { type: 'string' },
} as const;

/** npm runs scripts in the project's root, and INIT_CWD is where the user typed the command. */
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

function resolveInputPath(filePath: string): string {
  const absolutePath = resolvePath(filePath);
  if (!fs.statSync(absolutePath, { throwIfNoEntry: false })?.isFile()) {
    throw new UsageError(`Not a file: ${filePath}`);
  }
  return absolutePath;
}

function parseOutput(formatName?: string, filePath?: string): Command['output'] {
  if (formatName === undefined && filePath === undefined) return null;
  const format = OUTPUT_FORMATS.find((candidate) => candidate === formatName);
  if (!format || !filePath) throw new UsageError('--export FORMAT and --output PATH go together');
  return { format, filePath: resolvePath(filePath) };
}

export function parseCommand(args: string[]): Command {
  let parsedArguments;
  try {
    parsedArguments = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
  const { values, positionals } = parsedArguments;
  const [commandName, firstPath, ...otherPaths] = positionals;
  const name = COMMAND_NAMES.find((candidate) => candidate === commandName);
  if (!name) throw new UsageError(`Unknown command: ${commandName ?? '(none)'}`);
  if (firstPath === undefined) throw new UsageError(`${name} needs a file`);
  if (name === 'replay' && otherPaths.length > 0) throw new UsageError('replay takes one file');
  return {
    name,
    filePaths: [resolveInputPath(firstPath), ...otherPaths.map(resolveInputPath)],
    includeForeign: values['include-foreign'],
    output: parseOutput(values.export, values.output),
  };
}
