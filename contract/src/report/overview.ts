import {z} from 'zod';
import {partSchema} from './base.ts';

/** A tax lot, which may hold several buildings. An absent figure is one that the city does not know. */
const lotSchema = z.object({
  bbl: z.string(),
  /** In all of its buildings together. */
  homes: z.number().optional(),
  buildings: z.number().optional(),
  /** Of its tallest building; a partial floor is a fraction. */
  floors: z.number().optional(),
  yearBuilt: z.number().optional(),
  publicHousing: z.boolean(),
});
export type Lot = z.infer<typeof lotSchema>;

/** `null` where the city lists none; absent where it could not be checked. */
export const overviewSchema = partSchema
  .extend({neighborhood: z.string().nullish(), lot: lotSchema.nullish()})
  .meta({id: 'Overview'});
