import type {Hazard, Instant, ViolationRecord} from '@city/contract';
import {intervalToDuration} from 'date-fns/intervalToDuration';
import {formatDay} from '../../../common/dates';
import {compact, dotted} from '../../../common/lists';
import {counted, formatNumber} from '../../../common/numbers';
import type {Tone} from '../../../styles/tokens';
import type {RowView} from '../model/blocks';
import {facts, sourceLink} from '../model/phrases';
import type {Reader} from '../model/presenter';

export const HAZARD_BADGES: Record<Hazard, {text: string; tone: Tone}> = {
  immediate: {text: 'Immediate hazard', tone: 'danger'},
  hazardous: {text: 'Hazardous', tone: 'accent'},
  minor: {text: 'Minor', tone: 'caution'},
  unrated: {text: 'Not rated', tone: 'neutral'},
};

const STATUSES = {open: 'Open', closed: 'Closed', unknown: 'No status'};
const ISSUERS = {
  housing: 'Housing department',
  buildings: 'Buildings department',
};

export const dollars = (amount: number): string =>
  `$${formatNumber(Math.round(amount))}`;

/** "3 years": the largest whole unit that has passed. */
export function age(since: Instant, {now}: Reader): string {
  const start = Math.min(Date.parse(since), now);
  const {years, months, days} = intervalToDuration({start, end: now});
  const [largest = 'less than a day'] = compact([
    years && counted(years, 'year'),
    months && counted(months, 'month'),
    days && counted(days, 'day'),
  ]);
  return largest;
}

export function violationRow(record: ViolationRecord, reader: Reader): RowView {
  const {id, title, detail, date, closedAt, unpaidDollars, topic} = record;
  const open = record.status === 'open';
  const status = STATUSES[record.status ?? 'unknown'];
  const hazard = HAZARD_BADGES[record.hazard];
  const standing = open && date ? `Open ${age(date, reader)}` : status;
  const found = date ? formatDay(date) : 'Date not given';
  return {
    id,
    title,
    subtitle: detail,
    meta: dotted(open && standing, found),
    badge: open ? hazard : {text: status, tone: 'neutral'},
    tags: compact([status, open && hazard.text, topic]),
    link: sourceLink(record),
    details: facts({
      Status: closedAt ? `Closed on ${formatDay(closedAt)}` : standing,
      'Latest step': !closedAt && record.progress,
      Found: found,
      Class: record.hazardClass,
      'Rent-impairing': record.rentImpairing && 'Yes',
      'Unpaid fine': unpaidDollars !== undefined && dollars(unpaidDollars),
      Place: dotted(record.address, record.issuer === 'housing' && detail),
      'In the city’s words': record.wording,
      'Issued by': ISSUERS[record.issuer],
      Number: record.reference,
    }),
  };
}
