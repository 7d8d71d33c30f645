import {setImmediate as breathe} from 'node:timers/promises';
import {
  BOROUGHS,
  LIFETIME_SEC,
  RADIUS_M,
  trendPct,
  type Borough,
  type CrimeYardstick,
  type Day,
  type Period,
  type Point,
} from '@city/contract';
import type {Database} from 'better-sqlite3';
import {isDuring, priorWindow, windowEnding} from '../../common/calendar.ts';
import {uniqueBy} from '../../common/collections.ts';
import {boxAround} from '../../common/geometry.ts';
import {crimeThisYear} from '../../datasets/crime.source.ts';
import {pointsPlan} from '../../geocode/index/points-plan.ts';
import {copiedRows} from '../../reading/copied-rows.ts';
import {planOf} from '../../reading/dataset-plans.ts';
import {inReach} from '../../reading/nearby.ts';
import {
  CRIME_DATASETS,
  isCovered,
  stretchesOf,
} from '../../reading/police-complaints.ts';
import type {Row} from '../../sources/dataset.ts';
import type {Copy, CopyContext, CopyPlan} from '../../storage/copy-plan.ts';

/** For each borough. Its median falls within about three percentiles of the true one. */
const SAMPLE_SIZE = 1000;
const CRIME_PLANS = CRIME_DATASETS.map(planOf);

type Complaint = Row<typeof crimeThisYear>;
type Yardsticks = {lastDay?: Day; boroughs: CrimeYardstick[]};

/** Addresses at equal steps from south to north, so that every part has its share. */
const evenSample = (addresses: Database, borough: Borough): Point[] =>
  addresses
    .prepare<object, Point>(
      `SELECT lat, lon FROM (
         SELECT lat, lon, row_number() OVER (ORDER BY lat, lon) AS place, count(*) OVER () AS total
         FROM listings JOIN streets ON streets.id = street WHERE borough = @borough)
       WHERE (place * @size) % total < @size`,
    )
    .all({borough, size: SAMPLE_SIZE});

function complaintsAt(
  copies: Copy[],
  centre: Point,
  period: Period,
): Complaint[] {
  const box = boxAround(centre, RADIUS_M.block);
  const rows = copies.flatMap(
    ({db}) => copiedRows(db, {box, period}) as Complaint[],
  );
  return uniqueBy(
    inReach(crimeThisYear, rows, centre, RADIUS_M.block).map(({row}) => row),
    row => row.cmplnt_num,
  );
}

function medianCount(sample: Complaint[][], period: Period): number {
  const counts = sample
    .map(near => near.filter(({rpt_dt}) => isDuring(rpt_dt, period)).length)
    .sort((a, b) => a - b);
  return counts[Math.floor(counts.length / 2)] as number;
}

async function measure(context: CopyContext): Promise<Yardsticks> {
  const addresses = context.need(pointsPlan).db;
  const copies = CRIME_PLANS.map(plan => context.need(plan));
  const published = copies.flatMap(({summary}) => stretchesOf(summary.span));
  const period = published[0] && windowEnding(published[0].to);
  if (!period || !isCovered(period, published)) {
    return {boroughs: []};
  }
  const prior = priorWindow(period);
  const boroughs: CrimeYardstick[] = [];
  for (const borough of BOROUGHS) {
    const sample: Complaint[][] = [];
    for (const address of evenSample(addresses, borough)) {
      sample.push(complaintsAt(copies, address, {...period, from: prior.from}));
      // Downloads share this thread.
      await breathe();
    }
    if (sample.length > 0) {
      const count = medianCount(sample, period);
      const priorCount = medianCount(sample, prior);
      boroughs.push({
        borough,
        addresses: sample.length,
        count,
        ...(isCovered(prior, published) && {
          priorCount,
          trendPct: trendPct(count, priorCount),
        }),
      });
    }
  }
  return {lastDay: period.to, boroughs};
}

/** The crime section's figures for the median address of each borough. */
export const yardstickPlan: CopyPlan<Yardsticks> = {
  name: 'crime-yardstick',
  module: import.meta.url,
  layout: ['1', ...CRIME_PLANS.map(({layout}) => layout)].join(),
  checkEverySec: LIFETIME_SEC.section,
  needs: [pointsPlan, ...CRIME_PLANS],
  version: async context =>
    [
      context.need(pointsPlan).summary.builtAt,
      ...CRIME_PLANS.map(plan => context.need(plan).version),
    ].join(),
  build: (_, context) => measure(context),
};
