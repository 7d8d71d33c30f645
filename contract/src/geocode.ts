import {z} from 'zod';
import {bblSchema, binSchema, boroughSchema} from './place.ts';

export const SEARCH_MIN_CHARS = 3;
export const SEARCH_MAX_CHARS = 200;

export const addressSchema = z
  .object({
    label: z.string(),
    lat: z.number(),
    lon: z.number(),
    borough: boroughSchema,
    bbl: bblSchema.optional(),
    bin: binSchema.optional(),
  })
  .meta({id: 'Address'});
export type Address = z.infer<typeof addressSchema>;

/** "350 5th Avenue" of the label "350 5th Avenue, Manhattan, NY 10118". */
export const streetLine = (label: string): string =>
  label.split(',')[0] ?? label;

export const NO_MATCH_HEADER = 'x-no-match';
export const noMatchSchema = z.enum(['outside-city', 'not-found']);
export type NoMatch = z.infer<typeof noMatchSchema>;
