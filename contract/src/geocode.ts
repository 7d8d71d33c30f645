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

/** Comes with `not-found` when the text is only part of an address. */
export const MISSING_PART_HEADER = 'x-missing-part';
export const missingPartSchema = z.enum(['house-number', 'street']);
export type MissingPart = z.infer<typeof missingPartSchema>;

export const geocodeQuerySchema = z.object({
  q: z
    .string('is required')
    .trim()
    .min(1, 'is required')
    .max(SEARCH_MAX_CHARS, `must be at most ${SEARCH_MAX_CHARS} characters`),
});

/** The error code of a reverse look-up with no address within `RADIUS_M.block`. */
export const NO_ADDRESS_NEARBY = 'no-address-nearby';
