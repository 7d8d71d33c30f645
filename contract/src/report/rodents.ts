import {z} from 'zod';
import {buildingMatchSchema} from '../place.ts';
import {recordSchema} from '../record.ts';
import {instantSchema} from '../time.ts';
import {partSchema, summarySchema, tallySchema} from './base.ts';

/** `otherFailure` is for garbage, clutter or mice. A `treatment` is not an inspection. */
const visitResultSchema = z.enum([
  'rats',
  'otherFailure',
  'passed',
  'treatment',
  'unknown',
]);
export type VisitResult = z.infer<typeof visitResultSchema>;

const visitRecordSchema = recordSchema.extend({
  result: visitResultSchema,
  atBuilding: z.boolean().optional(),
});
export type VisitRecord = z.infer<typeof visitRecordSchema>;

/** Every visit to the building itself, of any age. */
const rodentHistorySchema = z.object({
  match: buildingMatchSchema,
  count: z.int(),
  byResult: tallySchema,
  firstVisitAt: instantSchema.optional(),
  lastRatsAt: instantSchema.optional(),
  lastInspection: visitRecordSchema.pick({result: true, date: true}).optional(),
});
export type RodentHistory = z.infer<typeof rodentHistorySchema>;

export const rodentsSchema = partSchema
  .extend({
    /** The building's whole history, then the window's other visits nearby. */
    items: z.array(visitRecordSchema),
    summary: summarySchema.extend({
      failedForRats: z.int(),
      byResult: tallySchema,
    }),
    /** Absent if it could not be checked. */
    building: rodentHistorySchema.optional(),
  })
  .meta({id: 'Rodents'});
