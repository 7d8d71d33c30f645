import {z} from 'zod';
import {boroughSchema} from '../place.ts';
import {recordSchema} from '../record.ts';
import {instantSchema, periodSchema} from '../time.ts';
import {partSchema, summarySchema, tallySchema} from './base.ts';

const CRIME_LEVELS = ['felony', 'misdemeanor', 'violation'] as const;
export const crimeLevelSchema = z.enum(CRIME_LEVELS);
export type CrimeLevel = z.infer<typeof crimeLevelSchema>;

const crimeRecordSchema = recordSchema.extend({
  level: crimeLevelSchema.optional(),
  /** When it happened; `date` is the day it was reported. */
  occurredAt: instantSchema.optional(),
});
export type CrimeRecord = z.infer<typeof crimeRecordSchema>;

/** The same figures for a typical address: the medians of an even sample of the borough's. */
const crimeYardstickSchema = summarySchema.extend({
  borough: boroughSchema,
  addresses: z.int(),
});
export type CrimeYardstick = z.infer<typeof crimeYardstickSchema>;

export const crimeSchema = partSchema
  .extend({
    items: z.array(crimeRecordSchema),
    summary: summarySchema.extend({byType: tallySchema, byLevel: tallySchema}),
    priorPeriod: periodSchema.optional(),
    /** Absent until the server has worked it out. */
    typical: crimeYardstickSchema.optional(),
  })
  .meta({id: 'Crime'});
