import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { StandIn } from './standIns';

type Method = (...args: unknown[]) => void;

const { default: shared } = createRequire(__filename)(
  '@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge',
);

/** WatermelonDB's own bridge for Node, on real SQLite files in `folder`. */
export function databaseIn(folder: string): StandIn {
  const bridge: Record<string, Method> = new shared.constructor();
  const call = (method: string, args: unknown[]): Promise<unknown> =>
    new Promise((resolve, reject) =>
      bridge[method]?.(...args, resolve, (_code: string, message: string) =>
        reject(new Error(message)),
      ),
    );
  // Android passes one more argument when it opens a database.
  const opening =
    (method: string, count: number) =>
    (tag: number, name: string, ...rest: unknown[]) =>
      call(method, [tag, join(folder, name), ...rest.slice(0, count)]);
  const passed =
    'find query queryIds unsafeQueryRaw count batch getLocal unsafeResetDatabase';
  return {
    constants: { batchJSON: null },
    initialize: opening('initialize', 1),
    setUpWithSchema: opening('setUpWithSchema', 2),
    setUpWithMigrations: opening('setUpWithMigrations', 3),
    ...Object.fromEntries(
      passed
        .split(' ')
        .map(method => [method, (...args: unknown[]) => call(method, args)]),
    ),
  };
}
