import {z} from 'zod';
import {partSchema} from './base.ts';

const trendGapSchema = z.enum(['unpublished', 'failed']);
export type TrendGap = z.infer<typeof trendGapSchema>;

const trendMonthSchema = z.object({
  month: z.string().regex(/^\d{4}-\d\d$/),
  count: z.int().nullable(),
  /** Why `count` is null. */
  gap: trendGapSchema.optional(),
  /** How many of a month's 311 requests were about noise. */
  noise: z.int().optional(),
  /** How many of a month's rodent visits found rats. */
  failedForRats: z.int().optional(),
});
export type TrendMonth = z.infer<typeof trendMonthSchema>;

const trendSeriesSchema = z.object({
  kind: z.enum(['crime', 'complaints311', 'rodents']),
  /** The twelve whole months before this one, oldest first. */
  months: z.array(trendMonthSchema),
});
export type TrendSeries = z.infer<typeof trendSeriesSchema>;

export const trendsSchema = partSchema
  .extend({series: z.array(trendSeriesSchema)})
  .meta({id: 'Trends'});
