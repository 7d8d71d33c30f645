import {z} from 'zod';
import {instantSchema} from './time.ts';

export const recordSchema = z.object({
  /** Stable across requests, and unique across datasets. */
  id: z.string(),
  datasetId: z.string(),
  kind: z.string(),
  title: z.string(),
  /** A second line that any screen can show under the title. */
  detail: z.string().optional(),
  date: instantSchema.optional(),
  status: z.string().optional(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  distanceM: z.number().optional(),
  address: z.string().optional(),
  grade: z.string().optional(),
  sourceUrl: z.string().optional(),
});
export type CityRecord = z.infer<typeof recordSchema>;
