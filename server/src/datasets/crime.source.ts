import {
  crimeLevelSchema,
  dayOf,
  LIFETIME_SEC,
  type CrimeRecord,
  type Day,
} from '@city/contract';
import {z} from 'zod';
import {
  priorWindow,
  recordDate,
  trendPeriod,
  windowEnding,
} from '../common/calendar.ts';
import {sentenceCase} from '../common/text.ts';
import {
  code,
  number,
  required,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {
  defineDataset,
  rowUrl,
  type Row,
  type Span,
} from '../sources/dataset.ts';
import {atLatLon, pointOf} from '../sources/position.ts';
import {columns, isNull, not, oneOf, or} from '../sources/soql.ts';
import {MOVED_OFFENCES, OFFENCE_NAMES} from './crime-offences.ts';

const column = columns({
  cmplnt_num: required(code),
  rpt_dt: timestamp,
  cmplnt_fr_dt: timestamp,
  cmplnt_fr_tm: text,
  ky_cd: number,
  ofns_desc: text,
  law_cat_cd: text,
  prem_typ_desc: text,
  latitude: number,
  longitude: number,
});

/** Far enough back for both 90-day windows and for the monthly trends. */
function since({last}: Span, today: Day): Day {
  const forWindows = priorWindow(windowEnding(last ?? today)).from;
  const forTrends = trendPeriod(today).from;
  return forWindows < forTrends ? forWindows : forTrends;
}

const complaints = {
  publisher: 'Police Department',
  use: 'Reported crime near an address',
  columns: column,
  date: column.rpt_dt,
  position: atLatLon(column.latitude, column.longitude),
  only: or(isNull(column.ky_cd), not(oneOf(column.ky_cd, MOVED_OFFENCES))),
  copy: {checkEverySec: LIFETIME_SEC.section, since},
};

export const crimeThisYear = defineDataset({
  ...complaints,
  id: '5uac-w243',
  name: 'NYPD complaints, year to date',
  cadence: 'Quarterly, about a month after the quarter ends',
});

export const crimeHistoric = defineDataset({
  ...complaints,
  id: 'qgea-i56i',
  name: 'NYPD complaints, earlier years',
  cadence: 'Yearly, in spring',
});

/** The police write "(null)" for no text. */
const words = (cell?: string): string | undefined =>
  cell && cell !== '(null)' ? sentenceCase(cell) : undefined;

const clockSchema = z.iso.time({precision: 0});

export function crimeRecord(
  datasetId: string,
  row: Row<typeof crimeThisYear>,
): CrimeRecord {
  const clock = clockSchema.safeParse(row.cmplnt_fr_tm).data;
  return {
    id: `crime-${row.cmplnt_num}`,
    datasetId,
    kind: 'crime',
    title:
      OFFENCE_NAMES.get(row.ky_cd) ?? words(row.ofns_desc) ?? 'Other offenses',
    detail: words(row.prem_typ_desc),
    level: crimeLevelSchema.safeParse(row.law_cat_cd?.toLowerCase()).data,
    date: recordDate(row.rpt_dt),
    occurredAt: recordDate(
      row.cmplnt_fr_dt && clock && `${dayOf(row.cmplnt_fr_dt)}T${clock}`,
    ),
    ...pointOf(complaints.position, row),
    sourceUrl: rowUrl(datasetId, column.cmplnt_num, row.cmplnt_num),
  };
}
