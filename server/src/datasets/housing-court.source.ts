import {
  code,
  numberAsText,
  required,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {byBinOrBbl} from '../sources/lot-columns.ts';
import {atWrittenLatLon} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';

const column = columns({
  litigationid: required(code),
  casetype: text,
  casestatus: text,
  findingofharassment: text,
  caseopendate: timestamp,
  bin: code,
  bbl: code,
  latitude: numberAsText,
  longitude: numberAsText,
});

export const housingCourtCases = defineDataset({
  id: '59kj-x8nc',
  name: 'Housing court cases',
  publisher: 'Department of Housing Preservation and Development',
  use: 'Cases that tenants or the city brought against an owner',
  cadence: 'Monthly',
  columns: column,
  date: column.caseopendate,
  position: atWrittenLatLon(column.latitude, column.longitude),
  building: byBinOrBbl(column),
});
