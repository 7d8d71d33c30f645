import {SourceError} from '../sources/source-error.ts';

const SMALLEST_SHARE = 0.8;
const DISTRUST_MS = 14 * 24 * 3600 * 1000;

/**
 * The city has served tables half empty for a week. A much smaller table is
 * refused at first, and believed once the old copy is two weeks out of date.
 */
export function refuseShrinkage(
  rowCount: number,
  previous?: {rowCount: number; checkedAt: number},
): void {
  if (
    previous &&
    rowCount < previous.rowCount * SMALLEST_SHARE &&
    Date.now() - previous.checkedAt < DISTRUST_MS
  ) {
    throw new SourceError(
      'incomplete',
      `it shrank from ${previous.rowCount} to ${rowCount} rows`,
    );
  }
}
