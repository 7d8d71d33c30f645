import type {Dataset} from '../sources/dataset.ts';
import type {Inquiry} from './inquiry.ts';

/** Whether a dataset without dates has any row at all, which tells "none here" from "not published". */
export async function isPublished(
  inquiry: Inquiry,
  dataset: Dataset,
): Promise<boolean | undefined> {
  const rows = await inquiry.lookUp(dataset, {limit: 1});
  return rows && rows.length > 0;
}
