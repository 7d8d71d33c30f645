import {daysAgo, stamp} from '../city/days.ts';
import {districtOf} from '../city/districts.ts';
import {NEIGHBOURHOODS, type Neighbourhood} from '../city/neighbourhoods.ts';
import type {PortalRow, Table} from '../portal/table.ts';

const LAG_DAYS = 20;
let lastNumber = 1000;

export function projectRow(
  place: Neighbourhood,
  name: string,
  age: number,
  cells: PortalRow = {},
): PortalRow {
  const letter = 'MXKQR'.charAt(place.borough.digit - 1);
  return {
    project_id: `2099${letter}${++lastNumber}`,
    project_name: name,
    public_status: 'In Public Review',
    project_status: 'Active',
    borough: place.borough.name,
    community_district: letter + String(districtOf(place, 'board')).slice(1),
    current_milestone: 'EAS - Community Board Referral',
    current_milestone_date: stamp(daysAgo(age)),
    ...cells,
  };
}

export const landUseTable: Table = {
  id: 'hgx4-8ukb',
  columns: {
    project_id: 'text',
    project_name: 'text',
    public_status: 'text',
    project_status: 'text',
    borough: 'text',
    community_district: 'text',
    current_milestone: 'text',
    current_milestone_date: 'calendar_date',
  },
  generate({random}) {
    const age = (): number => LAG_DAYS + random.natural({max: 80});
    return NEIGHBOURHOODS.flatMap(place => [
      projectRow(place, `${place.avenues[0]} REZONING`, age()),
      projectRow(place, `${place.name} Senior Housing`, age(), {
        public_status: 'Completed',
        project_status: place.index % 5 ? 'Complete' : 'Withdrawn-Other',
        current_milestone: 'HA - Project Completed',
      }),
    ]);
  },
};
