import {Database} from '@nozbe/watermelondb';
import {adapter} from './adapter';
import {AlertModel} from './models/AlertModel';
import {CacheEntryModel} from './models/CacheEntryModel';
import {PlaceModel} from './models/PlaceModel';
import {SnapshotModel} from './models/SnapshotModel';
import {WatchAreaModel} from './models/WatchAreaModel';

export const database = new Database({
  adapter,
  modelClasses: [
    PlaceModel,
    WatchAreaModel,
    AlertModel,
    SnapshotModel,
    CacheEntryModel,
  ],
});
