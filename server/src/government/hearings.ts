import {LIFETIME_SEC} from '@city/contract';
import {LRUCache} from 'lru-cache';
import {instantAt} from '../common/calendar.ts';
import {compareText, groupBy, uniqueBy} from '../common/collections.ts';
import {textOfHtml} from '../common/html.ts';
import {
  cityRecord,
  hearingColumns,
  hearingItem,
  type HearingNotice,
} from '../datasets/city-record.source.ts';
import type {Inquiry} from '../reading/inquiry.ts';
import {atLeast, descending} from '../sources/soql.ts';
import type {Located} from './area.ts';
import {areaOfNotice} from './named-areas.ts';

const SITTING_MS = 3 * 3600_000;
const AMENDMENT = /^\W*(correct(ion|ed)|cancel+(ation|ed)|postponed)\b\W*/i;

// Every request sees the same notices, and their text is slow to read.
const located = new LRUCache<string, Located, HearingNotice>({
  max: 1000,
  ttl: LIFETIME_SEC.feed * 1000,
  memoMethod(_id, _expired, {context: row}) {
    const item = hearingItem(row);
    const text = textOfHtml(row.additional_description_1 ?? '');
    return {item, area: areaOfNotice(item, text)};
  },
});

/** One without a time is listed for its whole day. */
const isOver = ({item: {date}}: Located): boolean =>
  !date.includes('T00:00') && date < instantAt(Date.now() - SITTING_MS);

const occasion = ({item, area}: Located): string =>
  [
    item.agency,
    item.date,
    area.boards[0],
    item.title.replace(AMENDMENT, '').toLowerCase(),
  ].join('|');

/** Soonest first. A correction or cancellation takes the place of the notice that it repeats. */
export async function upcomingHearings(inquiry: Inquiry): Promise<Located[]> {
  const {event_date, start_date, request_id} = hearingColumns;
  const rows = await inquiry.select(cityRecord, hearingColumns, {
    where: atLeast(event_date, inquiry.today),
    order: [descending(start_date), descending(request_id)],
  });
  const notices = uniqueBy(inquiry.need(rows), row => row.request_id).map(row =>
    located.memo(row.request_id, {context: row}),
  );
  return [...groupBy(notices, occasion).values()]
    .flatMap(same => (AMENDMENT.test(same[0].item.title) ? [same[0]] : same))
    .filter(hearing => !isOver(hearing))
    .sort((a, b) => compareText(a.item.date, b.item.date));
}
