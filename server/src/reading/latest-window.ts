import {windowEnding} from '../common/calendar.ts';
import type {Dataset} from '../sources/dataset.ts';
import {
  and,
  during,
  type Condition,
  type RowOf,
  type Selection,
} from '../sources/soql.ts';
import type {Inquiry} from './inquiry.ts';

/** The whole city's rows in the window that ends on a dataset's newest record. */
export async function latestWindow<S extends Selection>(
  inquiry: Inquiry,
  dataset: Dataset & Required<Pick<Dataset, 'date'>>,
  {columns, where}: {columns: S; where?: Condition},
): Promise<RowOf<S>[] | undefined> {
  const span = await inquiry.span(dataset);
  if (!span?.last) {
    return span && [];
  }
  return inquiry.select(dataset, columns, {
    where: and(during(dataset.date, windowEnding(span.last)), where),
  });
}
