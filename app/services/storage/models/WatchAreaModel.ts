import {alertCategorySchema, type AlertCategory} from '@city/contract';
import {Model} from '@nozbe/watermelondb';
import {field, json} from '@nozbe/watermelondb/decorators';
import {z} from 'zod';

const baselineSchema = z.object({
  radiusM: z.number(),
  from: z.string(),
  /** Each id, with the day after which the feed stops listing it. */
  seen: z.record(z.string(), z.string()),
});

/** Every record that one feed has shown within `radiusM`, from the day `from` on. */
export type Baseline = z.infer<typeof baselineSchema>;
/** By the feed's key. */
export type Baselines = Record<string, Baseline>;

const baselinesSchema = z.record(z.string(), baselineSchema).catch({});
const categoriesSchema = z.array(alertCategorySchema).catch([]);

export class WatchAreaModel extends Model {
  static table = 'watch_areas';

  @field('place_id') placeId!: string;
  @field('radius_m') radiusM!: number;
  @json('categories', stored => categoriesSchema.parse(stored))
  categories!: AlertCategory[];
  @field('enabled') enabled!: boolean;
  @json('baselines', stored => baselinesSchema.parse(stored))
  baselines!: Baselines;
  /** When the server was last asked, whatever came of it. */
  @field('asked_at') askedAt!: number;
  @field('last_checked_at') lastCheckedAt!: number | null;
  /** What the last check missed, in words. */
  @field('problem') problem!: string;
  @field('created_at') createdAt!: number;
}
