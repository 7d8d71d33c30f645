import {streetName} from '../../common/street-name.ts';
import {refuseShrinkage} from '../../reading/shrinkage.ts';
import {CityClient} from '../../sources/city-client.ts';
import type {Copy, CopyContext, CopyPlan} from '../../storage/copy-plan.ts';
import {
  BOOK_LAYOUT,
  bookWriter,
  readRange,
  type Building,
} from './book-writer.ts';
import {readDirectory} from './directory-file.ts';
import {pointsPlan} from './points-plan.ts';

function openPoints(context: CopyContext): Copy<{builtAt: number}> {
  const points = context.open(pointsPlan);
  if (!points) {
    throw new Error('it waits for the address index');
  }
  return points;
}

/** The directory's ranges that the points lack. As a copy of its own, it fails and is retried alone. */
export const directoryPlan: CopyPlan<{rowCount: number}> = {
  name: 'address-directory',
  module: import.meta.url,
  layout: BOOK_LAYOUT,
  checkEverySec: pointsPlan.checkEverySec,
  needs: [pointsPlan],
  // The portal does not date the file, so it is read again with each new index.
  version: async context => String(openPoints(context).summary.builtAt),
  async build(db, context) {
    const points = openPoints(context).db;
    const findBuilding = points.prepare<string, Building>(
      'SELECT * FROM buildings WHERE bin = ?',
    );
    const findPoint = points.prepare(`
      SELECT 1 FROM streets CROSS JOIN listings ON street = streets.id
      WHERE name = ? AND bin = ? AND (low, low_suffix, high, high_suffix) = (@low, @lowSuffix, @high, @highSuffix)`);
    const writer = bookWriter(db);
    const names = new Map<string, string>();
    let rowCount = 0;
    db.exec('BEGIN');
    // Outside a transaction, each of two million look-ups would lock the file anew.
    points.exec('BEGIN');
    await readDirectory(
      new CityClient(context.config),
      ({boro, bin, lhnd, hhnd, stname, zipcode}) => {
        rowCount++;
        const name = names.get(stname) ?? streetName(stname);
        names.set(stname, name);
        const range = readRange(lhnd, hhnd);
        const building =
          range && !findPoint.get(name, bin, range)
            ? findBuilding.get(bin)
            : undefined;
        // The directory has no coordinates, so a range without a building cannot be placed.
        if (range && building?.lat && building.lon) {
          const {lat, lon} = building;
          writer.addBuilding(building);
          writer.addListing({
            range,
            borough: boro,
            street: stname,
            zip: zipcode,
            bin,
            lat,
            lon,
          });
        }
      },
    );
    db.exec('COMMIT');
    const previous = context.open(directoryPlan);
    refuseShrinkage(
      rowCount,
      previous && {...previous.summary, checkedAt: previous.checkedAt},
    );
    writer.finish();
    return {rowCount};
  },
};
