import {TROUBLED, type Building} from '../city/buildings.ts';
import {daysAgo, stamp} from '../city/days.ts';
import {befallen, whereItStands} from '../city/upkeep.ts';
import type {PortalRow, Table} from '../portal/table.ts';

const ALL_YEAR = [
  'UNSANITARY CONDITION',
  'PLUMBING',
  'PAINT/PLASTER',
  'WATER LEAK',
  'DOOR/WINDOW',
];

let serial = 15_000_000;

export const housingComplaintRow = (
  building: Building,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  complaint_id: serial++,
  ...whereItStands(building),
  complaint_status: 'CLOSE',
  major_category: 'HEAT/HOT WATER',
  received_date: stamp(day, '08:15:00'),
  ...cells,
});

export const housingComplaintTable: Table = {
  id: 'ygpa-z7cr',
  columns: {
    complaint_id: 'number',
    bin: 'number',
    bbl: 'number',
    latitude: 'number',
    longitude: 'number',
    complaint_status: 'text',
    major_category: 'text',
    received_date: 'calendar_date',
  },
  generate(generation) {
    const {random} = generation;
    const reported = [
      ...Array<Building>(150).fill(TROUBLED),
      ...befallen(0.15, generation),
    ];
    return reported.map((building, index) => {
      const age = random.integer({min: 1, max: 1000});
      const day = daysAgo(age);
      const cold = /-(1[0-2]|0[1-3])-/.test(day);
      return housingComplaintRow(building, day, {
        complaint_id: 14_000_000 + index,
        complaint_status: age < 20 ? 'OPEN' : 'CLOSE',
        major_category:
          cold && random.bool({likelihood: 70})
            ? 'HEAT/HOT WATER'
            : random.pickone(ALL_YEAR),
      });
    });
  },
};
