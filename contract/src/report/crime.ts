import {z} from 'zod';
import {recordSchema} from '../record.ts';
import {instantSchema, periodSchema} from '../time.ts';
import {partSchema, summarySchema, tallySchema} from './base.ts';

export const CRIME_LEVELS = ['felony', 'misdemeanor', 'violation'] as const;
export const crimeLevelSchema = z.enum(CRIME_LEVELS);
export type CrimeLevel = z.infer<typeof crimeLevelSchema>;

const crimeRecordSchema = recordSchema.extend({
  level: crimeLevelSchema.optional(),
  /** When it happened; `date` is the day it was reported. */
  occurredAt: instantSchema.optional(),
});
export type CrimeRecord = z.infer<typeof crimeRecordSchema>;

export const crimeSchema = partSchema
  .extend({
    items: z.array(crimeRecordSchema),
    summary: summarySchema.extend({byType: tallySchema, byLevel: tallySchema}),
    priorPeriod: periodSchema.optional(),
  })
  .meta({id: 'Crime'});
