import {dayOf, usableBin} from '@city/contract';
import {instantAt, toInstant, windowEnding} from '../common/calendar.ts';
import {collisionRecord, collisions} from '../datasets/collisions.source.ts';
import {
  crimeHistoric,
  crimeRecord,
  crimeThisYear,
} from '../datasets/crime.source.ts';
import {
  housingViolationRecord,
  housingViolations,
} from '../datasets/housing-violations.source.ts';
import {rodentVisits, visitRecord} from '../datasets/rodents.source.ts';
import {
  requestRecord,
  serviceRequests,
} from '../datasets/service-requests.source.ts';
import {eachOnce} from '../reading/rodent-visits.ts';
import {during, highest} from '../sources/soql.ts';
import {firstRows, rowsInWindow, type Finder} from './finding.ts';

const DAY_MS = 24 * 3600 * 1000;

export const findCrime: Finder = async (inquiry, search) => {
  // Only whole quarters are published, so no window spans both datasets.
  const span = await inquiry.span(crimeThisYear);
  const dataset = span?.last ? crimeThisYear : crimeHistoric;
  const rows = span && (await rowsInWindow(inquiry, dataset, search));
  return (
    rows && {
      ...rows,
      items: rows.items.map(row => crimeRecord(dataset.id, row)),
      scope: {...rows.scope, name: 'Crime'},
    }
  );
};

export const findCollisions: Finder = async (inquiry, search) => {
  const rows = await rowsInWindow(inquiry, collisions, search);
  return (
    rows && {
      ...rows,
      items: rows.items.map(collisionRecord),
      scope: {...rows.scope, name: 'Crashes'},
    }
  );
};

/** 311's newest day stops at about 2 am, so that day alone would not be 24 hours. */
const findDayOfRequests: Finder = async (inquiry, {box}) => {
  const span = await inquiry.span(serviceRequests);
  const period = windowEnding(inquiry.need(span).last ?? inquiry.today, 2);
  const {date} = serviceRequests;
  const [rows, latest] = await Promise.all([
    firstRows(inquiry, serviceRequests, box, {published: true, period}),
    inquiry.select(
      serviceRequests,
      {newest: highest(date)},
      {where: during(date, period), limit: 1},
    ),
  ]);
  const {items, cut} = inquiry.need(rows);
  const time = inquiry.need(latest)[0]?.newest;
  if (!time) {
    return {items: [], cut: false, scope: {published: false}};
  }
  const endsAt = toInstant(time);
  const start = Date.parse(endsAt) - DAY_MS;
  const recent = items
    .map(requestRecord)
    .filter(record => Date.parse(record.date ?? '') > start);
  return {
    items: recent,
    cut: cut && recent.length === items.length,
    scope: {
      published: true,
      period: {from: dayOf(instantAt(start)), to: dayOf(endsAt)},
      endsAt,
    },
  };
};

export const findRequests: Finder = async (inquiry, search) => {
  if (search.days === 1) {
    return findDayOfRequests(inquiry, search);
  }
  const rows = await rowsInWindow(inquiry, serviceRequests, search);
  return rows && {...rows, items: rows.items.map(requestRecord)};
};

export const findViolations: Finder = async (inquiry, search) => {
  const rows = await rowsInWindow(inquiry, housingViolations, search);
  return (
    rows && {
      ...rows,
      items: rows.items.map(row => ({
        ...housingViolationRecord(row),
        bin: usableBin(row.bin),
      })),
    }
  );
};

export const findRodentVisits: Finder = async (inquiry, search) => {
  const rows = await rowsInWindow(inquiry, rodentVisits, search);
  if (!rows) {
    return undefined;
  }
  // A visit's repeated rows can disagree, and a cut may have come between them.
  const edge = rows.cut && rows.items.at(-1)?.inspection_date;
  const visits = rows.items
    .filter(row => row.inspection_date !== edge)
    .map(row => ({...visitRecord(row), bin: usableBin(row.bin)}));
  return {...rows, items: eachOnce(visits)};
};
