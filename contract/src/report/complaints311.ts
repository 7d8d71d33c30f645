import {z} from 'zod';
import {recordSchema} from '../record.ts';
import {instantSchema, periodSchema} from '../time.ts';
import {partSchema, summarySchema, tallySchema} from './base.ts';

const requestTopicSchema = z.enum([
  'noise',
  'housing',
  'vehicles',
  'sanitation',
  'streetConditions',
  'other',
]);
export type RequestTopic = z.infer<typeof requestTopicSchema>;

const requestRecordSchema = recordSchema.extend({
  topic: requestTopicSchema,
  status: z.enum(['open', 'closed']).optional(),
  closedAt: instantSchema.optional(),
  agency: z.string().optional(),
});
export type RequestRecord = z.infer<typeof requestRecordSchema>;

export const complaints311Schema = partSchema
  .extend({
    items: z.array(requestRecordSchema),
    summary: summarySchema.extend({
      /** `type` is the city's name for it, and `label` is ours. */
      byType: z.array(tallySchema.element.extend({label: z.string()})),
      /** Noise complaints by the New York hour in which they were made, from midnight. */
      noiseByHour: z.array(z.int()).length(24),
    }),
    priorPeriod: periodSchema.optional(),
  })
  .meta({id: 'Complaints311'});
