import type {ViolationRecord} from '@city/contract';
import {recordDate} from '../common/calendar.ts';
import {streetAddress} from '../common/street-address.ts';
import {sentenceCase, squeeze} from '../common/text.ts';
import {code, compactDay, required, text} from '../sources/column-types.ts';
import {defineDataset, rowUrl, type Row} from '../sources/dataset.ts';
import {onPaddedLot} from '../sources/lot-columns.ts';
import {columns} from '../sources/soql.ts';
import {meaningOfType} from './building-violation-types.ts';
import {topicOf} from './violation-topics.ts';

const column = columns({
  isn_dob_bis_viol: required(code),
  number: code,
  bin: code,
  boro: code,
  block: code,
  lot: code,
  house_number: text,
  street: text,
  violation_category: text,
  violation_type_code: code,
  violation_type: text,
  description: text,
  issue_date: compactDay,
  disposition_date: compactDay,
});

export const buildingViolations = defineDataset({
  id: '3h2n-5cm9',
  name: 'Building code violations',
  publisher: 'Department of Buildings',
  use: 'Construction, elevator and boiler violations in the older system',
  cadence: 'Every weekday',
  columns: column,
  date: column.issue_date,
  building: {
    bin: column.bin,
    onLot: onPaddedLot(column.boro, column.block, column.lot),
  },
});

function statusOf(category = ''): ViolationRecord['status'] {
  if (category.includes('ACTIVE')) {
    return 'open';
  }
  return category.includes('*') ? 'closed' : undefined;
}

/** The cell holds a code, a label and two flags: "P-PLUMBING      NONE". */
const TYPE_LABEL = /^[^-]*-(\S+(?: \S+)*)/;

export function buildingViolationRecord(
  row: Row<typeof buildingViolations>,
): ViolationRecord {
  const {id} = buildingViolations;
  const label = row.violation_type?.match(TYPE_LABEL)?.[1];
  const meaning = meaningOfType(
    row.violation_type_code,
    label && sentenceCase(label),
  );
  const title = row.violation_category?.includes('PERMIT')
    ? 'Work without a permit'
    : meaning.title;
  const status = statusOf(row.violation_category);
  return {
    id: `building-violation-${row.isn_dob_bis_viol}`,
    datasetId: id,
    kind: 'violations',
    issuer: 'buildings',
    // Without this prefix it is the newer system's number for the same violation.
    reference: row.number?.replace(/^V\*?/, '') ?? row.isn_dob_bis_viol,
    title,
    topic: topicOf(title),
    hazard: meaning.hazard,
    wording: row.description && squeeze(row.description),
    status,
    date: recordDate(row.issue_date),
    closedAt:
      status === 'closed' ? recordDate(row.disposition_date) : undefined,
    address: streetAddress(row.house_number, row.street),
    sourceUrl: rowUrl(id, column.isn_dob_bis_viol, row.isn_dob_bis_viol),
  };
}
