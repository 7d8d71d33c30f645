import type {Lot, ReportPart} from '@city/contract';
import {compact} from '../../../common/lists';
import {formatNumber, plural} from '../../../common/numbers';
import type {Fact} from '../model/blocks';

/** The top of a report in words, for the screen and for exports. */
export type OverviewView = {
  neighborhood?: string;
  /** Year built, floors and homes. */
  facts: Fact[];
  /** Says when the facts are a whole lot's, or could not be checked. */
  note?: string;
};

function describeLot({
  yearBuilt,
  floors,
  homes,
  buildings = 1,
  publicHousing,
}: Lot): OverviewView {
  const several = buildings > 1;
  const facts = compact<Fact>([
    yearBuilt && {label: 'Year built', value: String(yearBuilt)},
    floors && {
      label: plural(floors, 'Floor'),
      value: `${several ? 'Up to ' : ''}${formatNumber(floors)}`,
    },
    homes && {
      label: several ? 'Homes on lot' : plural(homes, 'Home'),
      value: formatNumber(homes),
    },
  ]);
  const sentences = compact([
    several &&
      facts.length > 0 &&
      `These figures are for the whole lot, which has ${formatNumber(buildings)} buildings.`,
    homes === 0
      ? 'The city’s tax records list no homes on this lot.'
      : facts.length === 0 &&
        'The city’s tax records give no figures for this lot.',
    publicHousing && 'The lot belongs to the city’s Housing Authority (NYCHA).',
  ]);
  return {facts, note: sentences.join(' ') || undefined};
}

/** Without a part, it says that the facts could not be checked. */
export function presentOverview(part?: ReportPart<'overview'>): OverviewView {
  const neighborhood = part?.neighborhood ?? undefined;
  if (part?.lot) {
    return {neighborhood, ...describeLot(part.lot)};
  }
  return {
    neighborhood,
    facts: [],
    note:
      part?.lot === null
        ? 'This spot matches no lot in the city’s tax records.'
        : 'Building facts could not be checked.',
  };
}
