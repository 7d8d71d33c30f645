import {planOf} from '../../reading/dataset-plans.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import type {Dataset, Span} from '../../sources/dataset.ts';

/** As last measured in the background: measuring millions of rows is too slow to wait for. */
export const knownSpan = (
  inquiry: Inquiry,
  dataset: Dataset,
): Span | undefined =>
  inquiry.copies.read(planOf(dataset), ({summary}) => summary.span)?.value;

/** Whether a dataset with a `date` is known to hold no record anywhere in the city. */
export function isEmpty(inquiry: Inquiry, dataset: Dataset): boolean {
  const span = knownSpan(inquiry, dataset);
  return span !== undefined && !span.first && !span.last;
}
