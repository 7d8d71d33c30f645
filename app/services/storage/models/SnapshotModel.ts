import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class SnapshotModel extends Model {
  static table = 'snapshots';

  @field('place_id') placeId!: string;
  @field('taken_at') takenAt!: number;
  /** How many sections had failed, wholly or in part. */
  @field('incomplete') incomplete!: number;
  @field('payload') payload!: string;
}
