import {addressPoints} from '../../datasets/addresses.source.ts';
import {footprints} from '../../datasets/footprints.source.ts';
import {refuseShrinkage} from '../../reading/shrinkage.ts';
import {Downloader} from '../../sources/downloader.ts';
import type {CopyPlan} from '../../storage/copy-plan.ts';
import {BOOK_LAYOUT, bookWriter, LOT_COLUMNS} from './book-writer.ts';

type IndexSummary = {points: number; lots: number; builtAt: number};

export const pointsPlan: CopyPlan<IndexSummary> = {
  name: 'address-index',
  module: import.meta.url,
  layout: BOOK_LAYOUT,
  checkEverySec: 7 * 24 * 3600,
  async build(db, context) {
    const city = new Downloader(context.config);
    const writer = bookWriter(db);
    const [points, lots] = await Promise.all([
      city.everyRow(addressPoints, {
        select: addressPoints.columns,
        onPage(rows, done, total) {
          writer.addPoints(rows);
          context.progress(done, total);
        },
      }),
      city.everyRow(footprints, {
        select: LOT_COLUMNS,
        onPage: writer.addFootprints,
      }),
    ]);
    const previous = context.open(pointsPlan);
    if (previous) {
      const {summary, checkedAt} = previous;
      refuseShrinkage(points, {rowCount: summary.points, checkedAt});
      refuseShrinkage(lots, {rowCount: summary.lots, checkedAt});
    }
    writer.finish();
    return {points, lots, builtAt: Date.now()};
  },
};
