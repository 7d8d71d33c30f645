import {
  compassSchema,
  curbName,
  LIFETIME_SEC,
  type ParkingMeter,
} from '@city/contract';
import {streetName} from '../common/street-name.ts';
import {code, number, required, text} from '../sources/column-types.ts';
import {defineDataset, rowUrl, type Row} from '../sources/dataset.ts';
import {atLatLon, pointOf} from '../sources/position.ts';
import {columns, equals} from '../sources/soql.ts';
import {meterWords} from './sign-grammar/meter-hours.ts';

const column = columns({
  meter_number: required(code),
  status: text,
  meter_hours: text,
  pay_by_cell_number: code,
  on_street: text,
  side_of_street: text,
  lat: number,
  long: number,
});

export const parkingMeters = defineDataset({
  id: '693u-uax6',
  name: 'Parking meters',
  publisher: 'Department of Transportation',
  use: 'Meters near an address, and their hours',
  cadence: 'Weekly',
  columns: column,
  position: atLatLon(column.lat, column.long),
  only: equals(column.status, 'Active'),
  copy: {checkEverySec: LIFETIME_SEC.section},
});

export function meterRecord(row: Row<typeof parkingMeters>): ParkingMeter {
  const curb = {
    street: streetName(row.on_street ?? 'Unnamed street'),
    side: compassSchema.safeParse(row.side_of_street).data,
  };
  return {
    id: `meter-${row.meter_number}`,
    datasetId: parkingMeters.id,
    kind: 'parking',
    title: meterWords(row.meter_hours),
    detail: curbName(curb),
    ...curb,
    zone: row.pay_by_cell_number,
    ...pointOf(parkingMeters.position, row),
    sourceUrl: rowUrl(parkingMeters.id, column.meter_number, row.meter_number),
  };
}
