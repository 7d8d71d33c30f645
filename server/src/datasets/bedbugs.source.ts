import {
  code,
  number,
  numberAsText,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {byBinOrBbl} from '../sources/lot-columns.ts';
import {atWrittenLatLon} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';

const column = columns({
  building_id: code,
  of_dwelling_units: number,
  infested_dwelling_unit_count: number,
  eradicated_unit_count: number,
  re_infested_dwelling_unit: number,
  filing_date: timestamp,
  filling_period_end_date: timestamp,
  bin: code,
  bbl: code,
  latitude: numberAsText,
  longitude: numberAsText,
});

export const bedbugFilings = defineDataset({
  id: 'wz6d-d3jb',
  name: 'Bedbug reports',
  publisher: 'Department of Housing Preservation and Development',
  use: 'The yearly bedbug figures that owners file',
  cadence: 'Monthly',
  columns: column,
  date: column.filing_date,
  position: atWrittenLatLon(column.latitude, column.longitude),
  building: byBinOrBbl(column),
});
