import {z} from 'zod';

const copyStatusSchema = z.object({
  name: z.string(),
  state: z.enum(['loading', 'ready', 'stale', 'failed']),
  progress: z.object({done: z.number(), total: z.number()}).optional(),
  checkedAt: z.string().optional(),
  error: z.string().optional(),
});
export type CopyStatus = z.infer<typeof copyStatusSchema>;

export const healthSchema = z
  .object({
    ready: z.boolean(),
    sample: z.boolean(),
    exampleAddresses: z.array(z.string()),
    copies: z.array(copyStatusSchema),
  })
  .meta({id: 'Health'});
export type Health = z.infer<typeof healthSchema>;
