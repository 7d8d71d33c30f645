import type {RequestRecord} from '@city/contract';
import {recordDate} from '../common/calendar.ts';
import {streetName} from '../common/street-name.ts';
import {sentenceCase, titleCase} from '../common/text.ts';
import {
  code,
  number,
  required,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset, rowUrl, type Row} from '../sources/dataset.ts';
import {atLatLon, pointOf} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';
import {AGENCY_NAMES, requestType} from './request-types.ts';

// The agency's closing message is left out: it is longer than all of these together.
const column = columns({
  unique_key: required(code),
  created_date: timestamp,
  closed_date: timestamp,
  complaint_type: text,
  descriptor: text,
  status: text,
  agency: text,
  incident_address: text,
  street_name: text,
  latitude: number,
  longitude: number,
});

export const serviceRequests = defineDataset({
  id: 'erm2-nwe9',
  name: '311 service requests',
  publisher: 'NYC311',
  use: 'What people complain of near an address, noise and street conditions included',
  cadence: 'Daily, one or two days behind',
  columns: column,
  date: column.created_date,
  busy: true,
  position: atLatLon(column.latitude, column.longitude),
});

const STATUSES = new Map<string | undefined, RequestRecord['status']>([
  ['Closed', 'closed'],
  ['Open', 'open'],
  ['In Progress', 'open'],
  ['Pending', 'open'],
  ['Assigned', 'open'],
  ['Started', 'open'],
]);

/** Dispatch codes and notes to the operator: "(NR3)", "(Use Comments)". */
const FOR_OPERATORS =
  /^N\/A$|\([A-Z][A-Z\d]{1,3}\)|\((Use Comments|Explain Below|complaint details)\)/g;

type Request = Row<typeof serviceRequests>;

/** Only the street's own column tells that "67 AVENUE" has no house number. */
function addressOf({
  incident_address: address,
  street_name: street,
}: Request): string | undefined {
  return street && address?.endsWith(street)
    ? address.slice(0, -street.length) + streetName(street)
    : address && titleCase(address);
}

export function requestRecord(row: Request): RequestRecord {
  const {label, topic} = requestType(row.complaint_type);
  const status = STATUSES.get(row.status);
  return {
    id: `311-${row.unique_key}`,
    datasetId: serviceRequests.id,
    kind: 'complaints311',
    title: label,
    detail:
      sentenceCase(row.descriptor?.replace(FOR_OPERATORS, '') ?? '') ||
      undefined,
    topic,
    status,
    date: recordDate(row.created_date),
    closedAt: status === 'closed' ? recordDate(row.closed_date) : undefined,
    agency: AGENCY_NAMES.get(row.agency) ?? row.agency,
    address: addressOf(row),
    ...pointOf(serviceRequests.position, row),
    sourceUrl: rowUrl(serviceRequests.id, column.unique_key, row.unique_key),
  };
}
