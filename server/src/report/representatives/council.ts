import {dayOf, type Representative} from '@city/contract';
import {compareText} from '../../common/collections.ts';
import {ordinal} from '../../common/street-name.ts';
import {squeeze} from '../../common/text.ts';
import {councilDistricts} from '../../datasets/districts.source.ts';
import {councilTerms, greenBook} from '../../datasets/officials.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {cityTermStart, revisedSince} from './city-terms.ts';
import {seatRecord, type Holder} from './seat.ts';

/** The Green Book writes names without their accents. */
const letters = (name = ''): string =>
  name.normalize('NFD').replace(/\P{L}/gu, '').toLowerCase();

function member(inquiry: Inquiry, district: string): Holder {
  const {today} = inquiry;
  const terms = inquiry.lookUpCopy(councilTerms, {keys: [district]});
  const [listing] =
    inquiry.lookUpCopy(greenBook, {
      keys: [`${ordinal(Number(district))} Council District`],
    }) ?? [];
  const phone = listing?.division_primary_phone;
  if (!terms) {
    return {phone, unnamed: 'unchecked'};
  }
  const [latest] = terms
    .filter(({term_start}) => term_start && dayOf(term_start) <= today)
    .sort((a, b) => compareText(b.term_start, a.term_start));
  const termEnds = dayOf(latest?.term_end ?? '');
  if (latest?.name && termEnds >= today) {
    return {phone, termEnds, name: squeeze(latest.name)};
  }
  // No sitting member on the Council's list need not mean a vacancy: it is slow to add a successor.
  const listsSuccessor =
    listing?.first_name &&
    !letters(latest?.name).includes(letters(listing.last_name)) &&
    [termEnds, cityTermStart(today)].every(day =>
      revisedSince(inquiry, greenBook, day),
    );
  return listsSuccessor
    ? {phone, name: squeeze(`${listing.first_name} ${listing.last_name}`)}
    : {phone, unnamed: 'unconfirmed'};
}

export const councilSeat = (
  inquiry: Inquiry,
  district: string,
): Representative =>
  seatRecord(
    {
      office: 'council',
      district,
      title: `City Council District ${district}`,
      source: councilDistricts,
      page: `https://council.nyc.gov/district-${district}/`,
    },
    member(inquiry, district),
  );
