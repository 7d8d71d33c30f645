import type {ReportPart, SectionKind} from '@city/contract';
import type {Units} from '../../../common/numbers';
import type {Block, RowView} from './blocks';

/** Everything besides the data that wording may depend on. `now` is in epoch milliseconds. */
export type Reader = {units: Units; now: number};

/** `none`: the source covers this place and has nothing. `uncovered`: it says nothing about such a place. */
export type Outcome = 'found' | 'none' | 'unpublished' | 'uncovered';

/** What a section says of the data that it got. What failed is added by `presentSection`. */
export type Account = {
  outcome: Outcome;
  /** The large figure before the headline. It becomes "At least N" if a main source failed. */
  count?: number;
  /** "open violations" after a count; otherwise a phrase that stands alone. */
  headline: string;
  /** A sentence under the headline. */
  detail?: string;
  /** What follows the headline, after a comma, in one-line summaries. */
  brief?: string;
  /** So urgent that it is shown above the whole report. */
  warning?: string;
  /** The period, and the radius or kind of match. */
  scope: string;
  blocks: Block[];
  /** Caveats: what is left out, and what the figures do not mean. */
  notes: string[];
};

/** A section's wording. It is pure, and imports nothing from React Native. */
export type Presenter<K extends SectionKind> = {
  /** Completes "the 500 … of 1,155". */
  order: string;
  account(part: ReportPart<K>, reader: Reader): Account;
  row(item: ReportPart<K>['items'][number], reader: Reader): RowView;
};
