import type {Day} from '@city/contract';
import type {Dataset} from '../sources/dataset.ts';
import {planOf} from './dataset-plans.ts';
import type {Inquiry} from './inquiry.ts';

/** A dataset whose extent is checked in the background: a dated or a copied one. */
export type Measured = Dataset &
  (Required<Pick<Dataset, 'date'>> | Required<Pick<Dataset, 'copy'>>);

/** Whether a dataset had no records at all when it was last checked. The city is not asked. */
export const isKnownEmpty = ({copies}: Inquiry, dataset: Measured): boolean =>
  copies.read(
    planOf(dataset),
    ({summary: {rowCount, span}}) =>
      rowCount === 0 && !span.first && !span.last,
  )?.value ?? false;

/** The day of a dataset's newest record when it was last checked. The city is not asked. */
export const lastKnownDay = (
  {copies}: Inquiry,
  dataset: Measured,
): Day | undefined =>
  copies.read(planOf(dataset), ({summary}) => summary.span.last)?.value;

/** Whether a dataset without dates has any row at all, which tells "none here" from "not published". */
export async function isPublished(
  inquiry: Inquiry,
  dataset: Dataset,
): Promise<boolean | undefined> {
  const rows = await inquiry.lookUp(dataset, {limit: 1});
  return rows && rows.length > 0;
}
