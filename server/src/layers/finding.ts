import {
  MAX_PINS,
  type Box,
  type CityRecord,
  type LayerScope,
} from '@city/contract';
import {windowEnding} from '../common/calendar.ts';
import type {Inquiry} from '../reading/inquiry.ts';
import type {Placed, Row} from '../sources/dataset.ts';

/** Enough to fill the map after repeats, and rows that make no pin, are dropped. */
const ROW_LIMIT = MAX_PINS * 1.5;

export type Search = {box: Box; days: number};

type Pinnable = CityRecord & {bin?: string};

/** One kind of record in a box. */
type Finding<Item = Pinnable> = {
  items: Item[];
  /** There may be more in the box. */
  cut: boolean;
  scope: LayerScope;
};

/** Gives nothing if its source failed. */
export type Finder = (
  inquiry: Inquiry,
  search: Search,
) => Promise<Finding | undefined>;

/** The newest rows in a box or, where rows have no date, a scattering of them. */
export async function firstRows<D extends Placed>(
  inquiry: Inquiry,
  dataset: D,
  box: Box,
  scope: LayerScope,
): Promise<Finding<Row<D>> | undefined> {
  const {period} = scope;
  const items = await inquiry.lookUp(dataset, {box, period, limit: ROW_LIMIT});
  return items && {items, cut: items.length >= ROW_LIMIT, scope};
}

/** The window ends on the day of the dataset's newest record. */
export async function rowsInWindow<D extends Placed>(
  inquiry: Inquiry,
  dataset: D,
  {box, days}: Search,
): Promise<Finding<Row<D>> | undefined> {
  const span = await inquiry.span(dataset);
  if (!span?.last) {
    return span && {items: [], cut: false, scope: {published: false}};
  }
  const period = windowEnding(span.last, days);
  return firstRows(inquiry, dataset, box, {published: true, period});
}
