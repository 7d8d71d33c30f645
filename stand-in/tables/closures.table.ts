import {CLEAN, TROUBLED} from '../city/buildings.ts';
import {CURBS, type Curb} from '../city/curbs.ts';
import {daysAgo, stamp} from '../city/days.ts';
import {lineShape, pointShape} from '../city/shapes.ts';
import type {Generation, PortalRow, Table} from '../portal/table.ts';

/** [starting, ending] in days ago. */
type Term = [number, number];
type RowMaker = (curb: Curb, term: Term, cells?: PortalRow) => PortalRow;

const MID_ROAD_M = -6;
const PURPOSES = [
  'DOT IN-HOUSE PAVING',
  'DOT IN-HOUSE MILLING',
  'OCCUPANCY OF ROADWAY AS STIPULATED',
  'PLACE EQUIPMENT OTHER THAN CRANE OR SHOV',
  'PLACE CRANE OR SHOVEL ON STREET',
  'DEP CONTRACTOR MAJOR INSTALLATION SEWER',
  'MAJOR INSTALLATION - GAS',
];

const streetCodes = ({neighbourhood, index}: Curb): string =>
  `${neighbourhood.borough.digit}${10_000 + index}`.repeat(2);

export const intersectionClosureRow: RowMaker = (
  curb,
  [starting, ending],
  cells = {},
) => ({
  the_geom: pointShape(curb.at(0, MID_ROAD_M)),
  oft: `${streetCodes(curb)}000000`,
  onstreetname: curb.street,
  fromstreetname: curb.from,
  work_start_date: stamp(daysAgo(starting)),
  work_end_date: stamp(daysAgo(ending)),
  purpose: 'DOT IN-HOUSE PAVING',
  ...cells,
});

export const blockClosureRow: RowMaker = (curb, term, cells = {}) =>
  intersectionClosureRow(curb, term, {
    the_geom: lineShape(
      curb.at(0, MID_ROAD_M),
      curb.at(curb.lengthM, MID_ROAD_M),
    ),
    oft: `${streetCodes(curb)}${curb.neighbourhood.borough.digit}20000`,
    tostreetname: curb.to,
    ...cells,
  });

function* scattered(
  row: RowMaker,
  likelihood: number,
  {random}: Generation,
): Iterable<PortalRow> {
  for (const curb of CURBS) {
    const eligible =
      'NE'.includes(curb.side) && curb.neighbourhood !== CLEAN.neighbourhood;
    if (eligible && random.bool({likelihood})) {
      const starting = random.integer({min: -10, max: 60});
      const ending = Math.min(starting, 0) - random.integer({min: 5, max: 60});
      yield row(curb, [starting, ending], {purpose: random.pickone(PURPOSES)});
    }
  }
}

const columns: Table['columns'] = {
  oft: 'number',
  onstreetname: 'text',
  fromstreetname: 'text',
  work_start_date: 'calendar_date',
  work_end_date: 'calendar_date',
  purpose: 'text',
};

export const closureTables: Table[] = [
  {
    id: 'i6b5-j7bu',
    columns: {...columns, the_geom: 'multiline', tostreetname: 'text'},
    generate: generation => [
      blockClosureRow(TROUBLED.curb, [3, -40], {
        purpose: 'PLACE CRANE OR SHOVEL ON STREET',
      }),
      ...scattered(blockClosureRow, 12, generation),
    ],
  },
  {
    id: '478a-yykk',
    columns: {...columns, the_geom: 'point'},
    generate: generation => [
      intersectionClosureRow(TROUBLED.curb, [-6, -20], {purpose: 'REPAIR GAS'}),
      ...scattered(intersectionClosureRow, 5, generation),
    ],
  },
];
