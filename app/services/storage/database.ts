import {Database} from '@nozbe/watermelondb';
import {adapter} from './adapter';
import {CacheEntryModel} from './models/CacheEntryModel';
import {PlaceModel} from './models/PlaceModel';

export const database = new Database({
  adapter,
  modelClasses: [PlaceModel, CacheEntryModel],
});
