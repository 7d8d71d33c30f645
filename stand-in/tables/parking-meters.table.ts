import type {Point} from '@city/contract';
import {TROUBLED} from '../city/buildings.ts';
import {CURBS, type Curb} from '../city/curbs.ts';
import type {PortalRow, Table} from '../portal/table.ts';

let serial = 3_100_000;

export const meterRow = (
  {lat, lon}: Point,
  cells: PortalRow = {},
): PortalRow => ({
  meter_number: serial++,
  status: 'Active',
  meter_hours: '2HR Pas Mon-Sat 0800-1900',
  pay_by_cell_number: '300100',
  facility: 'On Street',
  on_street: 'MARLOW STREET',
  side_of_street: 'N',
  lat,
  long: lon,
  ...cells,
});

/** The avenues of busy neighbourhoods, and every street of the busiest. */
export const isMetered = ({side, neighbourhood: {bustle}}: Curb): boolean =>
  bustle >= (side === 'E' || side === 'W' ? 1 : 2);

const meterOn = (curb: Curb, tenths: number): PortalRow =>
  meterRow(curb.at((curb.lengthM * tenths) / 10), {
    meter_number: 1_000_000 + curb.index * 10 + tenths,
    status:
      (curb.index + tenths) % 6 === 0 && tenths > 5 ? 'Inactive' : 'Active',
    pay_by_cell_number: `${curb.neighbourhood.borough.digit}0${1000 + curb.index}`,
    on_street: curb.street,
    side_of_street: curb.side,
  });

export const parkingMetersTable: Table = {
  id: '693u-uax6',
  columns: {
    meter_number: 'text',
    status: 'text',
    meter_hours: 'text',
    pay_by_cell_number: 'text',
    facility: 'text',
    on_street: 'text',
    side_of_street: 'text',
    lat: 'number',
    long: 'number',
  },
  generate: () => [
    ...CURBS.filter(isMetered).flatMap(curb =>
      [3, 7].map(tenths => meterOn(curb, tenths)),
    ),
    meterOn(TROUBLED.curb, 2),
  ],
};
