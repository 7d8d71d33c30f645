import {
  dayOf,
  windowCard,
  type RestaurantRecord,
  type WindowCard,
} from '@city/contract';
import {formatDay} from '../../../common/dates';
import {compact, dotted} from '../../../common/lists';
import {counted, formatNumber} from '../../../common/numbers';
import type {Tone} from '../../../styles/tokens';
import type {RowView} from '../model/blocks';
import {distanceAway, facts, sourceLink} from '../model/phrases';
import type {Reader} from '../model/presenter';

export const CARDS: Record<WindowCard, {text: string; tone: Tone}> = {
  A: {text: 'Grade A', tone: 'gradeA'},
  B: {text: 'Grade B', tone: 'gradeB'},
  C: {text: 'Grade C', tone: 'gradeC'},
  ungraded: {text: 'No grade yet', tone: 'neutral'},
  pending: {text: 'Grade pending', tone: 'caution'},
  closed: {text: 'Closed', tone: 'danger'},
};

function lastInspection({
  date,
  critical,
  status,
  closedOn,
}: RestaurantRecord): string {
  if (!date) {
    return 'Not yet inspected';
  }
  return dotted(
    status && closedOn
      ? `Closed ${formatDay(closedOn)}`
      : `Inspected ${formatDay(date, 'MMM yyyy')}`,
    critical.length > 0 && counted(critical.length, 'critical finding'),
  );
}

export function restaurantRow(
  record: RestaurantRecord,
  reader: Reader,
): RowView {
  const {
    id,
    title,
    detail,
    date,
    points,
    critical,
    grade,
    gradedOn,
    status,
    closedOn,
    reopenedOn,
  } = record;
  const badge = CARDS[windowCard(record)];
  const scored = points !== undefined;
  return {
    id,
    title,
    badge,
    subtitle: dotted(detail, distanceAway(record, reader)),
    meta: lastInspection(record),
    tags: compact([
      badge.text,
      critical.length > 0 && 'Critical findings',
      closedOn && !status && 'Closed in the past',
    ]),
    link: sourceLink(record),
    details: facts({
      Cuisine: detail,
      Address: record.address,
      Distance: distanceAway(record, reader),
      'Last inspection': date ? formatDay(date) : 'Not yet inspected',
      'Violation points': scored && `${formatNumber(points)} (fewer is better)`,
      'Critical findings':
        critical.length > 0 ? `${critical.join('. ')}.` : scored && 'None',
      'Grade before closing': status && grade && CARDS[grade].text,
      'Grade dates from':
        date && gradedOn && gradedOn !== dayOf(date) && formatDay(gradedOn),
      'Closed by the Health Department': closedOn && formatDay(closedOn),
      'Allowed to reopen': reopenedOn && formatDay(reopenedOn),
    }),
  };
}
