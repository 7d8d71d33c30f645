import {
  RADIUS_M,
  WINDOW_DAYS,
  type ReportPart,
  type Tally,
} from '@city/contract';
import {formatDay} from '../../../common/dates';
import {compact} from '../../../common/lists';
import {counted, formatNumber} from '../../../common/numbers';
import type {Block} from '../model/blocks';
import {matchScope} from '../model/matchScope';
import {
  areaScope,
  NO_RECORDS,
  previewRows,
  unpublished,
  within,
} from '../model/phrases';
import type {Presenter, Reader} from '../model/presenter';
import {verdict} from './buildingHistory';
import {resultShares, visitRow} from './visitRow';

type Part = ReportPart<'rodents'>;

const NOTES = [
  'The Health Department inspects after a complaint, and block by block in some neighborhoods. A building with no inspection may still have rats.',
  'A property fails for rats when the inspector sees rats or their burrows, droppings or tracks. It can also fail for garbage, clutter or mice.',
  'A treatment is a visit to put down bait, check on it, seal holes or clean up. It is not an inspection.',
];

const sharesOf = (byResult: Tally): Block | false =>
  byResult.length > 0 && {type: 'shares', shares: resultShares(byResult)};

function ownBlocks({building, items}: Part, reader: Reader): Block[] {
  if (!building?.count) {
    return [];
  }
  const {match, count, byResult, firstVisitAt} = building;
  const since =
    firstVisitAt && count > 1
      ? ` since ${formatDay(firstVisitAt, 'MMMM yyyy')}`
      : '';
  return compact<Block>([
    {
      type: 'text',
      heading: matchScope(match, reader),
      text: `${counted(count, 'visit')} on record${since}.`,
    },
    count > 1 && sharesOf(byResult),
    previewRows(
      '',
      items.filter(({atBuilding}) => atBuilding),
      visit => visitRow(visit, reader),
    ),
  ]);
}

const nearbyBlocks = ({summary, items}: Part, reader: Reader): Block[] =>
  compact<Block>([
    {
      type: 'text',
      heading: 'Nearby',
      text:
        summary.count > 0
          ? `${counted(summary.count, 'visit')} ${within(RADIUS_M.block, reader)} in ${WINDOW_DAYS} days, this address included.`
          : `${NO_RECORDS}.`,
    },
    sharesOf(summary.byResult),
    previewRows(
      '',
      items.filter(({atBuilding, result}) => !atBuilding && result === 'rats'),
      visit => visitRow(visit, reader),
    ),
  ]);

export const rodentsPresenter: Presenter<'rodents'> = {
  order: 'closest and newest',
  row: visitRow,
  account(part, reader) {
    const {period, summary, building} = part;
    const scope = areaScope(RADIUS_M.block, reader, period);
    if (!period) {
      return unpublished(scope);
    }
    const {headline, detail} = verdict(building, reader);
    const common = {
      scope: building
        ? `${matchScope(building.match, reader)}: all years. Nearby: ${scope}`
        : scope,
      notes: NOTES,
    };
    if (summary.count === 0 && building?.count === 0) {
      return {
        ...common,
        outcome: 'none',
        headline: NO_RECORDS,
        detail: `${headline}. ${detail}`,
        brief: 'and no inspection of this address on record',
        blocks: [],
      };
    }
    return {
      ...common,
      outcome: 'found',
      headline,
      detail,
      brief:
        summary.count > 0
          ? `while ${formatNumber(summary.failedForRats)} of ${counted(summary.count, 'visit')} nearby in ${WINDOW_DAYS} days found rats`
          : undefined,
      blocks: [...ownBlocks(part, reader), ...nearbyBlocks(part, reader)],
    };
  },
};
