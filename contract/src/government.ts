import {z} from 'zod';
import {instantSchema} from './time.ts';

export const govItemSchema = z.object({
  id: z.string(),
  type: z.enum(['hearing', 'decision', 'policy']),
  title: z.string(),
  body: z.string().optional(),
  date: instantSchema,
  district: z.string().optional(),
  sourceUrl: z.httpUrl(),
});
export type GovItem = z.infer<typeof govItemSchema>;
