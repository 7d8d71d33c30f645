import {
  dayOf,
  type ClosureRecord,
  type PermitRecord,
  type PermitStatus,
  type ReportPart,
  type WorkSite,
} from '@city/contract';
import {formatDay, formatPeriod} from '../../../common/dates';
import {compact, dotted} from '../../../common/lists';
import {formatNumber} from '../../../common/numbers';
import type {RowView} from '../model/blocks';
import {distanceAway, facts, sourceLink} from '../model/phrases';
import type {Reader} from '../model/presenter';

type Badge = NonNullable<RowView['badge']>;
type Wording = Omit<RowView, 'id' | 'title' | 'link'>;

export const MAJOR_WORK = 'Major work nearby';
export const CLOSURES = 'Street closures';

const PERMIT_BADGES: Record<PermitStatus, Badge> = {
  inForce: {text: 'In force', tone: 'accent'},
  expired: {text: 'Expired', tone: 'neutral'},
  finished: {text: 'Finished', tone: 'neutral'},
  revoked: {text: 'Revoked', tone: 'danger'},
  unissued: {text: 'Not issued', tone: 'neutral'},
  undated: {text: 'No end date', tone: 'caution'},
};

const CLOSURE_BADGES: Record<ClosureRecord['status'], Badge> = {
  current: {text: 'Current', tone: 'caution'},
  planned: {text: 'Planned', tone: 'neutral'},
  ended: {text: 'Ended', tone: 'neutral'},
};

const dollars = (cost?: number): string | undefined =>
  cost === undefined ? undefined : `$${formatNumber(cost)}`;

const times = (count: number): string =>
  ['once', 'twice'][count - 1] ?? `${formatNumber(count)} times`;

function permitTerm({
  status,
  lastDay,
  since,
}: PermitRecord): string | undefined {
  if (lastDay && (status === 'inForce' || status === 'expired')) {
    return `${status === 'inForce' ? 'Through' : 'Ended'} ${formatDay(lastDay)}`;
  }
  return since && `Issued ${formatDay(since)}`;
}

function permitWording(permit: PermitRecord): Wording {
  const {status, detail, since, date, lastDay, renewals, nature} = permit;
  const badge = PERMIT_BADGES[status];
  return {
    badge,
    subtitle: detail ?? permit.where,
    meta: dotted(
      permitTerm(permit),
      renewals > 0 && `Renewed ${times(renewals)}`,
    ),
    tags: compact([badge.text, nature === 'shed' && 'Sidewalk sheds']),
    details: facts({
      'What it is': detail,
      Address: permit.address,
      'Part of the building': permit.where,
      'First issue on record': since && formatDay(since),
      Renewals: renewals > 0 && formatNumber(renewals),
      'Last renewed': date && dayOf(date) !== since && formatDay(date),
      'Permit’s last day': lastDay && formatDay(lastDay),
      'Estimated cost of the job': dollars(permit.cost),
      'Permit number': permit.number,
    }),
  };
}

const siteWording = (site: WorkSite, reader: Reader): Wording => ({
  badge: {text: 'Nearby', tone: 'neutral'},
  subtitle: site.address,
  meta: dotted(
    site.lastDay && `Through ${formatDay(site.lastDay)}`,
    distanceAway(site, reader),
  ),
  tags: [MAJOR_WORK],
  details: facts({
    Address: site.address,
    Distance: distanceAway(site, reader),
    'Latest permit issued': site.date && formatDay(site.date),
    'Permitted through': site.lastDay && formatDay(site.lastDay),
    'Largest cost estimate': dollars(site.cost),
  }),
});

function closureWording(closure: ClosureRecord, reader: Reader): Wording {
  const {firstDay: from, lastDay: to} = closure;
  const days = from === to ? formatDay(from) : formatPeriod({from, to});
  return {
    badge: CLOSURE_BADGES[closure.status],
    subtitle: closure.detail
      ? `Closure for ${closure.detail.toLowerCase()}`
      : 'Closure for construction',
    meta: dotted(days, distanceAway(closure, reader)),
    tags: [CLOSURES],
    details: facts({
      Reason: closure.detail,
      'May be closed': days,
      Distance: distanceAway(closure, reader),
    }),
  };
}

export function permitsRow(
  item: ReportPart<'permits'>['items'][number],
  reader: Reader,
): RowView {
  const common = {id: item.id, title: item.title, link: sourceLink(item)};
  switch (item.kind) {
    case 'permits':
      return {...common, ...permitWording(item)};
    case 'construction':
      return {...common, ...siteWording(item, reader)};
    case 'closures':
      return {...common, ...closureWording(item, reader)};
  }
}
