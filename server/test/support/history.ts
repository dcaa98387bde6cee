import { RECORD_KINDS } from '@league/rules';
import { changeGroup } from '../../src/league/groupLock';
import { storeRecord } from '../../src/league/records';
import { newId } from './records';

/** Stores copies of a pulled event past the rules: the quick way to a long history. */
export const fillWithCopies = (server, event, count) =>
  changeGroup(server.database, event.groupId, async group => {
    for (let made = 0; made < count; made += 1) {
      await storeRecord(group, 'events', { ...event, id: newId() });
    }
  });

/** The text of every row of every table. */
export const everythingStored = async database => {
  const tables = await database.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => database.selectFrom(name).selectAll().execute()),
  );
  return rows
    .flat()
    .map(row => JSON.stringify(row))
    .sort()
    .join('\n');
};

/** Gives the function that puts one group back as it is now, and leaves the others alone. */
export const snapshotOfGroup = async (database, { id }) => {
  const read = (table, column) =>
    database.selectFrom(table).selectAll().where(column, '=', id).execute();
  const tables = { groups: await read('groups', 'id') };
  for (const table of ['memberships', 'commits', ...RECORD_KINDS]) {
    tables[table] ??= await read(table, 'groupId');
  }
  return async () => {
    await database.deleteFrom('groups').where('id', '=', id).execute();
    for (const [table, rows] of Object.entries(tables)) {
      await (rows.length > 0 &&
        database.insertInto(table).values(rows).execute());
    }
  };
};
