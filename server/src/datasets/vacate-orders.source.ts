import {
  code,
  number,
  required,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {byBinOrBbl} from '../sources/lot-columns.ts';
import {atLatLon} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';

const column = columns({
  vacate_order_number: required(code),
  primary_vacate_reason: text,
  vacate_type: text,
  number_of_vacated_units: number,
  vacate_effective_date: timestamp,
  actual_rescind_date: timestamp,
  bin: code,
  bbl: code,
  latitude: number,
  longitude: number,
});

export const vacateOrders = defineDataset({
  id: 'tb8q-a3ar',
  name: 'Vacate orders',
  publisher: 'Department of Housing Preservation and Development',
  use: 'Homes that the city ordered emptied as unsafe',
  cadence: 'Daily',
  columns: column,
  date: column.vacate_effective_date,
  position: atLatLon(column.latitude, column.longitude),
  building: byBinOrBbl(column),
});
