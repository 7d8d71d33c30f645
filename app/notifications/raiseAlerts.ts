import {isSameDay} from 'date-fns/isSameDay';
import {formatPeriod} from '../common/dates';
import {compact} from '../common/lists';
import {counted} from '../common/numbers';
import type {
  Alert,
  AlertContent,
  RaisedAlert,
} from '../services/storage/alerts';
import type {News} from './findNews';

export const DAILY_ALERTS = 10;
/** A summary counts every record, and keeps this many to show. */
const SUMMARY_RECORDS = 100;

const contentOf = ({category, record}: News): AlertContent => ({
  category,
  title: compact([
    record.title,
    record.period && formatPeriod(record.period),
  ]).join(', '),
  recordId: record.id,
  records: [record],
  grouped: 0,
});

function summarize(rest: News[], earlier?: Alert): RaisedAlert | undefined {
  const grouped = rest.length + (earlier?.grouped ?? 0);
  const records = [
    ...rest.map(({record}) => record),
    ...(earlier?.records ?? []),
  ];
  return (
    rest[0] && {
      id: earlier?.id,
      content: {
        ...contentOf(rest[0]),
        title: counted(grouped, 'more new record'),
        records: records.slice(0, SUMMARY_RECORDS),
        grouped,
      },
    }
  );
}

/** Ten alerts for an area in one of the user's days. The rest join that day's one summary. */
export function raiseAlerts(
  news: News[],
  history: Alert[],
  now: number,
): RaisedAlert[] {
  const today = history.filter(({receivedAt}) => isSameDay(receivedAt, now));
  const room = Math.max(DAILY_ALERTS - today.length, 0);
  return compact([
    ...news.slice(0, room).map(each => ({content: contentOf(each)})),
    summarize(
      news.slice(room),
      today.find(({grouped}) => grouped > 0),
    ),
  ]);
}
