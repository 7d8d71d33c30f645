import type {Representative, SourceInfo} from '@city/contract';
import {z} from 'zod';

/** An office, whoever holds it. */
type Seat = Pick<Representative, 'office' | 'district' | 'title'> & {
  source: SourceInfo;
  /** The official page, unless a roster gives a better one. */
  page: string;
};

/** What a roster says of a seat. */
export type Holder = Pick<
  Representative,
  'name' | 'unnamed' | 'party' | 'termEnds' | 'phone' | 'email' | 'address'
> & {website?: string};

const websiteSchema = z.httpUrl();

export function seatRecord(
  {source, page, ...seat}: Seat,
  {website, ...holder}: Holder = {},
): Representative {
  // Rosters still give some http addresses, which a phone's web view refuses.
  const contactUrl =
    websiteSchema.safeParse(website).data?.replace(/^http:/, 'https:') ?? page;
  return {
    id: `${seat.office}-${seat.district.replaceAll(' ', '')}`,
    datasetId: source.id,
    kind: 'representatives',
    ...seat,
    ...holder,
    detail: holder.name,
    contactUrl,
    sourceUrl: contactUrl,
  };
}
