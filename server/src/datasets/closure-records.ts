import {dayOf, type ClosureRecord, type Period} from '@city/contract';
import {isDuring, today, toInstant} from '../common/calendar.ts';
import {groupBy} from '../common/collections.ts';
import {streetName} from '../common/street-name.ts';
import {rowUrl, type Row} from '../sources/dataset.ts';
import {pointOf} from '../sources/position.ts';
import {purposeName} from './closure-purposes.ts';
import type {intersectionClosures} from './closures.source.ts';
import {workTitle} from './permit-work.ts';

type Closures = typeof intersectionClosures;
type Line = Row<Closures> & {tostreetname?: string; distanceM?: number};

/** The city ends a block at these where there is no cross street. */
const NOT_A_STREET = /^(BEND|DEAD END|BODY OF WATER|NYCTA)$/;

const termOf = (line: Line): Period => ({
  from: dayOf(line.work_start_date),
  to: dayOf(line.work_end_date),
});

function placeName({onstreetname, fromstreetname, tostreetname}: Line): string {
  const street = onstreetname ? streetName(onstreetname) : 'A street';
  const [from, to] = [fromstreetname, tostreetname].flatMap(name =>
    name && !NOT_A_STREET.test(name) ? streetName(name) : [],
  );
  if (!from) {
    return street;
  }
  return to
    ? `${street} from ${from} to ${to}`
    : `${street} ${tostreetname ? 'near' : 'at'} ${from}`;
}

function statusOf(terms: Period[]): ClosureRecord['status'] {
  if (terms.some(term => isDuring(today(), term))) {
    return 'current';
  }
  return terms.some(({from}) => from > today()) ? 'planned' : 'ended';
}

function closureRecord(
  {id, columns, position}: Closures,
  lines: [Line, ...Line[]],
): ClosureRecord {
  const [first] = lines;
  const terms = lines.map(termOf);
  const firstDay = terms
    .map(({from}) => from)
    .reduce((a, b) => (a < b ? a : b));
  const lastDay = terms.map(({to}) => to).reduce((a, b) => (a > b ? a : b));
  const purposes = lines.flatMap(({purpose}) =>
    purpose ? purposeName(purpose) : [],
  );
  return {
    id: `closure-${id}-${first.oft}`,
    datasetId: id,
    kind: 'closures',
    title: placeName(first),
    detail: workTitle(purposes) || undefined,
    date: toInstant(`${firstDay}T00:00:00`),
    status: statusOf(terms),
    firstDay,
    lastDay,
    distanceM: first.distanceM,
    ...pointOf(position, first),
    sourceUrl: rowUrl(id, columns.oft, first.oft),
  };
}

/** One record for each block or intersection with a permit on any day of the period. Its first row places it. */
export function closureRecords(
  dataset: Closures,
  rows: Line[],
  period: Period,
): ClosureRecord[] {
  const overlapping = rows.filter(row => {
    const {from, to} = termOf(row);
    return from <= period.to && to >= period.from;
  });
  return Array.from(groupBy(overlapping, ({oft}) => oft).values(), lines =>
    closureRecord(dataset, lines),
  );
}
