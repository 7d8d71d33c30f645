import {appSchema, tableSchema} from '@nozbe/watermelondb';
import {schemaMigrations} from '@nozbe/watermelondb/Schema/migrations';

// A change here needs a higher version and a migration: without one, WatermelonDB wipes the database.
export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'places',
      columns: [
        {name: 'label', type: 'string'},
        {name: 'address', type: 'string'},
        {name: 'borough', type: 'string'},
        {name: 'lat', type: 'number'},
        {name: 'lon', type: 'number'},
        {name: 'bbl', type: 'string', isOptional: true},
        {name: 'bin', type: 'string', isOptional: true},
        {name: 'created_at', type: 'number'},
      ],
    }),
    tableSchema({
      name: 'cache_entries',
      columns: [
        {name: 'key', type: 'string', isIndexed: true},
        {name: 'payload', type: 'string'},
        {name: 'fetched_at', type: 'number', isIndexed: true},
        {name: 'ttl_sec', type: 'number'},
      ],
    }),
  ],
});

export const migrations = schemaMigrations({migrations: []});
