import {usableBin, type Point} from '@city/contract';
import {streetName} from '../../common/street-name.ts';
import {footprints} from '../../datasets/footprints.source.ts';
import {batchesOf} from '../../reading/batches.ts';
import {refuseShrinkage} from '../../reading/shrinkage.ts';
import {Downloader} from '../../sources/downloader.ts';
import {pointOf} from '../../sources/position.ts';
import {rowsRequest} from '../../sources/soda-requests.ts';
import {oneOf} from '../../sources/soql.ts';
import type {CopyPlan} from '../../storage/copy-plan.ts';
import {readRange} from '../text/house-number.ts';
import {
  BOOK_LAYOUT,
  bookWriter,
  type Building,
  type Listing,
} from './book-writer.ts';
import type {Book} from './book.ts';
import {readDirectory} from './directory-file.ts';
import {pointsPlan} from './points-plan.ts';

/** The directory has no coordinates: `door` is another address point of the same building. */
type Gap = Omit<Listing, keyof Point> & {bin: string; door?: Point};

async function findGaps(
  city: Downloader,
  points: Book,
): Promise<{gaps: Gap[]; rowCount: number}> {
  const bestDoor = points.prepare<unknown[], Point & {same: number}>(`
    SELECT lat, lon, (name, low, low_suffix, high, high_suffix) = (?, ?, ?, ?, ?) AS same
    FROM listings JOIN streets ON streets.id = street WHERE bin = ? ORDER BY same DESC LIMIT 1`);
  const names = new Map<string, string>();
  const gaps: Gap[] = [];
  let rowCount = 0;
  await readDirectory(city.client, row => {
    rowCount++;
    const [bin, range] = [usableBin(row.bin), readRange(row.lhnd, row.hhnd)];
    // One range in six is a backyard garage, which nobody searches for.
    if (!bin || !range || range.lowSuffix.endsWith('GARAGE')) {
      return;
    }
    const name = names.get(row.stname) ?? streetName(row.stname);
    names.set(row.stname, name);
    const door = bestDoor.get(
      name,
      range.low,
      range.lowSuffix,
      range.high,
      range.highSuffix,
      bin,
    );
    const gap = {
      range,
      borough: row.boro,
      street: row.stname,
      zip: row.zipcode,
      bin,
      door,
    };
    if (!door?.same) {
      gaps.push(gap);
    }
    if (row.parity === '0' && range.low < range.high) {
      gaps.push({...gap, range: {...range, low: range.low + 1}});
    }
  });
  return {gaps, rowCount};
}

async function findCentres(
  city: Downloader,
  bins: string[],
): Promise<Map<string | undefined, Point | undefined>> {
  const {bin, the_geom} = footprints.columns;
  const centres = new Map<string | undefined, Point | undefined>();
  for (const batch of batchesOf(bins)) {
    const where = oneOf(bin, batch);
    const {rows} = await city.get(
      rowsRequest(footprints, {bin, the_geom}, {where}),
    );
    rows.forEach(row =>
      centres.set(row.bin, pointOf(footprints.position, row)),
    );
  }
  return centres;
}

/** The directory's ranges that the points lack. As a copy of its own, it fails and is retried alone. */
export const directoryPlan: CopyPlan<{rowCount: number}> = {
  name: 'address-directory',
  module: import.meta.url,
  layout: BOOK_LAYOUT,
  checkEverySec: pointsPlan.checkEverySec,
  needs: [pointsPlan],
  // The portal does not date the file, so it is read again with each new index.
  version: async context => String(context.need(pointsPlan).summary.builtAt),
  async build(db, context) {
    const {db: points, summary} = context.need(pointsPlan);
    const writer = bookWriter(db);
    if (summary.points === 0) {
      return {rowCount: 0};
    }
    const city = new Downloader(context.config);
    // Outside a transaction, each of a million look-ups would lock the file anew.
    points.exec('BEGIN');
    const {gaps, rowCount} = await findGaps(city, points);
    const previous = context.open(directoryPlan);
    refuseShrinkage(
      rowCount,
      previous && {...previous.summary, checkedAt: previous.checkedAt},
    );

    const findBuilding = points.prepare<string, Building>(
      'SELECT * FROM buildings WHERE bin = ?',
    );
    const doorless = gaps.filter(
      ({door, bin}) => !door && findBuilding.get(bin),
    );
    const centres = await findCentres(city, [
      ...new Set(doorless.map(({bin}) => bin)),
    ]);
    db.transaction(() => {
      for (const {door, ...gap} of gaps) {
        const [point, building] = [
          door ?? centres.get(gap.bin),
          findBuilding.get(gap.bin),
        ];
        if (point) {
          writer.addListing({...gap, ...point});
        }
        if (building) {
          writer.addBuilding(building);
        }
      }
    })();
    writer.finish();
    return {rowCount};
  },
};
