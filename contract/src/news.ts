import {z} from 'zod';
import {provenanceSchema} from './source.ts';
import {instantSchema} from './time.ts';

export const newsItemSchema = z.object({
  id: z.string(),
  title: z.string().min(1),
  /** Midnight stands for a day without a time. */
  publishedAt: instantSchema,
  sourceName: z.string(),
  url: z.httpUrl(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsSchema = provenanceSchema
  .extend({items: z.array(newsItemSchema)})
  .meta({id: 'News'});
export type News = z.infer<typeof newsSchema>;
