import {z} from 'zod';
import {recordSchema} from '../record.ts';
import {daySchema} from '../time.ts';
import {partSchema} from './base.ts';

const officeSchema = z.enum([
  'council',
  'communityBoard',
  'precinct',
  'boroughPresident',
  'mayor',
  'publicAdvocate',
  'comptroller',
  'assembly',
  'stateSenate',
  'congress',
  'usSenate',
]);
export type Office = z.infer<typeof officeSchema>;

const representativeSchema = recordSchema.extend({
  office: officeSchema,
  /** A number such as "39" (a board's is "306"), or a place: "Brooklyn", "New York City", "New York". */
  district: z.string(),
  /** Given only when its holder is known to be current. */
  name: z.string().optional(),
  /** Why there is no name, for an office that has a roster. */
  unnamed: z.enum(['vacant', 'unconfirmed', 'unchecked']).optional(),
  party: z.string().optional(),
  termEnds: daySchema.optional(),
  phone: z.string().optional(),
  email: z.string().optional(),
  /** The office's own page. */
  contactUrl: z.string(),
});
export type Representative = z.infer<typeof representativeSchema>;

export const representativesSchema = partSchema
  .extend({
    items: z.array(representativeSchema),
    /** Why there is no district of any kind: the city's maps are empty, or leave this point out. */
    unmapped: z.enum(['unpublished', 'uncovered']).optional(),
    /** A large park or an airport, which belongs to no community board. */
    boardless: z.boolean().optional(),
  })
  .meta({id: 'Representatives'});
