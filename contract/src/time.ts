import {z} from 'zod';

/** A New York calendar day, YYYY-MM-DD. */
export const daySchema = z.iso.date();
export type Day = z.infer<typeof daySchema>;

/** Written with New York's offset, so its first 19 characters are local time. */
export const instantSchema = z.iso.datetime({offset: true});
export type Instant = z.infer<typeof instantSchema>;

/** Both days are included. */
export const periodSchema = z.object({from: daySchema, to: daySchema});
export type Period = z.infer<typeof periodSchema>;

/** The New York day of one of our instants, or of a city wall time. */
export const dayOf = (time: string): Day => time.slice(0, 10);
