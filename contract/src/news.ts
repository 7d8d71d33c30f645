import {z} from 'zod';
import {instantSchema} from './time.ts';

export const newsItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  publishedAt: instantSchema,
  sourceName: z.string(),
  url: z.httpUrl(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;
