import {z} from 'zod';
import {pointQuerySchema} from './place.ts';
import {provenanceSchema} from './source.ts';
import {instantSchema} from './time.ts';

export const GOV_TOPICS = ['hearings', 'decisions'] as const;
export type GovTopic = (typeof GOV_TOPICS)[number];

/** Without a point, the list is the whole city's. */
export const govQuerySchema = pointQuerySchema
  .partial()
  .refine(
    ({lat, lon}) => (lat === undefined) === (lon === undefined),
    'Give both lat and lon, or neither',
  );
export type GovQuery = z.infer<typeof govQuerySchema>;

const govItemSchema = z.object({
  id: z.string(),
  type: z.enum(['hearing', 'decision', 'policy']),
  title: z.string(),
  /** Where a hearing is held, or how far a decision has come. */
  body: z.string().optional(),
  agency: z.string().optional(),
  /** Midnight stands for a day without a time. */
  date: instantSchema,
  /** The part of the city that it names. */
  district: z.string().optional(),
  /** Whether that takes in the district, or else the borough, of the point asked about. */
  near: z.enum(['district', 'borough']).optional(),
  sourceUrl: z.httpUrl(),
});
export type GovItem = z.infer<typeof govItemSchema>;

export const govListSchema = provenanceSchema
  .extend({
    /** The district's, then the borough's, then the rest. */
    items: z.array(govItemSchema),
    /** The point's community district, if it has one and it could be checked. */
    district: z.string().optional(),
    /** The sources have no records at all. */
    unpublished: z.boolean(),
  })
  .meta({id: 'GovernmentList'});
export type GovList = z.infer<typeof govListSchema>;
