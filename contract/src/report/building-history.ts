import {z} from 'zod';
import {daySchema, instantSchema, periodSchema} from '../time.ts';
import {tallySchema} from './base.ts';

const housingComplaintsSchema = z.object({
  /** The last year of data, which `count` and `byType` are of. */
  period: periodSchema,
  count: z.int(),
  /** A complaint about two things is under both. */
  byType: tallySchema,
  /** Of any age. */
  openCount: z.int(),
  /** Heat and hot water complaints from October to May, newest winter first. */
  winters: z.array(
    z.object({startYear: z.int(), count: z.int(), ended: z.boolean()}),
  ),
});
export type HousingComplaints = z.infer<typeof housingComplaintsSchema>;

const bedbugFilingSchema = z.object({
  periodEnd: daySchema.optional(),
  homes: z.number().optional(),
  infested: z.number().optional(),
  cleared: z.number().optional(),
  reinfested: z.number().optional(),
});
export type BedbugFiling = z.infer<typeof bedbugFilingSchema>;

const vacateOrderSchema = z.object({
  inForce: z.boolean(),
  wholeBuilding: z.boolean(),
  homes: z.number().optional(),
  reason: z.string().optional(),
  date: instantSchema.optional(),
  liftedAt: instantSchema.optional(),
});
export type VacateOrder = z.infer<typeof vacateOrderSchema>;

const courtCaseSchema = z.object({
  subject: z.string(),
  status: z.enum(['pending', 'closed']).optional(),
  harassmentFound: z.boolean(),
  date: instantSchema.optional(),
});
export type CourtCase = z.infer<typeof courtCaseSchema>;

const evictionsSchema = z.object({
  count: z.int(),
  latestAt: instantSchema.optional(),
  /** Newest first. */
  byYear: z.array(z.object({year: z.int(), count: z.int()})),
});
export type Evictions = z.infer<typeof evictionsSchema>;

/** Companies only: the names of people are never read. */
const registrationSchema = z.object({
  owners: z.array(z.string()),
  agents: z.array(z.string()),
  date: instantSchema.optional(),
  validThrough: daySchema.optional(),
});
export type Registration = z.infer<typeof registrationSchema>;

/** The city does not say which of these violations are still open. */
const publicHousingSchema = z.object({
  development: z.string().optional(),
  count: z.int(),
  immediate: z.int(),
  byTopic: tallySchema,
  latestAt: instantSchema.optional(),
});
export type PublicHousingViolations = z.infer<typeof publicHousingSchema>;

/** Absent: it could not be checked. `unpublished`: its dataset is empty. */
export type Extra<T> = T | 'unpublished' | undefined;
const extra = <T>(schema: z.ZodType<T>) =>
  z.union([schema, z.literal('unpublished')]).optional();

/** Lists are newest first. */
export const buildingHistorySchema = z.object({
  complaints: extra(housingComplaintsSchema),
  bedbugs: extra(z.array(bedbugFilingSchema)),
  vacateOrders: extra(z.array(vacateOrderSchema)),
  courtCases: extra(z.array(courtCaseSchema)),
  evictions: extra(evictionsSchema),
  registrations: extra(z.array(registrationSchema)),
  publicHousingViolations: extra(publicHousingSchema),
  isPublicHousing: z.boolean().optional(),
});
export type BuildingHistory = z.infer<typeof buildingHistorySchema>;
