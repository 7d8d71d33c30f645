import type {Day, Period, Point, TrendGap, TrendMonth} from '@city/contract';
import {addDays, isDuring} from '../../common/calendar.ts';
import {requestType} from '../../datasets/request-types.ts';
import {rodentVisits} from '../../datasets/rodents.source.ts';
import {serviceRequests} from '../../datasets/service-requests.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {complaintsNear, isCovered} from '../../reading/police-complaints.ts';
import {
  requestCountsNear,
  totalRequests,
} from '../../reading/request-counts.ts';
import {foundRats, visitsNear} from '../../reading/rodent-visits.ts';
import {monthOf} from '../../sources/soql.ts';

type Around = {centre: Point; radiusM: number; period: Period};

/** One source's figures for a month, or why it has none. */
export type MonthCounter = (
  month: Period,
) => Omit<TrendMonth, 'month'> | TrendGap;

export async function crimeByMonth(
  inquiry: Inquiry,
  around: Around,
): Promise<MonthCounter> {
  const {records, published, failedThrough} = await complaintsNear(
    inquiry,
    around,
  );
  return month => {
    if (isCovered(month, published)) {
      return {count: records.filter(({date}) => isDuring(date, month)).length};
    }
    return failedThrough && month.from <= failedThrough
      ? 'failed'
      : 'unpublished';
  };
}

/**
 * Asks a daily source only for the days that it has published, so that a reply
 * cached before a month was whole is never taken for the whole month.
 */
async function publishedThrough(
  last: Day | undefined,
  {period, ...circle}: Around,
  read: (around: Around) => Promise<MonthCounter | undefined>,
): Promise<MonthCounter> {
  if (!last) {
    return () => 'unpublished';
  }
  const to = last < period.to ? last : period.to;
  const counter = await read({...circle, period: {...period, to}});
  return month =>
    month.to > last ? 'unpublished' : (counter?.(month) ?? 'failed');
}

export async function requestsByMonth(
  inquiry: Inquiry,
  around: Around,
): Promise<MonthCounter> {
  const span = await inquiry.span(serviceRequests);
  if (!span) {
    return () => 'failed';
  }
  // Each load stops in the small hours of its newest day.
  const lastWholeDay = span.last && addDays(span.last, -1);
  return publishedThrough(lastWholeDay, around, async published => {
    const groups = await requestCountsNear(inquiry, published, {
      created_month: monthOf(serviceRequests.date),
      complaint_type: serviceRequests.columns.complaint_type,
    });
    return (
      groups &&
      (month => {
        const all = groups.filter(group =>
          isDuring(group.created_month, month),
        );
        const noise = all.filter(
          group => requestType(group.complaint_type).topic === 'noise',
        );
        return {count: totalRequests(all), noise: totalRequests(noise)};
      })
    );
  });
}

export async function visitsByMonth(
  inquiry: Inquiry,
  around: Around,
): Promise<MonthCounter> {
  const span = await inquiry.span(rodentVisits);
  if (!span) {
    return () => 'failed';
  }
  return publishedThrough(span.last, around, async published => {
    const visits = await visitsNear(inquiry, published);
    return (
      visits &&
      (month => {
        const all = visits.filter(({date}) => isDuring(date, month));
        return {count: all.length, failedForRats: all.filter(foundRats).length};
      })
    );
  });
}
