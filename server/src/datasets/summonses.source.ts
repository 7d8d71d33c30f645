import type {ViolationRecord} from '@city/contract';
import {recordDate} from '../common/calendar.ts';
import {sentenceCase, squeeze} from '../common/text.ts';
import {
  code,
  compactDay,
  number,
  required,
  text,
} from '../sources/column-types.ts';
import {defineDataset, type Row} from '../sources/dataset.ts';
import {onPaddedLot} from '../sources/lot-columns.ts';
import {columns} from '../sources/soql.ts';
import {chargeTitle, HEARINGS, SEVERITIES} from './summons-wording.ts';
import {topicOf} from './violation-topics.ts';

// The inspector's own description can name private people, so the charge stands in for it.
const column = columns({
  ecb_violation_number: required(code),
  bin: code,
  boro: code,
  block: code,
  lot: code,
  ecb_violation_status: text,
  hearing_status: text,
  severity: text,
  violation_type: text,
  section_law_description1: text,
  balance_due: number,
  issue_date: compactDay,
});

export const summonses = defineDataset({
  id: '6bgk-3dad',
  name: 'Building summonses',
  publisher: 'Department of Buildings',
  use: 'Violations that go to a hearing and can carry a fine',
  cadence: 'Every weekday',
  columns: column,
  date: column.issue_date,
  busy: true,
  building: {
    bin: column.bin,
    onLot: onPaddedLot(column.boro, column.block, column.lot),
  },
});

const STATUSES = new Map<string | undefined, ViolationRecord['status']>([
  ['ACTIVE', 'open'],
  ['RESOLVE', 'closed'],
]);

export function summonsRecord(row: Row<typeof summonses>): ViolationRecord {
  const {
    ecb_violation_number: reference,
    section_law_description1: charge,
    balance_due: balance = 0,
  } = row;
  const title = chargeTitle(charge);
  const subject =
    row.violation_type === 'Unknown' ? undefined : row.violation_type;
  // A fine is listed before the hearing has decided it.
  const owed = balance > 0 && row.hearing_status !== 'PENDING';
  return {
    id: `summons-${reference}`,
    datasetId: summonses.id,
    kind: 'violations',
    issuer: 'buildings',
    reference,
    title,
    topic: topicOf(`${title} ${subject ?? ''}`),
    detail: sentenceCase(subject ? `Summons: ${subject}` : 'Summons'),
    wording: charge && squeeze(charge),
    ...(SEVERITIES.get(row.severity) ?? {hazard: 'unrated'}),
    status: STATUSES.get(row.ecb_violation_status),
    progress: HEARINGS.get(row.hearing_status),
    unpaidDollars: owed ? balance : undefined,
    date: recordDate(row.issue_date),
    sourceUrl: `https://a810-bisweb.nyc.gov/bisweb/ECBQueryByNumberServlet?${new URLSearchParams({ecbin: reference})}`,
  };
}
