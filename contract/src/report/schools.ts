import {z} from 'zod';
import {recordSchema} from '../record.ts';
import {partSchema} from './base.ts';

export const SCHOOL_LEVELS = ['elementary', 'middle', 'high'] as const;
const schoolLevelSchema = z.enum(SCHOOL_LEVELS);
export type SchoolLevel = z.infer<typeof schoolLevelSchema>;

/** The year in which it begins: 2024 is 2024-25. */
const schoolYearSchema = z.int();

const schoolResultSchema = z.object({
  measure: z.enum([
    'reading',
    'math',
    'graduation',
    'sixYearGraduation',
    'attendance',
    'highSchoolAttendance',
  ]),
  year: schoolYearSchema,
  percent: z.int(),
  /** The same figure at schools with similar students. It is not the city's average. */
  similarPercent: z.int().optional(),
});
export type SchoolResult = z.infer<typeof schoolResultSchema>;

const schoolSchema = recordSchema.extend({
  dbn: z.string(),
  status: z.enum(['zoned', 'nearby']).optional(),
  /** "Pre-K to 5". */
  grades: z.string().optional(),
  /** The levels that its grades fall in. */
  levels: z.array(schoolLevelSchema),
  /** Absent for an ordinary district school. */
  schoolType: z.string().optional(),
  phone: z.string().optional(),
  /** The newest of each measure. Absent if they could not be checked. */
  results: z.array(schoolResultSchema).optional(),
});
export type SchoolRecord = z.infer<typeof schoolSchema>;

const schoolZoneSchema = z.object({
  /** `choice`: families apply, and no school is zoned. `unzoned`: a park, cemetery or airport. */
  type: z.enum(['zoned', 'choice', 'unzoned', 'uncovered', 'unpublished']),
  /** Several where schools share the zone. */
  dbns: z.array(z.string()),
  /** The school district that a choice is made in; absent if it is citywide. */
  district: z.string().optional(),
  /** The city's own words on grade splits and priorities. */
  remarks: z.string().optional(),
});
export type SchoolZone = z.infer<typeof schoolZoneSchema>;

export const schoolsSchema = partSchema
  .extend({
    items: z.array(schoolSchema),
    /** A level is absent if it could not be checked. */
    zones: z.partialRecord(schoolLevelSchema, schoolZoneSchema),
    zoneYear: schoolYearSchema,
    /** The year of the addresses, grades and phone numbers. */
    directoryYear: schoolYearSchema,
    /** Absent if nearby schools could not be checked. */
    nearby: z.object({radiusM: z.number(), published: z.boolean()}).optional(),
  })
  .meta({id: 'Schools'});
