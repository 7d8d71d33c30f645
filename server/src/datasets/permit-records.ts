import {
  dayOf,
  MAJOR_JOB_COST,
  type Day,
  type PermitRecord,
  type PermitStatus,
} from '@city/contract';
import {today} from '../common/calendar.ts';
import {compareText, groupBy, uniqueBy} from '../common/collections.ts';
import type {Row} from '../sources/dataset.ts';
import {termOfNow, termOfOlder, type Term} from './permit-terms.ts';
import {workTitle, type Work} from './permit-work.ts';
import type {permitsNow, permitsOlder} from './permits.source.ts';

/** DOB NOW repeats each permit under every kind of work in its filing. The end of its number says which is its own. */
function ownWork(terms: [Term, ...Term[]]): Work[] {
  const parts = terms[0].permit.number?.split('-') ?? [];
  const listed = uniqueBy(
    terms.map(({work}) => work),
    ({name}) => name,
  );
  const own = listed.filter(({codes}) =>
    codes.some(code => parts.includes(code)),
  );
  return own.length > 0 ? own : listed;
}

function natureOf(works: Work[], cost = 0): PermitRecord['nature'] {
  const natures = works.map(({nature}) => nature);
  if (
    natures.includes('major') ||
    (natures.includes('costly') && cost >= MAJOR_JOB_COST)
  ) {
    return 'major';
  }
  return natures.includes('shed') ? 'shed' : undefined;
}

/** The city goes on calling a permit issued after it has expired. */
function statusOf(standing: Term['standing'], lastDay?: Day): PermitStatus {
  if (standing !== 'issued') {
    return standing;
  }
  if (!lastDay) {
    return 'undated';
  }
  return lastDay >= today() ? 'inForce' : 'expired';
}

function permitRecord(all: [Term, ...Term[]]): PermitRecord {
  // A renewal that is still in process changes nothing yet.
  const terms = all
    .filter(({standing}) => standing !== 'unissued')
    .sort((a, b) => b.sequence - a.sequence || compareText(b.date, a.date));
  const {sequence, standing, permit} = terms[0] ?? all[0];
  const issues = [...new Set(terms.flatMap(({date}) => date ?? []))].sort();
  // An early renewal can end before the term that it overlaps, which the city still lists as issued.
  const lastDay = terms
    .flatMap(term => term.lastDay ?? [])
    .sort()
    .at(-1);
  const works = ownWork(all);
  return {
    ...permit,
    kind: 'permits',
    title: workTitle(works.map(({name}) => name)),
    detail: works.length === 1 ? works[0]?.meaning : undefined,
    status: statusOf(standing, lastDay),
    nature: natureOf(works, permit.cost),
    date: issues.at(-1),
    since: issues[0] && dayOf(issues[0]),
    lastDay,
    renewals: Math.max(Math.trunc(sequence), issues.length, 1) - 1,
  };
}

const fold = (terms: Term[]): PermitRecord[] =>
  Array.from(groupBy(terms, ({permit}) => permit.id).values(), permitRecord);

/** One record for each DOB NOW permit with its renewals. */
export const permitRecords = (rows: Row<typeof permitsNow>[]): PermitRecord[] =>
  fold(rows.map(termOfNow));

/** One record for each job, document, type and subtype of the older system. */
export const olderPermitRecords = (
  rows: Row<typeof permitsOlder>[],
): PermitRecord[] => fold(rows.map(termOfOlder));
