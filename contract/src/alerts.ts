import {z} from 'zod';
import {decimalParam, pointQuerySchema} from './place.ts';
import {recordSchema} from './record.ts';
import {daySchema, periodSchema} from './time.ts';

export const ALERT_CATEGORIES = [
  'violations',
  'complaints311',
  'streetConditions',
  'permits',
  'crime',
] as const;
export const alertCategorySchema = z.enum(
  ALERT_CATEGORIES,
  `must be one of ${ALERT_CATEGORIES.join(', ')}`,
);
export type AlertCategory = z.infer<typeof alertCategorySchema>;

/** The most records that one feed gives in one answer. */
export const FEED_SIZE = 5000;

const RADIUS_RULE = 'must be a whole number of meters from 100 to 1000';

/** What an area is watched for. */
export const watchSchema = z.object({
  radiusM: z.int(RADIUS_RULE).min(100, RADIUS_RULE).max(1000, RADIUS_RULE),
  categories: z
    .array(alertCategorySchema)
    .min(1, 'Choose at least one thing to watch for.'),
});
export type Watch = z.infer<typeof watchSchema>;

const splitAt = (mark: string): z.ZodType<unknown, string> =>
  z.string('is required').transform(text => text.split(mark));

export const areaQuerySchema = pointQuerySchema.extend({
  radiusM: decimalParam.pipe(watchSchema.shape.radiusM),
  categories: splitAt(',').pipe(watchSchema.shape.categories),
  /** `feed:day,feed:day`, of the `resumeFrom` that each feed last gave. */
  from: splitAt(',')
    .pipe(z.array(splitAt(':').pipe(z.tuple([z.string(), daySchema]))))
    .optional(),
});
export type AreaQuery = z.infer<typeof areaQuerySchema>;

export const areaRecordSchema = recordSchema.extend({
  /** A feed that is read from a later day than this leaves the record out. */
  listedThrough: daySchema,
  /** Shared by the records of one thing in two datasets. */
  commonId: z.string().optional(),
  /** The days that a closure lasts, or that a police release sums up. */
  period: periodSchema.optional(),
});
export type AreaRecord = z.infer<typeof areaRecordSchema>;

/** What one source holds for one category. */
const areaFeedSchema = z.object({
  /** Phones keep their baselines under it, so it never changes. */
  key: z.string(),
  category: alertCategorySchema,
  name: z.string(),
  /** `cut`: only the newest records are given. `unpublished`: the whole dataset is empty. */
  status: z.enum(['complete', 'cut', 'unpublished', 'failed']),
  /** Where the next check should start, to catch what the city publishes late. */
  resumeFrom: daySchema,
  records: z.array(areaRecordSchema),
});
export type AreaFeed = z.infer<typeof areaFeedSchema>;

export const areaActivitySchema = z
  .object({feeds: z.array(areaFeedSchema), sample: z.boolean()})
  .meta({id: 'AreaActivity'});
export type AreaActivity = z.infer<typeof areaActivitySchema>;
