import {z} from 'zod';

/** In the order of the city's borough digits, 1 to 5. */
export const BOROUGHS = ['MN', 'BX', 'BK', 'QN', 'SI'] as const;
export const boroughSchema = z.enum(BOROUGHS);
export type Borough = z.infer<typeof boroughSchema>;

export const BOROUGH_NAMES: Record<Borough, string> = {
  MN: 'Manhattan',
  BX: 'Bronx',
  BK: 'Brooklyn',
  QN: 'Queens',
  SI: 'Staten Island',
};

export const boroughOfDigit = (digit: number | string): Borough | undefined =>
  BOROUGHS[Number(digit) - 1];

export type Point = {lat: number; lon: number};
export type Box = {south: number; west: number; north: number; east: number};

export const CITY_BOX: Box = {
  south: 40.477,
  west: -74.26,
  north: 40.918,
  east: -73.699,
};

export const boxHolds = (box: Box, {lat, lon}: Point): boolean =>
  lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east;

export const bblSchema = z
  .string()
  .regex(/^[1-5]\d{9}$/, 'must be a 10-digit borough, block and lot');
export const binSchema = z
  .string()
  .regex(/^\d{7}$/, 'must be a 7-digit building number');

/** The city writes a digit and six zeros for a building it has not numbered. */
export const usableBin = (bin: string | undefined): string | undefined =>
  bin && /^[1-5](?!0{6})\d{6}$/.test(bin) ? bin : undefined;

/** A number in a query string. `z.coerce` would read an empty one as 0. */
export const decimalParam = z
  .string('is required')
  .trim()
  .regex(/^[-+]?\d+(\.\d+)?$/, 'must be a decimal number')
  .transform(Number);

export const pointQuerySchema = z.object({
  lat: decimalParam.pipe(z.number().min(-90).max(90)),
  lon: decimalParam.pipe(z.number().min(-180).max(180)),
});

export const siteQuerySchema = pointQuerySchema.extend({
  bbl: bblSchema.optional(),
  bin: binSchema.optional(),
});

/** What a report is about: a point, and the lot and building if known. */
export type Site = z.infer<typeof siteQuerySchema>;

export const siteKey = ({lat, lon, bbl, bin}: Site): string =>
  [lat, lon, bbl, bin].join(',');

/** How records were tied to a building: by its number, by its lot, or by distance. */
export const buildingMatchSchema = z.enum(['building', 'lot', 'distance']);
export type BuildingMatch = z.infer<typeof buildingMatchSchema>;
