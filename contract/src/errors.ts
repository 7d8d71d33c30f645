import {z} from 'zod';

export const apiErrorSchema = z
  .object({code: z.string(), message: z.string()})
  .meta({id: 'Error'});
export type ApiError = z.infer<typeof apiErrorSchema>;

export const OUTSIDE_CITY_MESSAGE =
  'Only New York City addresses are supported';
