import type {CourtCase, Evictions, VacateOrder} from '@city/contract';
import {recordDate} from '../../common/calendar.ts';
import {compareText, groupBy, uniqueBy} from '../../common/collections.ts';
import {sentenceCase} from '../../common/text.ts';
import type {evictions} from '../../datasets/evictions.source.ts';
import type {housingCourtCases} from '../../datasets/housing-court.source.ts';
import type {vacateOrders} from '../../datasets/vacate-orders.source.ts';
import type {Row} from '../../sources/dataset.ts';

// prettier-ignore
const PLAIN_WORDS: [RegExp, string][] = [
  [/^Habitability/i, 'Unlivable conditions'],
  [/^Tenant Action.*Harr?assment/i, 'Tenants’ claim of harassment'],
  [/^Tenant Action/i, 'Tenants’ case for repairs'],
  [/^Access Warrant/i, 'City’s request to be let in'],
  [/^Heat/i, 'Heat and hot water'],
  [/^Comprehensive/i, 'City’s case for building-wide repairs'],
  [/^False Cert/i, 'False claim of repairs'],
  [/^7A/i, 'Request for a court-appointed manager'],
  [/^CONH/i, 'Certificate of no harassment'],
];

const plainly = (term: string): string =>
  PLAIN_WORDS.find(([pattern]) => pattern.test(term))?.[1] ??
  sentenceCase(term);

const latestFirst = (a: {date?: string}, b: {date?: string}): number =>
  compareText(b.date, a.date);

export const listVacateOrders = (
  rows: Row<typeof vacateOrders>[],
): VacateOrder[] =>
  uniqueBy(rows, row => row.vacate_order_number)
    .map(row => ({
      inForce: !row.actual_rescind_date,
      wholeBuilding: row.vacate_type === 'Entire Building',
      homes: row.number_of_vacated_units,
      reason: row.primary_vacate_reason && plainly(row.primary_vacate_reason),
      date: recordDate(row.vacate_effective_date),
      liftedAt: recordDate(row.actual_rescind_date),
    }))
    .sort(latestFirst);

const CASE_STATUSES = ['pending', 'closed'] as const;

export const listCourtCases = (
  rows: Row<typeof housingCourtCases>[],
): CourtCase[] =>
  uniqueBy(rows, row => row.litigationid)
    .map(row => ({
      subject: plainly(row.casetype ?? 'Housing case'),
      status: CASE_STATUSES.find(status =>
        row.casestatus?.toLowerCase().includes(status),
      ),
      harassmentFound: /^After (Inquest|Trial)/.test(
        row.findingofharassment ?? '',
      ),
      date: recordDate(row.caseopendate),
    }))
    .sort(latestFirst);

export function countEvictions(rows: Row<typeof evictions>[]): Evictions {
  // Each marshal numbers their own docket, so the number alone is no key.
  const carriedOut = uniqueBy(rows, row =>
    row.docket_number ? `${row.docket_number} ${row.executed_date}` : row,
  );
  const dates = carriedOut
    .flatMap(row => recordDate(row.executed_date) ?? [])
    .sort()
    .reverse();
  return {
    count: carriedOut.length,
    latestAt: dates[0],
    byYear: Array.from(
      groupBy(dates, date => Number(date.slice(0, 4))),
      ([year, {length}]) => ({year, count: length}),
    ),
  };
}
