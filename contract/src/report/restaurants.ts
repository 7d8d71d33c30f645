import {z} from 'zod';
import {recordSchema} from '../record.ts';
import {daySchema} from '../time.ts';
import {partSchema, summarySchema, tallySchema} from './base.ts';

/** `detail` is the cuisine and `date` the last inspection, which a new restaurant lacks. */
const restaurantRecordSchema = recordSchema.extend({
  grade: z.enum(['A', 'B', 'C', 'pending']).optional(),
  gradedOn: daySchema.optional(),
  /** Closed by the Health Department, with no sign of a reopening. */
  status: z.literal('closed').optional(),
  /** Violation points at the last inspection; fewer is better. */
  points: z.number().optional(),
  /** The last inspection's critical findings. */
  critical: z.array(z.string()),
  /** The latest time that the Health Department closed it. */
  closedOn: daySchema.optional(),
  reopenedOn: daySchema.optional(),
});
export type RestaurantRecord = z.infer<typeof restaurantRecordSchema>;

export type WindowCard =
  NonNullable<RestaurantRecord['grade' | 'status']> | 'ungraded';

/** What hangs in the window: a closure notice takes the place of the grade. */
export const windowCard = ({status, grade}: RestaurantRecord): WindowCard =>
  status ?? grade ?? 'ungraded';

export const restaurantsSchema = partSchema
  .extend({
    items: z.array(restaurantRecordSchema),
    summary: summarySchema.extend({
      /** Each type is a `WindowCard`. */
      byCard: tallySchema,
    }),
    /** False while the city's dataset is empty. */
    published: z.boolean(),
  })
  .meta({id: 'Restaurants'});
