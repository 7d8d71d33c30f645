import {
  BOROUGH_NAMES,
  type Borough,
  type Office,
  type Representative,
} from '@city/contract';
import {electedOffices} from '../../datasets/officials.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {cityTermStart, revisedSince} from './city-terms.ts';
import {seatRecord, type Holder} from './seat.ts';

type Listing = {recordId: string; page: string};

const PRESIDENTS: Record<Borough, Listing> = {
  BX: {recordId: '000026', page: 'https://bronxboropres.nyc.gov/'},
  BK: {recordId: '000027', page: 'https://www.brooklynbp.nyc.gov/'},
  MN: {recordId: '000028', page: 'https://www.manhattanbp.nyc.gov/'},
  QN: {recordId: '000029', page: 'https://www.queensbp.nyc.gov/'},
  SI: {recordId: '000030', page: 'https://www.statenislandusa.com/'},
};

const CITYWIDE: (Listing & {office: Office; title: string})[] = [
  {
    office: 'mayor',
    title: 'Mayor',
    recordId: '000251',
    page: 'https://www.nyc.gov/mayors-office',
  },
  {
    office: 'publicAdvocate',
    title: 'Public Advocate',
    recordId: '000396',
    page: 'https://advocate.nyc.gov/',
  },
  {
    office: 'comptroller',
    title: 'City Comptroller',
    recordId: '000123',
    page: 'https://comptroller.nyc.gov/',
  },
];

function officer(inquiry: Inquiry, recordId: string): Holder {
  const rows = inquiry.lookUpCopy(electedOffices, {
    keys: [`NYC_GOID_${recordId}`],
  });
  if (!rows) {
    return {unnamed: 'unchecked'};
  }
  const {principal_officer_full_name: name, url: website} = rows[0] ?? {};
  return name &&
    revisedSince(inquiry, electedOffices, cityTermStart(inquiry.today))
    ? {name, website}
    : {unnamed: 'unconfirmed'};
}

export function boroughPresident(
  inquiry: Inquiry,
  borough: Borough,
): Representative {
  const {recordId, page} = PRESIDENTS[borough];
  const district = BOROUGH_NAMES[borough];
  return seatRecord(
    {
      office: 'boroughPresident',
      district,
      title: `${district} Borough President`,
      source: electedOffices,
      page,
    },
    officer(inquiry, recordId),
  );
}

export const citywideOffices = (inquiry: Inquiry): Representative[] =>
  CITYWIDE.map(({recordId, ...seat}) =>
    seatRecord(
      {...seat, district: 'New York City', source: electedOffices},
      officer(inquiry, recordId),
    ),
  );
