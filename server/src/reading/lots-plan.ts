import {LIFETIME_SEC} from '@city/contract';
import {footprints} from '../datasets/footprints.source.ts';
import {Downloader} from '../sources/downloader.ts';
import type {RowOf} from '../sources/soql.ts';
import type {CopyPlan} from '../storage/copy-plan.ts';
import {versionOf} from './dataset-plans.ts';
import type {Inquiry} from './inquiry.ts';
import {refuseShrinkage} from './shrinkage.ts';

const {bin, base_bbl, mappluto_bbl} = footprints.columns;
const COLUMNS = {bin, base_bbl, mappluto_bbl};

type Footprint = RowOf<typeof COLUMNS>;

/** Which buildings stand on which lots, so that a lot's records need not wait for the city to say. */
export const lotsPlan: CopyPlan<{rowCount: number}> = {
  name: 'lots',
  module: import.meta.url,
  layout: '1',
  checkEverySec: LIFETIME_SEC.section,
  version: versionOf(footprints),
  async build(db, context) {
    db.exec(
      'CREATE TABLE footprints (bin TEXT, base_bbl TEXT, mappluto_bbl TEXT)',
    );
    const add = db.prepare('INSERT INTO footprints VALUES (?, ?, ?)');
    const rowCount = await new Downloader(context.config).everyRow(footprints, {
      select: COLUMNS,
      onPage: db.transaction((rows: Footprint[]) =>
        rows.forEach(row => add.run(row.bin, row.base_bbl, row.mappluto_bbl)),
      ),
    });
    const previous = context.open(lotsPlan);
    refuseShrinkage(
      rowCount,
      previous && {...previous.summary, checkedAt: previous.checkedAt},
    );
    db.exec(`CREATE INDEX by_base_lot ON footprints (base_bbl);
             CREATE INDEX by_billing_lot ON footprints (mappluto_bbl);`);
    return {rowCount};
  },
};

export async function footprintsOn(
  inquiry: Inquiry,
  bbl: string,
): Promise<Footprint[] | undefined> {
  return (
    inquiry.copied(footprints, lotsPlan, ({db}) =>
      db
        .prepare<object, Footprint>(
          'SELECT * FROM footprints WHERE base_bbl = @bbl OR mappluto_bbl = @bbl',
        )
        .all({bbl}),
    ) ??
    inquiry.select(footprints, COLUMNS, {where: footprints.building.onLot(bbl)})
  );
}
