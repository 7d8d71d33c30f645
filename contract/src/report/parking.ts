import {z} from 'zod';
import {recordSchema} from '../record.ts';
import {daySchema, instantSchema} from '../time.ts';
import {partSchema} from './base.ts';

export const compassSchema = z.enum(['N', 'S', 'E', 'W']);
export type Compass = z.infer<typeof compassSchema>;
export const COMPASS_NAMES: Record<Compass, string> = {
  N: 'north',
  S: 'south',
  E: 'east',
  W: 'west',
};

const streetSideSchema = z.object({
  street: z.string(),
  side: compassSchema.optional(),
});
type StreetSide = z.infer<typeof streetSideSchema>;

/** "Hicks Street, east side". */
export const curbName = ({street, side}: StreetSide): string =>
  `${street}, ${side ? `${COMPASS_NAMES[side]} side` : 'side not given'}`;

/** A block's corners, as in "Clark Street and Love Lane". */
const betweenSchema = z.string().optional();

const ruleTypeSchema = z.enum([
  'cleaning',
  'noParking',
  'noStanding',
  'noStopping',
  'metered',
  'timeLimit',
  'reserved',
  'other',
]);
export type ParkingRuleType = z.infer<typeof ruleTypeSchema>;

const clockSchema = z.iso.time({precision: -1});

const ruleSchema = z.object({
  type: ruleTypeSchema,
  /** 1 is Monday. */
  days: z.array(z.int().min(1).max(7)),
  /** Without times a rule lasts all day. A `to` not after `from` is on the next day. */
  from: clockSchema.optional(),
  to: clockSchema.optional(),
  /** Of its days, only those on which school is open. */
  schoolDays: z.boolean().optional(),
  /** The part of the year, as in "June 1 to November 30". */
  season: z.string().optional(),
  /** Only when the sign's other rules do not apply. */
  otherTimes: z.boolean().optional(),
});
export type ParkingRule = z.infer<typeof ruleSchema>;

/** Rules in plain words: "No standing" and "Monday to Friday, 4 pm to 7 pm". */
const statementSchema = z.object({what: z.string(), when: z.string()});
export type SignStatement = z.infer<typeof statementSchema>;

const signSchema = recordSchema.extend({
  ...streetSideSchema.shape,
  between: betweenSchema,
  curbId: z.string(),
  signText: z.string(),
  /** If not, it has no rules, and its title is its own words. */
  understood: z.boolean(),
  /** Whether it is a street cleaning sign, understood or not. */
  broom: z.boolean(),
  rules: z.array(ruleSchema),
  statements: z.array(statementSchema),
  /** `one`: a single arrow, whose direction the city does not give. */
  arrow: z.enum([...compassSchema.options, 'both', 'one']).optional(),
  /** The city has retired its design; the sign may well still stand. */
  olderDesign: z.boolean().optional(),
});
export type ParkingSign = z.infer<typeof signSchema>;

const cleaningSchema = z.object({from: instantSchema, to: instantSchema});
export type Cleaning = z.infer<typeof cleaningSchema>;

/** One side of one block. */
const curbSchema = streetSideSchema.extend({
  id: z.string(),
  between: betweenSchema,
  /** Soonest first, up to `cleaningsThrough`. */
  cleanings: z.array(cleaningSchema),
  /** Those that the city's calendar calls off. They are not in `cleanings`. */
  suspended: z.array(cleaningSchema),
});
export type Curb = z.infer<typeof curbSchema>;

const meterSchema = recordSchema.extend({
  ...streetSideSchema.shape,
  /** The number to give when paying by phone. */
  zone: z.string().optional(),
});
export type ParkingMeter = z.infer<typeof meterSchema>;

export const parkingSchema = partSchema
  .extend({
    /**
     * Curb by curb: the signs in the radius, which `summary.count` counts; the
     * nearest sign of each other rule on that curb; its signs with no position.
     */
    items: z.array(signSchema),
    /** Both sides of the nearest block come first. */
    curbs: z.array(curbSchema),
    /** Absent if they could not be checked. */
    meters: z.array(meterSchema).optional(),
    cleaningsThrough: daySchema,
    /** The last day that the calendar of suspensions covers. */
    suspensionsThrough: daySchema,
    suspensionsUrl: z.string(),
    /** False while the city's list of signs is empty. */
    published: z.boolean(),
  })
  .meta({id: 'Parking'});
