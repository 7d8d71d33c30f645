import type {CityRecord, Day} from '@city/contract';
import {isFrozenOn, type Dataset} from '../sources/dataset.ts';
import {planOf} from './dataset-plans.ts';
import {holdsNothing} from './dataset-summary.ts';
import type {Inquiry} from './inquiry.ts';

/** A dataset whose extent is checked in the background: a dated or a copied one. */
export type Measured = Dataset &
  (Required<Pick<Dataset, 'date'>> | Required<Pick<Dataset, 'copy'>>);

/** Whether a dataset had no records at all when it was last checked. The city is not asked. */
export const isKnownEmpty = ({copies}: Inquiry, dataset: Measured): boolean =>
  copies.read(planOf(dataset), ({summary}) => holdsNothing(summary))?.value ??
  false;

/** The day of a dataset's newest record when it was last checked. The city is not asked. */
export const lastKnownDay = (
  {copies}: Inquiry,
  dataset: Measured,
): Day | undefined =>
  copies.read(planOf(dataset), ({summary}) => summary.span.last)?.value;

/** Whether a dataset is empty or frozen, so that it says nothing of today. The city is not asked. */
export const isKnownSilent = (inquiry: Inquiry, dataset: Measured): boolean =>
  isKnownEmpty(inquiry, dataset) ||
  isFrozenOn(inquiry.today, dataset, lastKnownDay(inquiry, dataset));

/** The names of those that are known to be empty, and gave none of these records. */
export const unpublishedAmong = (
  inquiry: Inquiry,
  datasets: Measured[],
  records: CityRecord[],
): string[] =>
  datasets
    .filter(
      dataset =>
        isKnownEmpty(inquiry, dataset) &&
        !records.some(({datasetId}) => datasetId === dataset.id),
    )
    .map(({name}) => name);

/** Whether a dataset without dates has any row at all, which tells "none here" from "not published". */
export async function isPublished(
  inquiry: Inquiry,
  dataset: Dataset,
): Promise<boolean | undefined> {
  const rows = await inquiry.lookUp(dataset, {limit: 1});
  return rows && rows.length > 0;
}
