import {dayOf, usableBin, type Day, type PermitRecord} from '@city/contract';
import {recordDate} from '../common/calendar.ts';
import {streetAddress} from '../common/street-address.ts';
import {sentenceCase} from '../common/text.ts';
import {rowUrl, type Row} from '../sources/dataset.ts';
import {pointOf} from '../sources/position.ts';
import {OTHER_WORK, workOfCode, workOfType, type Work} from './permit-work.ts';
import {permitsNow, permitsOlder} from './permits.source.ts';

/** One issue or renewal of a permit, in the same form for both systems. */
export type Term = Pick<PermitRecord, 'date' | 'lastDay'> & {
  /** What it says of the permit as a whole. */
  permit: Omit<PermitRecord, 'kind' | 'title' | 'status' | 'renewals'>;
  work: Work;
  /** 1 for the first issue. */
  sequence: number;
  standing: 'issued' | 'unissued' | 'revoked' | 'finished';
};

const JOB_PAGE = 'https://a810-bisweb.nyc.gov/bisweb/JobsQueryByNumberServlet';
/** Applicants type $0 or $1 where they give no estimate. */
const LEAST_REAL_COST = 100;

const STANDINGS: [RegExp, Term['standing']][] = [
  [/revoked/i, 'revoked'],
  [/signed.off/i, 'finished'],
  [/in process/i, 'unissued'],
];

const standingOf = (status = ''): Term['standing'] =>
  STANDINGS.find(([pattern]) => pattern.test(status))?.[1] ?? 'issued';

const lastDayOf = (wall = ''): Day | undefined =>
  wall > '1901' ? dayOf(wall) : undefined;

/** "Facade, Floor Number(s) 1 through 4" becomes "Facade, floors 1 to 4". */
const partOfBuilding = (floors: string): string =>
  sentenceCase(
    [...new Set(floors.split(/,\s*/))]
      .join(', ')
      .replace(/Floor Number\(s\) 0*(\d+) through 0*(\d+)/gi, (_, low, high) =>
        low === high ? `floor ${low}` : `floors ${low} to ${high}`,
      ),
  );

export function termOfNow(row: Row<typeof permitsNow>): Term {
  const {id, columns, position, url} = permitsNow;
  // Until it is issued, `work_permit` holds a sentence that says so.
  const number = /\d/.test(row.work_permit ?? '') ? row.work_permit : undefined;
  const key = number ?? row.tracking_number;
  const cost = row.estimated_job_costs ?? 0;
  return {
    work: workOfType(row.work_type),
    sequence: row.sequence_number ?? 1,
    standing: number ? standingOf(row.permit_status) : 'unissued',
    date: recordDate(row.issued_date),
    lastDay: lastDayOf(row.expired_date),
    permit: {
      id: `permit-${key ?? [row.bin, row.work_type].join('-')}`,
      datasetId: id,
      number,
      where: row.work_on_floor && partOfBuilding(row.work_on_floor),
      cost: cost >= LEAST_REAL_COST ? Math.round(cost) : undefined,
      bin: usableBin(row.bin),
      address: streetAddress(row.house_no, row.street_name),
      ...pointOf(position, row),
      sourceUrl: key
        ? rowUrl(
            id,
            number ? columns.work_permit : columns.tracking_number,
            key,
          )
        : url,
    },
  };
}

export function termOfOlder(row: Row<typeof permitsOlder>): Term {
  const {id, position, url} = permitsOlder;
  const {job__: job, job_type, permit_type, permit_subtype} = row;
  const number = [
    job ?? row.permit_si_no,
    row.job_doc___,
    permit_type,
    permit_subtype,
  ]
    .filter(Boolean)
    .join('-');
  const isMajorAlteration = job_type === 'A1' && permit_type === 'AL';
  return {
    work:
      workOfCode(permit_subtype) ??
      workOfCode(isMajorAlteration ? job_type : permit_type) ??
      OTHER_WORK,
    sequence: row.permit_sequence__ ?? 1,
    standing: standingOf(row.permit_status),
    date: recordDate(row.issuance_date),
    lastDay: lastDayOf(row.expiration_date),
    permit: {
      id: `permit-${number}`,
      datasetId: id,
      number,
      bin: usableBin(row.bin__),
      address: streetAddress(row.house__, row.street_name),
      ...pointOf(position, row),
      sourceUrl: job
        ? `${JOB_PAGE}?${new URLSearchParams({passjobnumber: job})}`
        : url,
    },
  };
}
