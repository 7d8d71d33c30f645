import type {Day} from '@city/contract';
import type {Span} from '../sources/dataset.ts';
import {hasShrunk, type KnownSize} from './shrinkage.ts';

/** How whole a dataset that is asked live is. */
type Fullness = {
  /** Its size when it last looked whole. */
  fullSize?: KnownSize;
  /** So much of it is missing that finding nothing in it proves nothing. */
  shrunk?: boolean;
  /** When it last filled up again. Replies from before then are of no use. */
  refilledAt?: number;
};

export type DatasetSummary = Fullness & {
  span: Span;
  updatedOn?: Day;
  /** The rows in its local copy. */
  rowCount: number;
};

export const holdsNothing = ({rowCount, span}: DatasetSummary): boolean =>
  rowCount === 0 && !span.first && !span.last;

export function fullnessOf(rowCount: number, before: Fullness = {}): Fullness {
  const {fullSize, shrunk, refilledAt} = before;
  if (hasShrunk(rowCount, fullSize)) {
    return {fullSize, shrunk: true};
  }
  const refilled = shrunk || (fullSize?.rowCount === 0 && rowCount > 0);
  return {
    fullSize: {rowCount, checkedAt: Date.now()},
    refilledAt: refilled ? Date.now() : refilledAt,
  };
}
