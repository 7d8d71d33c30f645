import type {ViolationRecord} from '@city/contract';
import {recordDate} from '../common/calendar.ts';
import {streetAddress} from '../common/street-address.ts';
import {sentenceCase, squeeze} from '../common/text.ts';
import {
  code,
  number,
  required,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset, rowUrl, type Row} from '../sources/dataset.ts';
import {byBinOrBbl} from '../sources/lot-columns.ts';
import {atLatLon, pointOf} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';
import {meaningOfType} from './building-violation-types.ts';
import {topicOf} from './violation-topics.ts';

const column = columns({
  violation_number: required(code),
  bin: code,
  bbl: code,
  house_number: text,
  street: text,
  violation_status: text,
  violation_type: code,
  violation_remarks: text,
  device_type: text,
  violation_issue_date: timestamp,
  latitude: number,
  longitude: number,
});

export const safetyViolations = defineDataset({
  id: '855j-jady',
  name: 'Building safety violations',
  publisher: 'Department of Buildings',
  use: 'Missed boiler, elevator, facade and gas inspections',
  cadence: 'Daily',
  columns: column,
  date: column.violation_issue_date,
  position: atLatLon(column.latitude, column.longitude),
  building: byBinOrBbl(column),
});

function statusOf(status = ''): ViolationRecord['status'] {
  if (status === 'Active') {
    return 'open';
  }
  return /^(Dismissed|Cured|Disputed Successfully)$|Pending Dismissal$/.test(
    status,
  )
    ? 'closed'
    : undefined;
}

export function safetyViolationRecord(
  row: Row<typeof safetyViolations>,
): ViolationRecord {
  const {id, position} = safetyViolations;
  // As in "Gas Piping - LL152", where the second half is a law's number.
  const device = row.device_type?.replace(/ - LL.*/, '');
  const meaning = meaningOfType(
    row.violation_type,
    device && sentenceCase(device),
  );
  const status = statusOf(row.violation_status);
  return {
    id: `safety-violation-${row.violation_number}`,
    datasetId: id,
    kind: 'violations',
    issuer: 'buildings',
    reference: row.violation_number,
    ...meaning,
    topic: topicOf(meaning.title),
    wording: row.violation_remarks && squeeze(row.violation_remarks),
    status,
    progress: status === 'open' ? undefined : row.violation_status,
    date: recordDate(row.violation_issue_date),
    address: streetAddress(row.house_number, row.street),
    ...pointOf(position, row),
    sourceUrl: rowUrl(id, column.violation_number, row.violation_number),
  };
}
