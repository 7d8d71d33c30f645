import {z} from 'zod';
import {decimalParam, siteQuerySchema} from '../place.ts';
import {recordSchema} from '../record.ts';
import {provenanceSchema} from '../source.ts';
import {periodSchema} from '../time.ts';

export const reportQuerySchema = siteQuerySchema.extend({
  offset: decimalParam.pipe(z.int().min(0)).default(0),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const summarySchema = z.object({
  count: z.int(),
  priorCount: z.int().optional(),
  trendPct: z.int().optional(),
});
export type Summary = z.infer<typeof summarySchema>;

/** How many there are of each type, largest first. */
export const tallySchema = z.array(
  z.object({type: z.string(), count: z.int()}),
);
export type Tally = z.infer<typeof tallySchema>;

/** What every part of a report has. Each part extends it with its own fields. */
export const partSchema = provenanceSchema.extend({
  items: z.array(recordSchema),
  /** The length of the whole list, of which `items` is one page. */
  total: z.int(),
  summary: summarySchema,
  period: periodSchema.optional(),
  /** Where a count adds up several main sources, the names of those that hold no records at all. */
  unpublished: z.array(z.string()).optional(),
});
