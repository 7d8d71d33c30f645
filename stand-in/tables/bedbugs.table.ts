import {TROUBLED, type Building} from '../city/buildings.ts';
import {daysAgo, stamp} from '../city/days.ts';
import {RENTALS, whereItStands} from '../city/upkeep.ts';
import type {PortalRow, Table} from '../portal/table.ts';

/** Owners file in December for the year that ended in October. */
export const bedbugRow = (
  building: Building,
  year: number,
  cells: PortalRow = {},
): PortalRow => ({
  building_id: building.bin,
  ...whereItStands(building),
  of_dwelling_units: building.homes,
  infested_dwelling_unit_count: 0,
  eradicated_unit_count: 0,
  re_infested_dwelling_unit: 0,
  filing_date: stamp(`${year}-12-10`),
  filling_period_end_date: stamp(`${year}-10-31`),
  ...cells,
});

const LAST_YEAR = Number(daysAgo(365).slice(0, 4));

export const bedbugTable: Table = {
  id: 'wz6d-d3jb',
  columns: {
    building_id: 'text',
    bin: 'text',
    bbl: 'text',
    latitude: 'text',
    longitude: 'text',
    of_dwelling_units: 'number',
    infested_dwelling_unit_count: 'number',
    eradicated_unit_count: 'number',
    re_infested_dwelling_unit: 'number',
    filing_date: 'calendar_date',
    filling_period_end_date: 'calendar_date',
  },
  generate: ({random}) =>
    RENTALS.flatMap(building =>
      [0, 1, 2].map(back => {
        const unlucky =
          building.condition === 'ordinary' && random.bool({likelihood: 6});
        const infested = building === TROUBLED ? 5 - 2 * back : Number(unlucky);
        return bedbugRow(building, LAST_YEAR - back, {
          infested_dwelling_unit_count: infested,
          eradicated_unit_count: Math.ceil(infested / 2),
        });
      }),
    ),
};
