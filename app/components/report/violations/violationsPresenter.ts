import type {BuildingMatch, ReportPart} from '@city/contract';
import {compact, dotted} from '../../../common/lists';
import {counted, formatNumber, plural} from '../../../common/numbers';
import type {Block} from '../model/blocks';
import {matchScope} from '../model/matchScope';
import {unpublished} from '../model/phrases';
import type {Account, Presenter} from '../model/presenter';
import {buildingHistory} from './buildingHistory';
import {openViolations, orMore} from './openViolations';
import {NOT_COVERED} from './publicHousing';
import {vacateWarning} from './vacateOrders';
import {violationRow} from './violationRow';

type Part = ReportPart<'violations'>;
type Lead = Pick<
  Account,
  'outcome' | 'count' | 'headline' | 'detail' | 'brief'
>;

const MATCH_NOTES: Record<BuildingMatch, string> = {
  building:
    'Records are matched by the city’s number for this building, so other buildings on its lot are left out.',
  lot: 'This address has no building number, so the records are those of every building on its lot.',
  distance:
    'No building is known at this spot, so the records are matched by distance and can be a neighbor’s.',
};

const NOTES = [
  'A violation stays open until the city accepts that it is fixed, so an old one may have been repaired. Problems that nobody reported are not listed.',
  '“Immediate hazard” is the city’s class C or class 1, “Hazardous” its class B or 2, and “Minor” its class A or 3. Orders, and most buildings department violations, have no class.',
];

function lead(part: Part, vacated: boolean): Lead {
  const {
    count,
    closedCount,
    byHazard: {immediate},
  } = part.summary;
  const {isPublicHousing, publicHousingViolations: inspected} = part.history;
  const detail = compact([
    immediate > 0 &&
      `${orMore(part, counted(immediate, 'is', 'are'))} immediately hazardous.`,
    closedCount > 0 &&
      `${orMore(part, counted(closedCount, 'closed violation is', 'closed violations are'))} on file.`,
  ]).join(' ');
  if (count > 0) {
    const urgent =
      immediate > 0 &&
      `${orMore(part, formatNumber(immediate)).toLowerCase()} immediately hazardous`;
    return {
      outcome: 'found',
      count,
      headline: plural(count, 'open violation'),
      detail,
      brief: compact([
        urgent,
        isPublicHousing && 'but public housing is only partly covered',
      ]).join(', '),
    };
  }
  if (isPublicHousing) {
    return {
      outcome: 'uncovered',
      headline: 'Public housing is not covered',
      detail: 'The buildings department lists no open violations.',
      brief:
        typeof inspected === 'object' && inspected.count > 0
          ? `but court-ordered inspections found ${counted(inspected.count, 'violation')}`
          : undefined,
    };
  }
  if (part.unpublished.length > 0) {
    return unpublished('');
  }
  const [caveat] = compact([
    vacated && 'but a vacate order is in force',
    isPublicHousing === undefined && 'but public housing could not be checked',
  ]);
  return {
    outcome: 'none',
    headline: 'No open violations',
    detail,
    brief: caveat,
  };
}

export const violationsPresenter: Presenter<'violations'> = {
  order: 'most serious',
  row: violationRow,
  account(part, reader) {
    const warning = vacateWarning(part.history.vacateOrders, part.match);
    return {
      ...lead(part, warning !== undefined),
      scope: dotted(matchScope(part.match, reader), 'Violations of any age'),
      warning,
      blocks: compact<Block>([
        part.history.isPublicHousing && {
          type: 'notice',
          tone: 'neutral',
          text: NOT_COVERED,
        },
        part.unpublished.length > 0 && {
          type: 'notice',
          tone: 'neutral',
          text: `Not published yet: ${part.unpublished.join('; ')}.`,
        },
        ...openViolations(part, reader),
        ...buildingHistory(part.history, reader),
      ]),
      notes: [MATCH_NOTES[part.match], ...NOTES],
    };
  },
};
