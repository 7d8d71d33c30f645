import {z} from 'zod';
import {buildingMatchSchema} from '../place.ts';
import {recordSchema} from '../record.ts';
import {instantSchema} from '../time.ts';
import {partSchema, summarySchema, tallySchema} from './base.ts';
import {buildingHistorySchema} from './building-history.ts';

export * from './building-history.ts';

/** Worst first. */
export const HAZARDS = ['immediate', 'hazardous', 'minor', 'unrated'] as const;
const hazardSchema = z.enum(HAZARDS);
export type Hazard = z.infer<typeof hazardSchema>;

const violationRecordSchema = recordSchema.extend({
  /** Absent where the city says neither. */
  status: z.enum(['open', 'closed']).optional(),
  issuer: z.enum(['housing', 'buildings']),
  /** The number to quote to the city. */
  reference: z.string(),
  hazard: hazardSchema,
  /** The issuer's own class, explained. */
  hazardClass: z.string().optional(),
  topic: z.string(),
  /** The city's text, legal citation included. */
  wording: z.string().optional(),
  /** The last thing that happened to it. */
  progress: z.string().optional(),
  closedAt: instantSchema.optional(),
  rentImpairing: z.boolean().optional(),
  unpaidDollars: z.number().optional(),
});
export type ViolationRecord = z.infer<typeof violationRecordSchema>;

export const violationsSchema = partSchema
  .extend({
    items: z.array(violationRecordSchema),
    /** Of open violations, except for `closedCount` and `unpaidDollars`. */
    summary: summarySchema.extend({
      closedCount: z.int(),
      byHazard: z.record(hazardSchema, z.int()),
      byTopic: tallySchema,
      fromLastYear: z.int(),
      oldestAt: instantSchema.optional(),
      rentImpairing: z.int(),
      unpaidDollars: z.number(),
      inEnforcementProgram: z.boolean(),
    }),
    match: buildingMatchSchema,
    /** Given only where the violations and the homes are of the same, single building. */
    homes: z.int().optional(),
    /** Open housing violations on the building's lot that name no building. They are in no count. */
    unassigned: z.int().optional(),
    history: buildingHistorySchema,
  })
  .meta({id: 'Violations'});
