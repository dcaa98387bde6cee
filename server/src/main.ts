import { serve } from './commands/serve';
import { readSettings } from './settings';

const explain = (error: unknown): string =>
  error instanceof Error
    ? [error.message, ...(error.cause ? [explain(error.cause)] : [])].join(': ')
    : String(error);

const run = async (): Promise<void> => {
  await serve(readSettings(process.env));
};

run().catch(error => {
  console.error(explain(error));
  process.exit(1);
});
