import type {Representative} from '@city/contract';
import {
  houseRoster,
  senateRoster,
  type Member,
} from '../../datasets/congress.source.ts';
import {congressionalDistricts} from '../../datasets/districts.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {sittingMembers} from './rosters.ts';
import {seatRecord, type Holder} from './seat.ts';

const PARTIES = new Map<string | undefined, string>([
  ['D', 'Democrat'],
  ['R', 'Republican'],
  ['I', 'Independent'],
]);

const holderOf = ({name, party, phone, website}: Member): Holder =>
  name
    ? {name, party: PARTIES.get(party), phone, website}
    : {unnamed: 'vacant'};

export function houseSeat(inquiry: Inquiry, district: string): Representative {
  const members = sittingMembers(inquiry, houseRoster);
  const member = members?.find(each => each.district === district);
  return seatRecord(
    {
      office: 'congress',
      district,
      title: `U.S. House District ${district}`,
      source: congressionalDistricts,
      page: houseRoster.url,
    },
    member
      ? holderOf(member)
      : {unnamed: members ? 'unconfirmed' : 'unchecked'},
  );
}

/** One for each senator or, without the roster, one for both. */
export function senateSeats(inquiry: Inquiry): Representative[] {
  const holders: Holder[] = sittingMembers(inquiry, senateRoster)?.map(
    holderOf,
  ) ?? [{unnamed: 'unchecked'}];
  return holders.map((holder, index) => ({
    ...seatRecord(
      {
        office: 'usSenate',
        district: 'New York',
        title: 'U.S. Senate',
        source: senateRoster,
        page: senateRoster.url,
      },
      holder,
    ),
    id: `usSenate-${index + 1}`,
  }));
}
