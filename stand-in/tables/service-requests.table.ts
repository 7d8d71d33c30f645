import type {Point} from '@city/contract';
import {BUILDINGS, TROUBLED, type Building} from '../city/buildings.ts';
import {clockTime, daysAgo, stamp} from '../city/days.ts';
import type {Generation, PortalRow, Table} from '../portal/table.ts';

type Problem = [
  inWinter: number,
  inSummer: number,
  type: string,
  agency: string,
  descriptors: string[],
];

// prettier-ignore
const PROBLEMS: Problem[] = [
  [14, 17, 'Noise - Residential', 'NYPD', ['Loud Music/Party', 'Banging/Pounding', 'Loud Talking']],
  [2, 15, 'Noise - Street/Sidewalk', 'NYPD', ['Loud Music/Party', 'Loud Talking']],
  [3, 4, 'Noise - Commercial', 'NYPD', ['Loud Music/Party']],
  [1, 3, 'Noise - Vehicle', 'NYPD', ['Car/Truck Music', 'Engine Idling']],
  [2, 2, 'Noise', 'DEP', ['Noise: Alarms (NR3)', 'Noise, Barking Dog (NR5)']],
  [16, 16, 'Illegal Parking', 'NYPD', ['Blocked Hydrant', 'Blocked Sidewalk', 'Double Parked Blocking Traffic']],
  [6, 6, 'Blocked Driveway', 'NYPD', ['No Access', 'Partial Access']],
  [20, 1, 'HEAT/HOT WATER', 'HPD', ['ENTIRE BUILDING', 'APARTMENT ONLY']],
  [3, 4, 'UNSANITARY CONDITION', 'HPD', ['PESTS', 'MOLD']],
  [2, 2, 'PLUMBING', 'HPD', ['WATER SUPPLY', 'BASIN/SINK']],
  [2, 2, 'PAINT/PLASTER', 'HPD', ['WALL', 'CEILING']],
  [1, 3, 'Rodent', 'DOHMH', ['Rat Sighting', 'Condition Attracting Rodents']],
  [2, 3, 'Dirty Condition', 'DSNY', ['Trash']],
  [1, 2, 'Sewer', 'DEP', ['Sewer Backup (Use Comments) (SA)']],
  [3, 3, 'Street Condition', 'DOT', ['Pothole', 'Cave-in', 'Rough, Pitted or Cracked Roads']],
  [2, 1, 'Street Light Condition', 'DOT', ['Street Light Out']],
  [1, 1, 'Traffic Signal Condition', 'DOT', ['Controller']],
  [1, 1, 'Sidewalk Condition', 'DOT', ['Broken Sidewalk']],
  [0.4, 0.4, 'Curb Condition', 'DOT', ['Broken Curb']],
  [0.2, 0.2, 'Highway Condition', 'DOT', ['Pothole - Highway']],
];
const INDOORS = PROBLEMS.filter(([, , , agency]) => agency === 'HPD');

// An hour is listed as often as it should be drawn.
// prettier-ignore
const NOISY_HOURS = [0, 0, 0, 1, 1, 2, 3, 5, 7, 9, 11, 13, 15, 16, 17, 18, 19, 20, 21, 21, 22, 22, 22, 23, 23, 23];
const WAKING_HOURS = Array.from({length: 17}, (_, index) => index + 7);

const LAG_DAYS = 2;
const HISTORY_DAYS = 400;
export const LAST_REQUEST_DAY: string = daysAgo(LAG_DAYS);

let serial = 60_000_000;

export const requestRow = (
  {lat, lon}: Point,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  unique_key: serial++,
  created_date: stamp(day, '12:00:00'),
  complaint_type: 'Noise - Residential',
  descriptor: 'Banging/Pounding',
  status: 'Open',
  agency: 'NYPD',
  latitude: lat,
  longitude: lon,
  ...cells,
});

/** For each month, the problems repeated by how common they are then. */
const seasonal = (problems: Problem[]): Problem[][] =>
  Array.from({length: 12}, (_, month) => {
    const summer = 1 - Math.abs(month - 6) / 6;
    return problems.flatMap(problem => {
      const weight = problem[0] * (1 - summer) + problem[1] * summer;
      return Array<Problem>(Math.round(weight * 5)).fill(problem);
    });
  });

function* generate({random, scale}: Generation): Iterable<PortalRow> {
  const days = Array.from({length: HISTORY_DAYS}, (_, age) =>
    daysAgo(LAG_DAYS + age),
  );
  const below = (limit: number): number =>
    random.integer({min: 0, max: limit - 1});
  let key = 68_000_000;

  function* about(
    building: Building,
    byMonth: Problem[][],
    tries: number,
  ): Iterable<PortalRow> {
    const busiest = Math.max(...byMonth.map(({length}) => length));
    for (let left = Math.round(tries * scale); left > 0; left--) {
      const age = below(HISTORY_DAYS);
      const day = days[age] as string;
      // A quieter month has a shorter list, so more of its tries miss.
      const problem = byMonth[Number(day.slice(5, 7)) - 1]?.[below(busiest)];
      if (!problem) {
        continue;
      }
      const [, , type, agency, descriptors] = problem;
      const hours = type.startsWith('Noise') ? NOISY_HOURS : WAKING_HOURS;
      const time = clockTime(random.pickone(hours), below(60));
      const closedOn = days[age - 1 - (agency === 'NYPD' ? 0 : below(20))];
      yield requestRow(building, day, {
        unique_key: key++,
        created_date: stamp(day, time),
        closed_date: closedOn && stamp(closedOn, '08:20:00'),
        status: closedOn ? 'Closed' : random.pickone(['Open', 'In Progress']),
        complaint_type: type,
        descriptor: random.pickone(descriptors),
        agency,
        incident_address: `${building.houseNumber} ${building.street}`,
        street_name: building.street,
      });
    }
  }

  const anything = seasonal(PROBLEMS);
  for (const building of BUILDINGS) {
    if (building.condition !== 'clean') {
      const tries = building.neighbourhood.bustle * (4 + below(27));
      yield* about(building, anything, tries);
    }
  }
  yield* about(TROUBLED, seasonal(INDOORS), 260);
}

export const serviceRequestsTable: Table = {
  id: 'erm2-nwe9',
  columns: {
    unique_key: 'text',
    created_date: 'calendar_date',
    closed_date: 'calendar_date',
    complaint_type: 'text',
    descriptor: 'text',
    status: 'text',
    agency: 'text',
    incident_address: 'text',
    street_name: 'text',
    latitude: 'number',
    longitude: 'number',
  },
  generate,
};
