import type {DatabaseAdapter} from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import {DATABASE_NAME} from '../../config/databaseName';
import {migrations, schema} from './schema';

export const adapter: DatabaseAdapter = new SQLiteAdapter({
  schema,
  migrations,
  dbName: DATABASE_NAME,
  jsi: false,
});
