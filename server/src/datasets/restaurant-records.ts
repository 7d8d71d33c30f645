import {dayOf, type Day, type RestaurantRecord} from '@city/contract';
import {toInstant, today} from '../common/calendar.ts';
import {compareText, groupBy} from '../common/collections.ts';
import {streetAddress} from '../common/street-address.ts';
import {titleCase} from '../common/text.ts';
import type {Row} from '../sources/dataset.ts';
import {pointOf} from '../sources/position.ts';
import {findingName} from './restaurant-findings.ts';
import {restaurantInspections} from './restaurants.source.ts';

type Line = Row<typeof restaurantInspections>;

const ABC_EATS = 'https://a816-health.nyc.gov/ABCEatsRestaurants/#!/Search/';
const CLOSING = /^Establishment (re-)?closed/i;
const REOPENING = /^Establishment re-opened/i;

/** N, "not yet graded", leaves any earlier card in the window. */
const GRADES = new Map<string | undefined, RestaurantRecord['grade']>([
  ['A', 'A'],
  ['B', 'B'],
  ['C', 'C'],
  ['P', 'pending'],
  ['Z', 'pending'],
]);

const dayOfLine = (line: Line | undefined): Day | undefined =>
  line?.inspection_date && dayOf(line.inspection_date);

function lastClosure(
  history: Line[],
  lastInspected: Day | undefined,
): Pick<RestaurantRecord, 'status' | 'closedOn' | 'reopenedOn'> {
  const [closedOn, reopenedOn] = [CLOSING, REOPENING].map(event =>
    dayOfLine(history.find(({action = ''}) => event.test(action))),
  );
  if (!closedOn) {
    return {};
  }
  if (reopenedOn && reopenedOn >= closedOn) {
    return {closedOn, reopenedOn};
  }
  // A later inspection that did not close it again found it open.
  return {
    closedOn,
    status: compareText(lastInspected, closedOn) > 0 ? undefined : 'closed',
  };
}

function restaurantRecord(
  lines: [Line, ...Line[]],
  now: Day,
): RestaurantRecord {
  // The city dates a restaurant that it has not yet inspected 1900.
  const history = lines
    .filter(({inspection_date: at = ''}) => at > '1901' && dayOf(at) <= now)
    .sort((a, b) => compareText(b.inspection_date, a.inspection_date));
  // A visit with no score only checked signs or paperwork, and must not hide what the kitchen's found.
  const last = history.find(({score}) => score !== undefined) ?? history[0];
  const graded = history.find(({grade}) => GRADES.has(grade));
  const critical = history
    .filter(
      line =>
        line.inspection_date === last?.inspection_date &&
        line.critical_flag === 'Critical',
    )
    .map(line => findingName(line.violation_code));
  const about = history[0] ?? lines[0];
  return {
    id: `restaurant-${about.camis}`,
    datasetId: restaurantInspections.id,
    kind: 'restaurants',
    title: titleCase(about.dba ?? '') || 'Name not given',
    detail: about.cuisine_description,
    address: streetAddress(about.building, about.street),
    date: last?.inspection_date && toInstant(last.inspection_date),
    grade: GRADES.get(graded?.grade),
    gradedOn: dayOfLine(graded),
    points: last?.score,
    critical: [...new Set(critical)].sort(),
    ...lastClosure(history, dayOfLine(last)),
    ...pointOf(restaurantInspections.position, lines[0]),
    sourceUrl: ABC_EATS + encodeURIComponent(about.camis),
  };
}

/** One record a restaurant. It needs all of each one's rows, since a grade can be years old. */
export function restaurantRecords(rows: Line[]): RestaurantRecord[] {
  const now = today();
  return Array.from(groupBy(rows, row => row.camis).values(), lines =>
    restaurantRecord(lines, now),
  );
}
