import type {
  AlertCategory,
  AreaRecord,
  CityRecord,
  Period,
  Point,
} from '@city/contract';
import type {Inquiry} from '../reading/inquiry.ts';
import {rowsNear} from '../reading/nearby.ts';
import type {Dataset, Placed, Row} from '../sources/dataset.ts';

export type Area = {centre: Point; radiusM: number; period: Period};

/** Without `listedThrough`, a record is listed through the day of its date. */
export type FeedRecord = CityRecord & Partial<AreaRecord>;

/** How one source is read for one category. */
export type Feed = {
  key: string;
  category: AlertCategory;
  dataset: Dataset;
  /** How far behind the dataset's newest record another can still be added. */
  lookBackDays: number;
  /** Set where a reply is worth reusing. An area's own is next asked for in an hour. */
  lifetimeSec?: number;
  /** Throws the inquiry's refusal if a read fails. */
  read(inquiry: Inquiry, area: Area): Promise<FeedRecord[]>;
};

/** Reads a dataset whose rows each have a date and a position. */
export const eachRowNear =
  <D extends Placed, R extends FeedRecord>(
    dataset: D,
    asRecord: (row: Row<D>) => R,
  ) =>
  async (inquiry: Inquiry, area: Area): Promise<R[]> =>
    inquiry
      .need(await rowsNear(inquiry, dataset, area))
      .map(({row, distanceM}) => ({...asRecord(row), distanceM}));
