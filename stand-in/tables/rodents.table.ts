import type {Point} from '@city/contract';
import {BUILDINGS, CLEAN, TROUBLED, type Building} from '../city/buildings.ts';
import {clockTime, daysAgo, stamp} from '../city/days.ts';
import type {Generation, PortalRow, Table} from '../portal/table.ts';

type Step = [daysLater: number, type: string, result: string];

const RATS = 'Failed for Rat Activity';
const PASSED: Step[] = [[0, 'Initial', 'Passed']];
const UNTIDY: Step[] = [
  [0, 'Initial', 'Failed for Other Reason'],
  [21, 'Compliance', 'Passed'],
];
const CURED: Step[] = [
  [0, 'Initial', RATS],
  [18, 'Compliance', 'Passed'],
];
const INFESTED: Step[] = [
  [0, 'Initial', `${RATS} and Other Reason`],
  [19, 'Compliance', RATS],
  [30, 'Treatments', 'Bait applied'],
  [44, 'Treatments', 'Monitoring visit'],
  [58, 'Stoppage', 'Stoppage done'],
];

const LAG_DAYS = 2;
const HISTORY_DAYS = 900;
export const LAST_VISIT_DAY: string = daysAgo(LAG_DAYS);

let serial = 7_000_000;

export const visitRow = (
  {lat, lon, bin, bbl, houseNumber, street}: Point & Partial<Building>,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  job_id: `PC${serial++}`,
  inspection_date: stamp(day, '10:30:00'),
  inspection_type: 'Initial',
  result: 'Passed',
  house_number: houseNumber,
  street_name: street,
  bin,
  bbl,
  latitude: lat,
  longitude: lon,
  ...cells,
});

function* generate({random, scale}: Generation): Iterable<PortalRow> {
  const days = Array.from({length: HISTORY_DAYS}, (_, age) =>
    daysAgo(LAG_DAYS + age),
  );
  let job = 8_000_000;

  /** The visits of one case, as far as they have happened. */
  function visits(building: Building, age: number, steps: Step[]): PortalRow[] {
    const job_id = `PC${job++}`;
    return steps.flatMap<PortalRow>(([daysLater, inspection_type, result]) => {
      const day = days[age - daysLater];
      const time = clockTime(
        random.integer({min: 8, max: 15}),
        random.integer({min: 0, max: 59}),
      );
      return day
        ? visitRow(building, day, {
            job_id,
            inspection_date: stamp(day, time),
            inspection_type,
            result,
          })
        : [];
    });
  }

  for (const building of BUILDINGS) {
    const {bustle} = building.neighbourhood;
    const cases =
      building.condition === 'ordinary'
        ? Math.round(random.floating({min: 0, max: 3.5}) * bustle * scale)
        : 0;
    for (let left = cases; left > 0; left--) {
      yield* visits(
        building,
        random.integer({min: 0, max: HISTORY_DAYS - 1}),
        random.weighted(
          [PASSED, UNTIDY, CURED, INFESTED],
          [70, 8, 10 * bustle, 7 * bustle],
        ),
      );
    }
  }
  for (const age of [36, 240, 610]) {
    yield* visits(TROUBLED, age, INFESTED);
  }
  yield* visits(TROUBLED, 820, CURED);
  yield* visits(CLEAN, 0, PASSED);
}

export const rodentsTable: Table = {
  id: 'p937-wjvj',
  columns: {
    job_id: 'text',
    inspection_date: 'calendar_date',
    inspection_type: 'text',
    result: 'text',
    house_number: 'text',
    street_name: 'text',
    bin: 'text',
    bbl: 'number',
    latitude: 'number',
    longitude: 'number',
  },
  generate,
};
