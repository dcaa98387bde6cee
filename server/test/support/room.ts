import { sql } from 'kysely';

/** Stops a SQLite database at the size of its data. Gives the function that lets it grow again. */
export const limitPages = async database => {
  const run = statement => sql.raw(statement).execute(database);
  await run('vacuum');
  await run('pragma max_page_count = 1');
  return () => run('pragma max_page_count = 1000000');
};
