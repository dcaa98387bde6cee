import type { DatabaseAdapter } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { migrations, schema } from './schema';

/** WatermelonDB's JSI mode does not work on React Native's New Architecture. */
export const openAdapter = (dbName: string): DatabaseAdapter =>
  new SQLiteAdapter({ dbName, schema, migrations, jsi: false });
