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
      name: 'watch_areas',
      columns: [
        {name: 'place_id', type: 'string', isIndexed: true},
        {name: 'radius_m', type: 'number'},
        {name: 'categories', type: 'string'},
        {name: 'enabled', type: 'boolean'},
        {name: 'baselines', type: 'string'},
        {name: 'asked_at', type: 'number'},
        {name: 'last_checked_at', type: 'number', isOptional: true},
        {name: 'problem', type: 'string'},
        {name: 'created_at', type: 'number'},
      ],
    }),
    tableSchema({
      name: 'alerts',
      columns: [
        {name: 'watch_area_id', type: 'string', isIndexed: true},
        {name: 'category', type: 'string'},
        {name: 'title', type: 'string'},
        {name: 'record_id', type: 'string'},
        {name: 'records', type: 'string'},
        {name: 'grouped', type: 'number'},
        {name: 'sample', type: 'boolean'},
        {name: 'received_at', type: 'number'},
        {name: 'is_read', type: 'boolean'},
        {name: 'announced', type: 'boolean'},
      ],
    }),
    tableSchema({
      name: 'snapshots',
      columns: [
        {name: 'place_id', type: 'string', isIndexed: true},
        {name: 'taken_at', type: 'number'},
        {name: 'incomplete', type: 'number'},
        {name: 'payload', type: 'string'},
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
