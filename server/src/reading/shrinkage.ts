import {SourceError} from '../sources/source-error.ts';

const SMALLEST_SHARE = 0.8;
const DISTRUST_MS = 14 * 24 * 3600 * 1000;

export type KnownSize = {rowCount: number; checkedAt: number};

/**
 * The city has served tables half empty for a week. A much smaller table is
 * refused at first, and believed once the larger size is two weeks out of date.
 */
export const hasShrunk = (rowCount: number, known?: KnownSize): boolean =>
  known !== undefined &&
  rowCount < known.rowCount * SMALLEST_SHARE &&
  Date.now() - known.checkedAt < DISTRUST_MS;

export function refuseShrinkage(rowCount: number, known?: KnownSize): void {
  if (hasShrunk(rowCount, known)) {
    throw new SourceError(
      'incomplete',
      `it shrank from ${known?.rowCount} to ${rowCount} rows`,
    );
  }
}
