import type {SourceInfo} from '@city/contract';
import {XMLParser} from 'fast-xml-parser';
import {z} from 'zod';
import type {SourceRequest} from '../sources/soda-requests.ts';
import {SourceError} from '../sources/source-error.ts';

export type Member = {
  /** Empty for a vacant seat. */
  name: string;
  district?: string;
  party?: string;
  phone?: string;
  website?: string;
};

/** New York's members of one chamber. Only the House says which Congress it lists. */
export type Roster = {congress?: number; members: Member[]};

export type RosterSource = SourceInfo & {request: SourceRequest<Roster>};

const xml = new XMLParser({
  parseTagValue: false,
  htmlEntities: true,
  isArray: name => name === 'member',
});

const rosterRequest = (
  url: string,
  schema: z.ZodType<Roster>,
): SourceRequest<Roster> => ({
  url,
  parse(body) {
    try {
      return schema
        .refine(({members}) => members.length > 0)
        .parse(xml.parse(body, true));
    } catch {
      throw new SourceError(
        'changed',
        'its roster was not in the expected form',
      );
    }
  },
});

const contact = {party: z.string().optional(), phone: z.string().optional()};

const seatSchema = z.object({
  statedistrict: z.string(),
  'member-info': z.object({'official-name': z.string(), ...contact}),
});

const houseSchema = z
  .object({
    MemberData: z.object({
      'title-info': z.object({'congress-num': z.coerce.number()}),
      members: z.object({member: z.array(seatSchema)}),
    }),
  })
  .transform(({MemberData: house}) => ({
    congress: house['title-info']['congress-num'],
    members: house.members.member
      .filter(({statedistrict}) => statedistrict.startsWith('NY'))
      .map(
        ({statedistrict, 'member-info': {'official-name': name, ...rest}}) => ({
          ...rest,
          name,
          district: String(Number(statedistrict.slice(2))),
        }),
      ),
  }));

const senatorSchema = z.object({
  first_name: z.string(),
  last_name: z.string(),
  state: z.string(),
  website: z.string().optional(),
  ...contact,
});

const senateSchema = z
  .object({contact_information: z.object({member: z.array(senatorSchema)})})
  .transform(({contact_information: senate}) => ({
    members: senate.member
      .filter(({state}) => state === 'NY')
      .map(({first_name, last_name, party, phone, website}) => ({
        name: `${first_name} ${last_name}`.trim(),
        party,
        phone,
        website,
      })),
  }));

export const houseRoster: RosterSource = {
  id: 'us-house',
  name: 'Members of the U.S. House',
  publisher: 'Clerk of the U.S. House of Representatives',
  use: 'The name, party and phone number of a member of Congress',
  cadence: 'As seats change',
  url: 'https://www.house.gov/representatives',
  request: rosterRequest(
    'https://clerk.house.gov/xml/lists/MemberData.xml',
    houseSchema,
  ),
};

export const senateRoster: RosterSource = {
  id: 'us-senate',
  name: 'Members of the U.S. Senate',
  publisher: 'U.S. Senate',
  use: 'New York’s two senators',
  cadence: 'As seats change',
  url: 'https://www.senate.gov/states/NY/intro.htm',
  request: rosterRequest(
    'https://www.senate.gov/general/contact_information/senators_cfm.xml',
    senateSchema,
  ),
};
