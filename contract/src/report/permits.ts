import {z} from 'zod';
import {buildingMatchSchema} from '../place.ts';
import {recordSchema} from '../record.ts';
import {daySchema} from '../time.ts';
import {partSchema, summarySchema} from './base.ts';

/** General or structural work is major from this estimated cost, in dollars. */
export const MAJOR_JOB_COST = 1_000_000;
/** How far ahead the report looks for street closures. */
export const CLOSURE_DAYS_AHEAD = 30;

/** `finished`: signed off by the city. `undated`: issued, with no last day given. */
const permitStatusSchema = z.enum([
  'inForce',
  'expired',
  'finished',
  'revoked',
  'unissued',
  'undated',
]);
export type PermitStatus = z.infer<typeof permitStatusSchema>;

/** A permit with all its renewals. `date` is when it was last issued or renewed. */
const permitRecordSchema = recordSchema.extend({
  kind: z.literal('permits'),
  status: permitStatusSchema,
  number: z.string().optional(),
  bin: z.string().optional(),
  /** The earliest issue on record, which may itself be a renewal. */
  since: daySchema.optional(),
  lastDay: daySchema.optional(),
  renewals: z.int(),
  /** The part of the building. */
  where: z.string().optional(),
  /** The applicant's estimate for the whole job, in dollars. */
  cost: z.number().optional(),
  nature: z.enum(['major', 'shed']).optional(),
});
export type PermitRecord = z.infer<typeof permitRecordSchema>;

/** Another building with permits in force for major work. */
const workSiteSchema = recordSchema.extend({
  kind: z.literal('construction'),
  lastDay: daySchema.optional(),
  cost: z.number().optional(),
});
export type WorkSite = z.infer<typeof workSiteSchema>;

/** A block or intersection, with all the permits to close it. */
const closureRecordSchema = recordSchema.extend({
  kind: z.literal('closures'),
  status: z.enum(['current', 'planned', 'ended']),
  firstDay: daySchema,
  lastDay: daySchema,
});
export type ClosureRecord = z.infer<typeof closureRecordSchema>;

const shedSchema = z.object({
  address: z.string().optional(),
  /** The start of its unbroken run of permits. */
  since: daySchema.optional(),
  lastDay: daySchema,
  /** The permit ran out lately with no sign-off, so the shed may still stand. */
  lapsed: z.boolean(),
});
export type Shed = z.infer<typeof shedSchema>;

const nearbyCountSchema = z.object({
  count: z.int(),
  /** `partial`: one of its two datasets failed. */
  coverage: z.enum(['complete', 'partial', 'unpublished']),
});
export type NearbyCount = z.infer<typeof nearbyCountSchema>;

export const permitsSchema = partSchema
  .extend({
    /** Permits in force, then major work and closures nearby, then the building's other permits. */
    items: z.array(
      z.discriminatedUnion('kind', [
        permitRecordSchema,
        workSiteSchema,
        closureRecordSchema,
      ]),
    ),
    summary: summarySchema.extend({
      /** The building's permits that are not in force. */
      otherCount: z.int(),
      majorWork: nearbyCountSchema.optional(),
      closures: nearbyCountSchema.optional(),
    }),
    match: buildingMatchSchema,
    /** The day on which the permits were in force. */
    asOf: daySchema,
    /** False while the city's main permit dataset is empty. */
    published: z.boolean(),
    sheds: z.array(shedSchema).optional(),
  })
  .meta({id: 'Permits'});
