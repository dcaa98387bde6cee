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
