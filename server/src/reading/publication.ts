import type {Dataset} from '../sources/dataset.ts';
import {planOf} from './dataset-plans.ts';
import type {Inquiry} from './inquiry.ts';

/** Whether a dated dataset had no records at all when it was last checked. The city is not asked. */
export const isKnownEmpty = (
  {copies}: Inquiry,
  dataset: Dataset & Required<Pick<Dataset, 'date'>>,
): boolean =>
  copies.read(
    planOf(dataset),
    ({summary}) => summary.rowCount === 0 && !summary.span.last,
  )?.value ?? false;
