import type {CrimeRecord, Day, Period, Point} from '@city/contract';
import {addDays} from '../common/calendar.ts';
import {compareText, newestFirst, uniqueBy} from '../common/collections.ts';
import {
  crimeHistoric,
  crimeRecord,
  crimeThisYear,
} from '../datasets/crime.source.ts';
import type {Span} from '../sources/dataset.ts';
import type {Inquiry} from './inquiry.ts';
import {rowsNear} from './nearby.ts';

export const CRIME_DATASETS = [crimeThisYear, crimeHistoric];

/** Complaints from both police datasets. */
type PoliceComplaints = {
  records: CrimeRecord[];
  /** The stretches of days for which they are complete. */
  published: Period[];
  /** The last day that a dataset which failed might have covered. */
  failedThrough?: Day;
};

export const stretchesOf = ({first, last}: Span): Period[] =>
  first && last ? [{from: first, to: last}] : [];

/** Whether the stretches leave no day of the period out. */
export function isCovered(period: Period, stretches: Period[]): boolean {
  let next = period.from;
  for (const {from, to} of stretches.toSorted((a, b) =>
    compareText(a.from, b.from),
  )) {
    if (from <= next && to >= next) {
      next = addDays(to, 1);
    }
  }
  return next > period.to;
}

/** A dataset that fails adds neither records nor a stretch. */
export async function complaintsNear(
  inquiry: Inquiry,
  around: {centre: Point; radiusM: number; period: Period},
): Promise<PoliceComplaints> {
  const parts = await Promise.all(
    CRIME_DATASETS.map(async dataset => {
      const span = await inquiry.span(dataset);
      // Only published days are asked for, so a reply cached before a release never stands for it.
      const [to = around.period.to] = [around.period.to, span?.last].sort();
      const period = {...around.period, to};
      const near =
        span && (await rowsNear(inquiry, dataset, {...around, period}));
      return (
        span &&
        near && {
          records: near.map(({row, distanceM}) => ({
            ...crimeRecord(dataset.id, row),
            distanceM,
          })),
          published: stretchesOf(span),
        }
      );
    }),
  );
  const [thisYear, historic] = parts;
  const handover = thisYear?.published[0]?.from;
  const lastInDoubt = handover ? addDays(handover, -1) : around.period.to;
  return {
    records: uniqueBy(
      parts.flatMap(part => part?.records ?? []),
      record => record.id,
    ).sort(newestFirst),
    published: parts.flatMap(part => part?.published ?? []),
    failedThrough: thisYear && historic ? undefined : lastInDoubt,
  };
}

/** The day of the newest complaint; none if nothing is published. Fails the request if it cannot be known. */
export async function lastCrimeDay(inquiry: Inquiry): Promise<Day | undefined> {
  return (
    inquiry.need(await inquiry.span(crimeThisYear)).last ??
    inquiry.need(await inquiry.span(crimeHistoric)).last
  );
}
