import type {ReportPart} from '@city/contract';
import type {Fact} from '../model/blocks';

/** The top of a report in words, for the screen and for exports. */
export type OverviewView = {
  neighborhood?: string;
  /** Year built, floors and homes. */
  facts: Fact[];
  /** Says when the facts are a whole lot's, or could not be checked. */
  note?: string;
};

/** Without a part, it says that the facts could not be checked. */
export const presentOverview = (
  _part?: ReportPart<'overview'>,
): OverviewView => ({facts: [], note: 'Building facts could not be checked.'});
