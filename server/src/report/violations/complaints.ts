import type {Day, HousingComplaints, Period} from '@city/contract';
import {isDuring, windowEnding} from '../../common/calendar.ts';
import {tally, uniqueBy} from '../../common/collections.ts';
import {sentenceCase} from '../../common/text.ts';
import {housingComplaints} from '../../datasets/housing-complaints.source.ts';
import type {Row} from '../../sources/dataset.ts';
import {during, equals, or, type Condition} from '../../sources/soql.ts';

/** One problem. A complaint can list several. */
type Problem = Row<typeof housingComplaints>;

const HEAT = 'Heat and hot water';
const TYPES = new Map([
  ['HEAT/HOT WATER', HEAT],
  ['UNSANITARY CONDITION', 'Pests, mold or garbage'],
  ['PAINT/PLASTER', 'Paint and plaster'],
  ['DOOR/WINDOW', 'Doors and windows'],
  ['FLOORING/STAIRS', 'Floors and stairs'],
  ['ELECTRIC', 'Electrical'],
]);

const typeOf = ({major_category = 'GENERAL'}: Problem): string =>
  TYPES.get(major_category) ?? sentenceCase(major_category);

const complaintsIn = (problems: Problem[]): number =>
  new Set(problems.map(({complaint_id}) => complaint_id)).size;

/** The months in which the law requires heat. */
const winterOf = (startYear: number): Period => ({
  from: `${startYear}-10-01`,
  to: `${startYear + 1}-05-31`,
});

/** The years in which the last two whole winters began, after that of one under way. */
function winterYears(last: Day): number[] {
  const begun = [0, 1, 2, 3]
    .map(back => Number(last.slice(0, 4)) - back)
    .filter(year => winterOf(year).from <= last);
  const underWay = begun.filter(year => winterOf(year).to > last);
  return begun.slice(0, underWay.length + 2);
}

/** It names the last day, so that a reply cached before then is never counted as reaching it. */
export function recentOrOpen(last: Day): Condition {
  const {received_date, complaint_status} = housingComplaints.columns;
  const {from} = winterOf(Math.min(...winterYears(last)));
  return or(
    during(received_date, {from, to: last}),
    equals(complaint_status, 'OPEN'),
  );
}

export function countComplaints(
  problems: Problem[],
  last: Day,
): HousingComplaints {
  const period = windowEnding(last, 365);
  const receivedIn = (days: Period): Problem[] =>
    problems.filter(({received_date}) => isDuring(received_date, days));
  const recent = receivedIn(period);
  return {
    period,
    count: complaintsIn(recent),
    byType: tally(
      uniqueBy(recent, problem => problem.complaint_id + typeOf(problem)),
      typeOf,
    ),
    openCount: complaintsIn(
      problems.filter(({complaint_status}) => complaint_status === 'OPEN'),
    ),
    winters: winterYears(last).map(startYear => ({
      startYear,
      ended: winterOf(startYear).to <= last,
      count: complaintsIn(
        receivedIn(winterOf(startYear)).filter(
          problem => typeOf(problem) === HEAT,
        ),
      ),
    })),
  };
}
