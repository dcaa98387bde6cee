// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { newId } from './records';

/** A cluster in which tests may create databases. Without it they run on SQLite. */
const clusterUrl = process.env.TEST_DATABASE_URL;

export const isPostgres = Boolean(clusterUrl);

const administer = async statement => {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** The settings for a new, empty store, and the way to remove it. */
export const temporaryStorage = async () => {
  const environment = { DATA_DIR: mkdtempSync(join(tmpdir(), 'league-test-')) };
  const name = `test_${newId()}`;
  if (clusterUrl) {
    await administer(`create database ${name}`);
    environment.DATABASE_URL = new URL(`/${name}`, clusterUrl).href;
  }
  return {
    environment,
    remove: async () => {
      rmSync(environment.DATA_DIR, { recursive: true, force: true });
      if (clusterUrl) {
        await administer(`drop database ${name} with (force)`);
      }
    },
  };
};

/** Call it at the top of a test file: gives a maker of stores that go when the file's tests end. */
export const storesForTests = () => {
  const made = [];
  afterAll(() => Promise.all(made.map(storage => storage.remove())));
  return async () => {
    const storage = await temporaryStorage();
    made.push(storage);
    return storage.environment;
  };
};
