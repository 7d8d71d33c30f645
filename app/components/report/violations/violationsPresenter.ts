import type {BuildingMatch, ReportPart} from '@city/contract';
import {compact, dotted, listed} from '../../../common/lists';
import {counted, formatNumber, plural} from '../../../common/numbers';
import type {Block} from '../model/blocks';
import {matchScope, widerThanBuilding} from '../model/matchScope';
import {unpublished} from '../model/phrases';
import type {Account, Presenter, Reader} from '../model/presenter';
import {orMore} from '../model/sourceLines';
import {buildingHistory} from './buildingHistory';
import {openViolations} from './openViolations';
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

/** What the count alone would hide from someone who reads only its line. */
function caveats({history, unassigned, summary}: Part): string | false {
  const {vacateOrders, isPublicHousing} = history;
  const unchecked = compact([
    !Array.isArray(vacateOrders) && 'vacate orders',
    isPublicHousing === undefined && 'public housing',
  ]);
  const all = compact([
    Array.isArray(vacateOrders) &&
      vacateOrders.some(({inForce}) => inForce) &&
      'a vacate order is in force',
    unassigned &&
      `the lot has ${formatNumber(unassigned)} that may be this building’s`,
    isPublicHousing && 'public housing is only partly covered',
    unchecked.length > 0 && `${listed(unchecked)} could not be checked`,
  ]);
  const turn = summary.count > 0 ? 'and' : 'but';
  return all.length > 0 && `${turn} ${all.join(', and ')}`;
}

function lead(part: Part, reader: Reader): Lead {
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
  const limits = [widerThanBuilding(part.match, reader), caveats(part)];
  if (count > 0) {
    const urgent =
      immediate > 0 &&
      `${orMore(part, formatNumber(immediate)).toLowerCase()} immediately hazardous`;
    return {
      outcome: 'found',
      count,
      headline: plural(count, 'open violation'),
      detail,
      brief: compact([urgent, ...limits]).join(', '),
    };
  }
  if (part.unpublished?.length) {
    return unpublished('');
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
  return {
    outcome: 'none',
    headline: part.unassigned
      ? 'No open violations name this building'
      : 'No open violations',
    detail,
    brief: compact(limits).join(', '),
  };
}

export const violationsPresenter: Presenter<'violations'> = {
  order: 'most serious',
  row: violationRow,
  account(part, reader) {
    const {unassigned, unpublished: empty = []} = part;
    return {
      ...lead(part, reader),
      scope: dotted(matchScope(part.match, reader), 'Violations of any age'),
      warning: vacateWarning(part.history.vacateOrders, part.match),
      blocks: compact<Block>([
        part.history.isPublicHousing && {
          type: 'notice',
          tone: 'neutral',
          text: NOT_COVERED,
        },
        unassigned && {
          type: 'notice',
          tone: 'caution',
          text: `Not counted: ${counted(unassigned, 'open housing violation')} that the city lists on this lot without saying in which building.`,
        },
        empty.length > 0 && {
          type: 'notice',
          tone: 'neutral',
          text: `Not published yet: ${empty.join('; ')}.`,
        },
        ...openViolations(part, reader),
        ...buildingHistory(part.history, reader),
      ]),
      notes: [MATCH_NOTES[part.match], ...NOTES],
    };
  },
};
