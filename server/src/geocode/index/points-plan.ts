import {
  addressPoints,
  footprintPoints,
} from '../../datasets/addresses.source.ts';
import {refuseShrinkage} from '../../reading/shrinkage.ts';
import {Downloader} from '../../sources/downloader.ts';
import type {CopyPlan} from '../../storage/copy-plan.ts';
import {BOOK_LAYOUT, bookWriter} from './book-writer.ts';

type Summary = {points: number; footprints: number; builtAt: number};

export const pointsPlan: CopyPlan<Summary> = {
  name: 'address-index',
  module: import.meta.url,
  layout: BOOK_LAYOUT,
  checkEverySec: 7 * 24 * 3600,
  async build(db, context) {
    const city = new Downloader(context.config);
    const writer = bookWriter(db);
    const [points, footprints] = await Promise.all([
      city.everyRow(addressPoints, {
        select: addressPoints.columns,
        onPage(rows, done, total) {
          writer.addPoints(rows);
          context.progress(done, total);
        },
      }),
      city.everyRow(footprintPoints, {
        select: footprintPoints.columns,
        onPage: writer.addFootprints,
      }),
    ]);
    const previous = context.open(pointsPlan);
    if (previous) {
      const {summary, checkedAt} = previous;
      refuseShrinkage(points, {rowCount: summary.points, checkedAt});
      refuseShrinkage(footprints, {rowCount: summary.footprints, checkedAt});
    }
    writer.finish();
    return {points, footprints, builtAt: Date.now()};
  },
};
