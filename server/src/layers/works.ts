import {MAX_PINS} from '@city/contract';
import {windowEnding} from '../common/calendar.ts';
import {newestFirst} from '../common/collections.ts';
import {closureRecords} from '../datasets/closure-records.ts';
import {blockClosures, CLOSURE_DATASETS} from '../datasets/closures.source.ts';
import {permitRecords} from '../datasets/permit-records.ts';
import {permitsNow} from '../datasets/permits.source.ts';
import {inBatches} from '../reading/batches.ts';
import {isKnownSilent} from '../reading/publication.ts';
import {oneOf} from '../sources/soql.ts';
import {rowsInWindow, type Finder} from './finding.ts';

/** Permits issued or renewed in the window. */
export const findPermits: Finder = async (inquiry, search) => {
  const rows = inquiry.need(await rowsInWindow(inquiry, permitsNow, search));
  const found = permitRecords(rows.items);
  const kept = found.slice(0, MAX_PINS);
  // A permit's status depends on all its rows, those outside the window or past the cut too.
  const allRows = await inBatches(
    kept.flatMap(({number}) => number ?? []),
    numbers =>
      inquiry.rows(permitsNow, {
        where: oneOf(permitsNow.columns.work_permit, numbers),
      }),
  );
  const whole = new Map(
    permitRecords(inquiry.need(allRows)).map(permit => [permit.id, permit]),
  );
  return {
    items: kept.map(permit => ({
      ...(whole.get(permit.id) ?? permit),
      lat: permit.lat,
      lon: permit.lon,
    })),
    cut: rows.cut || found.length > kept.length,
    scope: rows.scope,
  };
};

/** Closures are published ahead of time, so their data runs through today. */
export const findClosures: Finder = async (inquiry, {box, days}) => {
  const period = windowEnding(inquiry.today, days);
  const lists = await Promise.all(
    CLOSURE_DATASETS.map(async dataset => {
      const rows = await inquiry.lookUp(dataset, {box});
      return rows && closureRecords(dataset, rows, period);
    }),
  );
  const items = lists.flatMap(list => list ?? []).sort(newestFirst);
  const published = items.length > 0 || !isKnownSilent(inquiry, blockClosures);
  return {items, cut: false, scope: {published, period}};
};
