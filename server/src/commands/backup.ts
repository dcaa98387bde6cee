import {
  copyFile,
  mkdtemp,
  rename,
  rm,
  writeFile,
  chmod,
} from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { copyDatabase } from '../database/copy';
import { describeStore, openDatabase, openMigrated } from '../database/open';
import { sqliteDialect } from '../database/sqlite';
import type { Database } from '../database/tables';
import type { Settings } from '../settings';

const OWNER_ONLY = 0o600;

const closeAfter = async (
  opening: Promise<Database>,
  work: (database: Database) => Promise<void>,
): Promise<void> => {
  const database = await opening;
  await work(database).finally(() => database.destroy());
};

/** Gives `work` a path in a folder that is removed afterwards. */
const withScratchFile = async (
  parent: string,
  work: (file: string) => Promise<void>,
): Promise<void> => {
  const folder = await mkdtemp(join(parent, '.league-manager-'));
  await work(join(folder, 'copy')).finally(() =>
    rm(folder, { recursive: true }),
  );
};

const hasAccounts = async (database: Database): Promise<boolean> =>
  (await database.selectFrom('users').select('id').limit(1).execute()).length >
  0;

/** A backup is a SQLite file whichever database it is of, so it restores into either. */
export const backup = async (
  settings: Settings,
  file: string,
): Promise<void> => {
  if (existsSync(file)) {
    throw new Error(`${file} already exists. Choose another name.`);
  }
  await closeAfter(openDatabase(settings), async database => {
    if (!(await hasAccounts(database))) {
      throw new Error(
        `There is nothing to back up in ${describeStore(settings)}. Check DATA_DIR and DATABASE_URL.`,
      );
    }
    // The file gets its name only once it is whole.
    await withScratchFile(dirname(file), async scratch => {
      await writeFile(scratch, '', { mode: OWNER_ONLY });
      await closeAfter(openMigrated(sqliteDialect(scratch)), copy =>
        copyDatabase(database, copy),
      );
      await rename(scratch, file);
    });
  });
  console.log(`Backed up ${describeStore(settings)} to ${file}`);
};

export const restore = async (
  settings: Settings,
  file: string,
): Promise<void> => {
  // An older backup is migrated first, and that must not change the backup itself.
  await withScratchFile(tmpdir(), async scratch => {
    await copyFile(file, scratch);
    await chmod(scratch, OWNER_ONLY);
    await closeAfter(openMigrated(sqliteDialect(scratch)), async copy => {
      if (!(await hasAccounts(copy))) {
        throw new Error(`${file} is not a League Manager backup.`);
      }
      await closeAfter(openDatabase(settings), async database => {
        if (await hasAccounts(database)) {
          throw new Error(
            `There is already data in ${describeStore(settings)}. Restore into a new folder or database.`,
          );
        }
        await copyDatabase(copy, database);
      });
    });
  });
  console.log(`Restored ${file} into ${describeStore(settings)}`);
};
