import type {DatabaseAdapter} from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import {DATABASE_NAME} from '../../config/databaseName';
import {migrations, schema} from './schema';

export const adapter: DatabaseAdapter = new LokiJSAdapter({
  schema,
  migrations,
  dbName: DATABASE_NAME,
  useWebWorker: false,
  useIncrementalIndexedDB: true,
  // At the default half second, a quick reload loses the last write.
  extraLokiOptions: {autosaveInterval: 50},
});
