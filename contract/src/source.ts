import {z} from 'zod';
import {daySchema, instantSchema} from './time.ts';

/** A dataset or publication, as the about page and the docs describe it. */
export const sourceInfoSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    publisher: z.string(),
    use: z.string(),
    cadence: z.string(),
    url: z.string(),
  })
  .meta({id: 'SourceInfo'});
export type SourceInfo = z.infer<typeof sourceInfoSchema>;

/** How one source fared in one answer. */
const sourceStatusSchema = z
  .object({
    datasetId: z.string(),
    name: z.string(),
    url: z.string(),
    /** `stale`: an expired copy stood in for a source that failed. */
    status: z.enum(['ok', 'stale', 'error']),
    /** Whether the answer's count depends on it. */
    main: z.boolean(),
    fetchedAt: instantSchema.optional(),
    /** The day of its newest record, citywide. */
    dataThrough: daySchema.optional(),
    /** The city has stopped adding to it: `dataThrough` is far older than usual. */
    frozen: z.boolean().optional(),
    /** The day the city last changed it. */
    updatedOn: daySchema.optional(),
    /** Rows that came back but could not be read, and are in no count. */
    unreadRows: z.int().optional(),
  })
  .meta({id: 'SourceStatus'});
export type SourceStatus = z.infer<typeof sourceStatusSchema>;

export const provenanceSchema = z.object({
  /** When the oldest part of the answer was fetched from the city. */
  fetchedAt: instantSchema,
  sources: z.array(sourceStatusSchema),
  /** True when the data did not come from the city itself. */
  sample: z.boolean(),
  /** An extra was left out because its local copy is not there yet. */
  provisional: z.boolean().optional(),
});
export type Provenance = z.infer<typeof provenanceSchema>;

/** Whether every source answered just now, so that the answer is worth keeping. */
export const isWhole = ({sources = []}: Partial<Provenance>): boolean =>
  sources.every(({status}) => status === 'ok');
