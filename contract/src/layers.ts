import {z} from 'zod';
import {binSchema, CITY_BOX, decimalParam, type Box} from './place.ts';
import {recordSchema} from './record.ts';
import {
  complaints311Schema,
  crimeSchema,
  parkingSchema,
  permitsSchema,
  restaurantsSchema,
  rodentsSchema,
  schoolsSchema,
  violationsSchema,
} from './report/index.ts';
import {provenanceSchema} from './source.ts';
import {instantSchema, periodSchema} from './time.ts';

export const LAYER_KEYS = [
  'incidents',
  'complaints311',
  'restaurants',
  'construction',
  'closures',
  'violations',
  'rodents',
  'schools',
  'parking',
] as const;
export type LayerKey = (typeof LAYER_KEYS)[number];

/** Grades, schools and signs are how things stand, so no time window applies to them. */
export const hasTimeWindow = (key: LayerKey): boolean =>
  key !== 'restaurants' && key !== 'schools' && key !== 'parking';

export const TIME_WINDOWS = ['24h', '7d', '30d'] as const;
export type TimeWindow = (typeof TIME_WINDOWS)[number];

/** The most records in a layer's reply, and the most pins on screen. */
export const MAX_PINS = 500;
/** The whole city is 0.44° by 0.56°. */
const MAX_BOX_DEGREES = 1;

const latitudeParam = decimalParam.pipe(z.number().min(-90).max(90));
const longitudeParam = decimalParam.pipe(z.number().min(-180).max(180));

export const layerQuerySchema = z
  .object({
    south: latitudeParam,
    west: longitudeParam,
    north: latitudeParam,
    east: longitudeParam,
    window: z
      .enum(TIME_WINDOWS, `must be one of ${TIME_WINDOWS.join(', ')}`)
      .default('7d'),
  })
  .refine(
    ({south, west, north, east}) => !(south >= north || west >= east),
    'south must be less than north, and west less than east',
  )
  .refine(
    ({south, west, north, east}) =>
      !(Math.max(north - south, east - west) > MAX_BOX_DEGREES),
    `The map area is too large: each side may span at most ${MAX_BOX_DEGREES} degree`,
  );
export type LayerQuery = z.infer<typeof layerQuerySchema>;

/** About 50 m. Powers of two survive a trip through a query string exactly. */
const FINEST_STEP = 2 ** -11;
const MOST_STEPS = 12;

/**
 * The city's part of a view, widened to a grid so that similar views make the
 * same request; nothing for a view outside the city. Rounding twice changes nothing.
 */
export function roundedBox(view: Box): Box | undefined {
  const south = Math.max(view.south, CITY_BOX.south);
  const west = Math.max(view.west, CITY_BOX.west);
  const north = Math.min(view.north, CITY_BOX.north);
  const east = Math.min(view.east, CITY_BOX.east);
  if (!(south < north && west < east)) {
    return undefined;
  }
  for (let step = FINEST_STEP; ; step *= 2) {
    const box = {
      south: Math.floor(south / step) * step,
      west: Math.floor(west / step) * step,
      north: Math.ceil(north / step) * step,
      east: Math.ceil(east / step) * step,
    };
    const side = Math.max(box.north - box.south, box.east - box.west);
    if (side <= MOST_STEPS * step) {
      return box;
    }
  }
}

/** The first of each list, then the second of each, so that a cut is fair to all. */
export const inTurns = <Item>(lists: Item[][]): Item[] =>
  Array.from(
    {length: Math.max(0, ...lists.map(({length}) => length))},
    (_, turn) => lists.flatMap(list => list.slice(turn, turn + 1)),
  ).flat();

/** An absent count is one that the police did not give. */
const collisionRecordSchema = recordSchema.extend({
  injured: z.number().optional(),
  killed: z.number().optional(),
  occurredAt: instantSchema.optional(),
});
export type CollisionRecord = z.infer<typeof collisionRecordSchema>;

const placed = {lat: z.number(), lon: z.number(), bin: binSchema.optional()};
const placedAs = <Kind extends string>(
  kind: Kind,
): typeof placed & {kind: z.ZodLiteral<Kind>} => ({
  ...placed,
  kind: z.literal(kind),
});

const [permitSchema, , closureSchema] =
  permitsSchema.shape.items.element.options;

/** The report's own records, each with a point and, where the city names one, a building. */
const mapRecordSchema = z.discriminatedUnion('kind', [
  crimeSchema.shape.items.element.extend(placedAs('crime')),
  collisionRecordSchema.extend(placedAs('collisions')),
  complaints311Schema.shape.items.element.extend(placedAs('complaints311')),
  restaurantsSchema.shape.items.element.extend(placedAs('restaurants')),
  permitSchema.extend(placed),
  closureSchema.extend(placed),
  violationsSchema.shape.items.element.extend(placedAs('violations')),
  rodentsSchema.shape.items.element.extend(placedAs('rodents')),
  schoolsSchema.shape.items.element.extend(placedAs('schools')),
  parkingSchema.shape.items.element.extend(placedAs('parking')),
]);
export type MapRecord = z.infer<typeof mapRecordSchema>;

/** What was looked through for one kind of record. */
const layerScopeSchema = z.object({
  /** Given where the layer has more than one kind. */
  name: z.string().optional(),
  /** False while the city's dataset is empty. */
  published: z.boolean(),
  /** It ends on the day of the source's newest record, citywide. */
  period: periodSchema.optional(),
  /** That record's time, where the window is cut to the second. */
  endsAt: instantSchema.optional(),
});
export type LayerScope = z.infer<typeof layerScopeSchema>;

export const layerSchema = provenanceSchema
  .extend({
    /** In the order in which they deserve a pin. */
    items: z.array(mapRecordSchema),
    /** The box holds more than these. */
    cut: z.boolean(),
    /** The rounded box that was searched. */
    box: z.object({
      south: z.number(),
      west: z.number(),
      north: z.number(),
      east: z.number(),
    }),
    /** A kind whose source failed is left out. */
    scopes: z.array(layerScopeSchema),
  })
  .meta({id: 'Layer'});
export type Layer = z.infer<typeof layerSchema>;

const outlineSchema = z.object({
  name: z.string(),
  /** The shore or border of each piece, as [latitude, longitude]. */
  rings: z.array(z.array(z.tuple([z.number(), z.number()]))),
});
export type Outline = z.infer<typeof outlineSchema>;

export const outlinesSchema = provenanceSchema
  .extend({
    boroughs: z.array(outlineSchema).optional(),
    neighborhoods: z.array(outlineSchema).optional(),
  })
  .meta({id: 'Outlines'});
export type Outlines = z.infer<typeof outlinesSchema>;
