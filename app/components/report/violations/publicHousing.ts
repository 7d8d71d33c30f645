import type {BuildingHistory, PublicHousingViolations} from '@city/contract';
import {formatDay} from '../../../common/dates';
import {dotted} from '../../../common/lists';
import {formatNumber} from '../../../common/numbers';
import type {RowView} from '../model/blocks';
import {extraRow, tallyFacts, type Finding} from './extraRow';

export const NOT_COVERED =
  'Public housing is left out of the city’s housing violation and complaint lists, so few or none here says nothing about its condition.';

const describe = ({
  count,
  immediate,
  development,
  latestAt,
  byTopic,
}: PublicHousingViolations): Finding => ({
  subtitle: dotted(
    `${count > 0 ? formatNumber(count) : 'None'} from court-ordered inspections`,
    immediate > 0 && `${formatNumber(immediate)}\u00a0immediately hazardous`,
  ),
  meta:
    count > 0
      ? dotted(development, latestAt && `Latest on ${formatDay(latestAt)}`)
      : 'It may never have been inspected',
  details: tallyFacts(byTopic),
});

/** Nothing for a building that is known to be private. */
export const publicHousingRow = ({
  isPublicHousing,
  publicHousingViolations,
}: BuildingHistory): RowView | false =>
  isPublicHousing !== false &&
  extraRow(
    {
      title: 'Public housing violations',
      about:
        'Inspectors visit public housing when a housing court asks. The city does not say which of these are fixed, so they are not in the count of open violations.',
    },
    isPublicHousing && publicHousingViolations,
    describe,
  );
