import type {Office, Representative} from '@city/contract';
import {formatDay} from '../../../common/dates';
import type {RowView} from '../model/blocks';
import {facts} from '../model/phrases';

export type Tier = 'Local' | 'City' | 'State' | 'Federal';

const STATE_LAWS = 'Votes on state laws, rent laws among them';
const FEDERAL_LAWS = 'Votes on federal laws and helps with federal agencies';

export const OFFICES: Record<Office, {tier: Tier; role: string}> = {
  council: {
    tier: 'Local',
    role: 'Votes on city laws and helps with city agencies',
  },
  communityBoard: {
    tier: 'Local',
    role: 'Advises on zoning, liquor licenses and local services',
  },
  precinct: {tier: 'Local', role: 'The police station for this address'},
  boroughPresident: {
    tier: 'City',
    role: 'Advises on land use and appoints community boards',
  },
  mayor: {tier: 'City', role: 'Runs the city’s agencies'},
  publicAdvocate: {
    tier: 'City',
    role: 'Takes up complaints about city services',
  },
  comptroller: {tier: 'City', role: 'Audits the city’s spending and contracts'},
  assembly: {tier: 'State', role: STATE_LAWS},
  stateSenate: {tier: 'State', role: STATE_LAWS},
  congress: {tier: 'Federal', role: FEDERAL_LAWS},
  usSenate: {tier: 'Federal', role: FEDERAL_LAWS},
};

export const UNNAMED: Record<NonNullable<Representative['unnamed']>, string> = {
  vacant: 'Seat is vacant',
  unconfirmed: 'Name not confirmed',
  unchecked: 'Name could not be checked',
};

export function officeRow(item: Representative): RowView {
  const {id, title, name, unnamed, party, termEnds, phone, email} = item;
  const {tier, role} = OFFICES[item.office];
  const whyUnnamed = unnamed
    ? UNNAMED[unnamed]
    : tier === 'State' && 'Named on the official page';
  return {
    id,
    title: name ?? title,
    subtitle: name ? title : role,
    meta: whyUnnamed || phone,
    tags: [tier],
    link: {label: 'Official page', url: item.contactUrl},
    details: facts({
      Office: name && title,
      'Held by': whyUnnamed,
      Role: role,
      Party: party,
      'Term ends': termEnds && formatDay(termEnds),
      Phone: phone,
      Email: email,
      Address: item.address,
    }),
  };
}
