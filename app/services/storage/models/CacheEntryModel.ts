import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class CacheEntryModel extends Model {
  static table = 'cache_entries';

  @field('key') key!: string;
  @field('payload') payload!: string;
  @field('fetched_at') fetchedAt!: number;
  @field('ttl_sec') ttlSec!: number;
}
