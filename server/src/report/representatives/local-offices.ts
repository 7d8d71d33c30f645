import {BOROUGH_NAMES, type Representative} from '@city/contract';
import {ordinal} from '../../common/street-name.ts';
import {
  communityDistricts,
  policePrecincts,
} from '../../datasets/districts.source.ts';
import {communityBoards} from '../../datasets/officials.source.ts';
import {boardOf} from '../../reading/districts.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {seatRecord} from './seat.ts';

const NAMED_PRECINCTS: Record<string, string> = {
  14: 'Midtown South',
  18: 'Midtown North',
  22: 'Central Park',
};

const slug = (name: string): string => name.toLowerCase().replaceAll(' ', '-');

export function communityBoard(
  inquiry: Inquiry,
  district: string,
): Representative | undefined {
  const board = boardOf(district);
  if (!board) {
    return undefined;
  }
  const borough = BOROUGH_NAMES[board.borough];
  const [row] = inquiry.lookUpCopy(communityBoards, {keys: [district]}) ?? [];
  return seatRecord(
    {
      office: 'communityBoard',
      district,
      title: `${borough} Community Board ${board.number}`,
      source: communityDistricts,
      page: `https://www.nyc.gov/site/communityboards/about/${slug(borough)}-boards.page`,
    },
    {
      address: row?.cb_office_address,
      phone: row?.cb_office_phone,
      email: row?.cb_office_email,
    },
  );
}

export function policePrecinct(district: string): Representative {
  const title = `${NAMED_PRECINCTS[district] ?? ordinal(Number(district))} Precinct`;
  return seatRecord({
    office: 'precinct',
    district,
    title,
    source: policePrecincts,
    page: `https://www.nyc.gov/site/nypd/bureaus/patrol/precincts/${slug(title)}.page`,
  });
}
