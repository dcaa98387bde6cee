// First, so that every schema is compiled to a plain function.
import 'zod/compile';
import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { backup, restore } from './commands/backup';
import { HELP } from './commands/help';
import { serve } from './commands/serve';
import { readSettings } from './settings';

const run = async (): Promise<void> => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
    },
  });
  const [command, file, ...surplus] = positionals;
  if (values.help || values.version) {
    console.log(values.help ? HELP : version);
  } else if (!command) {
    await serve(readSettings(process.env));
  } else if (
    (command === 'backup' || command === 'restore') &&
    file &&
    surplus.length === 0
  ) {
    await { backup, restore }[command](readSettings(process.env), file);
  } else {
    throw new Error(`Cannot run "${positionals.join(' ')}".\n\n${HELP}`);
  }
};

const explain = (error: unknown): string => {
  if (error instanceof AggregateError) {
    return error.errors.map(explain).join('; ');
  }
  if (error instanceof Error) {
    return error.cause
      ? `${error.message}: ${explain(error.cause)}`
      : error.message;
  }
  return String(error);
};

run().catch(error => {
  console.error(explain(error));
  process.exit(1);
});
