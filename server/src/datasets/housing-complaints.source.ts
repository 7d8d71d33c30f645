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
  complaint_id: required(code),
  complaint_status: text,
  major_category: text,
  received_date: timestamp,
  bin: code,
  bbl: code,
  latitude: number,
  longitude: number,
});

export const housingComplaints = defineDataset({
  id: 'ygpa-z7cr',
  name: 'Housing complaints',
  publisher: 'Department of Housing Preservation and Development',
  use: 'What a building’s own tenants reported, such as no heat',
  cadence: 'Daily',
  columns: column,
  date: column.received_date,
  busy: true,
  position: atLatLon(column.latitude, column.longitude),
  building: byBinOrBbl(column),
});
