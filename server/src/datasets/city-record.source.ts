import type {GovItem} from '@city/contract';
import {toInstant, type WallTime} from '../common/calendar.ts';
import {squeeze} from '../common/text.ts';
import {code, required, text, timestamp} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {columns, equals, oneOf, type RowOf} from '../sources/soql.ts';
import {noticeTitle} from './notice-title.ts';

const RULES = 'Agency Rules';

const column = columns({
  request_id: required(code),
  start_date: required(timestamp),
  section_name: text,
  type_of_notice_description: text,
  agency_name: text,
  short_title: text,
});

/** A notice's text is long and may name private people, so it is read only to place a hearing. */
export const hearingColumns = {
  ...column,
  ...columns({
    event_date: required(timestamp),
    building_name: text,
    street_address_1: text,
    additional_description_1: text,
  }),
};

export const cityRecord = defineDataset({
  id: 'dg92-zbpx',
  name: 'City Record',
  publisher: 'Department of Citywide Administrative Services',
  use: 'Public hearings and agency rules, and news when no feed has any',
  cadence: 'Daily',
  // Most notices have no event.
  columns: {...hearingColumns, ...columns({event_date: timestamp})},
  date: column.start_date,
  // Most other rows are personnel changes that name employees.
  only: oneOf(column.section_name, ['Public Hearings and Meetings', RULES]),
});

export const ruleNotices = {
  columns: column,
  where: equals(column.section_name, RULES),
};

type Notice = RowOf<typeof column>;
export type HearingNotice = RowOf<typeof hearingColumns>;

const noticeItem = (row: Notice, time: WallTime): Omit<GovItem, 'type'> => ({
  id: `notice-${row.request_id}`,
  title: noticeTitle(row.short_title ?? '') || 'Public notice',
  agency: row.agency_name,
  date: toInstant(time),
  sourceUrl: `https://a856-cityrecord.nyc.gov/RequestDetail/${encodeURIComponent(row.request_id)}`,
});

export function hearingItem(row: HearingNotice): GovItem {
  const venue = [row.building_name, row.street_address_1]
    .map(part => squeeze(part ?? ''))
    .filter(part => part && !/^Address Not Listed/i.test(part));
  return {
    ...noticeItem(row, row.event_date),
    type: 'hearing',
    body: [...new Set(venue)].join(', ') || undefined,
  };
}

const ADOPTED = /\b(adopt(ion|ed)|final rules?|NOA)\b/i;

/** The section mixes adopted rules with agendas and other matter, so only its title makes one a decision. */
export function ruleItem(row: Notice): GovItem {
  const item = noticeItem(row, row.start_date);
  if (row.type_of_notice_description === 'Public Hearings') {
    return {...item, type: 'policy', body: 'Proposed rule'};
  }
  return ADOPTED.test(row.short_title ?? '')
    ? {...item, type: 'decision', body: 'Adopted rule'}
    : {...item, type: 'policy', body: 'Rule notice'};
}
