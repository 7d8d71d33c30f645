import type {Point} from '@city/contract';
import {CURBS} from '../city/curbs.ts';
import {daysAgo, stamp} from '../city/days.ts';
import type {Generation, PortalRow, Table} from '../portal/table.ts';

const LAG_DAYS = 4;
const HISTORY_DAYS = 60;
const FACTORS = [
  'Unspecified',
  'Unspecified',
  'Driver Inattention/Distraction',
  'Driver Inattention/Distraction',
  'Failure to Yield Right-of-Way',
  'Following Too Closely',
  'Unsafe Speed',
];

let serial = 4_800_000;

export const collisionRow = (
  {lat, lon}: Point,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  collision_id: serial++,
  crash_date: stamp(day),
  crash_time: '8:05',
  number_of_persons_injured: 0,
  number_of_persons_killed: 0,
  contributing_factor_vehicle_1: 'Unspecified',
  latitude: lat,
  longitude: lon,
  ...cells,
});

function* generate({random, scale}: Generation): Iterable<PortalRow> {
  const upTo = (max: number): number => random.integer({min: 0, max});
  let id = 4_900_000;
  for (const curb of CURBS) {
    const count = curb.neighbourhood.bustle * random.floating({min: 0, max: 1});
    for (let left = Math.round(count * scale); left > 0; left--) {
      yield collisionRow(curb.at(0), daysAgo(LAG_DAYS + upTo(HISTORY_DAYS)), {
        collision_id: id++,
        crash_time: `${upTo(23)}:${upTo(5)}${upTo(9)}`,
        number_of_persons_injured: random.weighted([0, 1, 2], [12, 7, 1]),
        contributing_factor_vehicle_1: random.pickone(FACTORS),
        on_street_name: curb.street,
        off_street_name: curb.from,
      });
    }
  }
}

export const collisionsTable: Table = {
  id: 'h9gi-nx95',
  columns: {
    collision_id: 'number',
    crash_date: 'calendar_date',
    crash_time: 'text',
    number_of_persons_injured: 'number',
    number_of_persons_killed: 'number',
    contributing_factor_vehicle_1: 'text',
    on_street_name: 'text',
    off_street_name: 'text',
    cross_street_name: 'text',
    latitude: 'number',
    longitude: 'number',
  },
  generate,
};
