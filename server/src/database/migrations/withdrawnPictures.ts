import {
  pictureNameOf,
  tombstoneOf,
  type Athlete,
  type Team,
} from '@league/rules';
import groupBy from 'lodash-es/groupBy.js';
import type { Database } from '../tables';

type Row<T> = T & { revision: number };

const readAll = async <T>(
  database: Database,
  table: 'teams' | 'athletes',
): Promise<Row<T>[]> =>
  (await database.selectFrom(table).select(['revision', 'body']).execute()).map(
    ({ revision, body }) => ({ ...JSON.parse(body), revision }),
  );

/** Under a new revision, so that the phones which have the details pull the tombstone. */
const hideAthlete = async (
  database: Database,
  { revision: _, ...athlete }: Row<Athlete>,
): Promise<void> => {
  const { lastRevision } = await database
    .updateTable('groups')
    .set(row => ({ lastRevision: row('lastRevision', '+', 1) }))
    .where('id', '=', athlete.groupId)
    .returning('lastRevision')
    .executeTakeFirstOrThrow();
  await database
    .updateTable('athletes')
    .set({
      revision: lastRevision,
      body: JSON.stringify(tombstoneOf(athlete)),
      withheld: JSON.stringify({ ...athlete, photoUrl: null }),
    })
    .where('id', '=', athlete.id)
    .execute();
};

/** Erases the pictures that were withdrawn but still served, and hides deleted athletes. */
export const withdrawnPictures = async (database: Database): Promise<void> => {
  const { schema } = database;
  await schema.alterTable('athletes').addColumn('withheld', 'text').execute();
  await schema
    .alterTable('media')
    .addColumn('athleteIds', 'text', column => column.notNull().defaultTo(''))
    .execute();
  await schema
    .alterTable('media')
    .addColumn('showsPhoto', 'integer', column => column.notNull().defaultTo(0))
    .execute();

  const athletes = await readAll<Athlete>(database, 'athletes');
  const records = [...(await readAll<Team>(database, 'teams')), ...athletes];
  const inUse = new Set(records.map(pictureNameOf));
  const recordsOf = groupBy(records, 'groupId');
  const athletesOf = groupBy(athletes, 'groupId');
  const unused = (
    await database
      .selectFrom('media')
      .select(['name', 'groupId', 'purpose', 'createdAt'])
      .where('groupId', 'is not', null)
      .$narrowType<{ groupId: string }>()
      .execute()
  ).filter(({ name }) => !inUse.has(name));

  type Picture = (typeof unused)[number];
  const changedSince = (
    rows: Row<object>[] = [],
    { createdAt }: Picture,
  ): boolean =>
    rows.some(({ revision }) => revision >= Date.parse(createdAt) * 1000);
  // With no change after its upload, a photo's address may still wait in a phone's queue.
  const withdrawn = unused.filter(
    picture =>
      picture.purpose === 'photo' &&
      changedSince(recordsOf[picture.groupId], picture),
  );
  // Nothing says whom a shared image shows, so it is taken to show everyone in its group.
  const mayShowWithdrawn = (image: Picture): boolean =>
    changedSince(
      athletesOf[image.groupId]?.filter(
        ({ deleted }) =>
          deleted || withdrawn.some(({ groupId }) => groupId === image.groupId),
      ),
      image,
    );

  for (const picture of unused) {
    const { name, groupId, purpose } = picture;
    if (
      purpose === 'share'
        ? mayShowWithdrawn(picture)
        : withdrawn.includes(picture)
    ) {
      await database.deleteFrom('media').where('name', '=', name).execute();
    } else if (purpose === 'share') {
      const athleteIds = athletesOf[groupId]?.map(({ id }) => id).join() ?? '';
      await database
        .updateTable('media')
        .set({ athleteIds, showsPhoto: 1 })
        .where('name', '=', name)
        .execute();
    }
  }
  for (const athlete of athletes.filter(({ deleted }) => deleted)) {
    await hideAthlete(database, athlete);
  }
};
