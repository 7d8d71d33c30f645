import {
  RADIUS_M,
  WINDOW_DAYS,
  type RequestRecord,
  type RequestTopic,
  type Tally,
} from '@city/contract';
import {formatInstant, formatPeriod} from '../../../common/dates';
import {compact, dotted, listed} from '../../../common/lists';
import {formatNumber, plural} from '../../../common/numbers';
import type {Block, RowView} from '../model/blocks';
import {
  areaScope,
  distanceAway,
  facts,
  NO_RECORDS,
  previewRows,
  sourceLink,
  topBars,
  trendSentence,
  unpublished,
  whenAndWhere,
} from '../model/phrases';
import type {Presenter, Reader} from '../model/presenter';
import {noiseBlocks} from './noiseBlocks';

const TOPICS: Record<RequestTopic, string> = {
  noise: 'Noise',
  housing: 'Housing',
  vehicles: 'Parking and vehicles',
  sanitation: 'Trash and rodents',
  streetConditions: 'Street conditions',
  other: 'Other',
};

const BADGES = {
  open: {text: 'Open', tone: 'caution'},
  closed: {text: 'Closed', tone: 'neutral'},
} as const;

function row(record: RequestRecord, reader: Reader): RowView {
  const {id, title, detail, address, date, status, closedAt} = record;
  const badge = status && BADGES[status];
  return {
    id,
    title,
    badge,
    subtitle: dotted(detail, address),
    meta: whenAndWhere(record, reader),
    tags: compact([TOPICS[record.topic], status === 'open' && 'Still open']),
    link: sourceLink(record),
    details: facts({
      Reported: date && formatInstant(date),
      Closed: closedAt && formatInstant(closedAt),
      'Sent to': record.agency,
      Distance: distanceAway(record, reader),
    }),
  };
}

/** "most often noise from neighbors (40) and illegal parking (31)". */
function commonest(types: Tally): string {
  const named = types.slice(0, 2).map(({type, count}) => {
    const name = type.toLowerCase();
    return types.length > 1 ? `${name} (${formatNumber(count)})` : name;
  });
  return `${types.length > named.length ? 'most often' : 'about'} ${listed(named)}`;
}

export const complaints311Presenter: Presenter<'complaints311'> = {
  order: 'newest',
  row,
  account({summary, items, period, priorPeriod}, reader) {
    const scope = areaScope(RADIUS_M.block, reader, period);
    if (!period) {
      return unpublished(scope);
    }
    const common = {
      scope,
      detail: trendSentence(summary),
      notes: compact([
        '311 is the city’s line for anything that is not an emergency. These are what people reported, not what an inspector found, and one person or one problem can account for many.',
        priorPeriod &&
          `The earlier period is ${formatPeriod(priorPeriod)}. Seasons matter: heat complaints rise in winter and street noise in summer.`,
        '“Closed” means that the agency finished with a complaint, not always that the problem was fixed.',
        'Complaints that the city gives no location for are left out.',
      ]),
    };
    if (summary.count === 0) {
      return {
        ...common,
        outcome: 'none',
        headline: `${NO_RECORDS} of 311 data`,
        blocks: [],
      };
    }
    const types = summary.byType.map(({label, count}) => ({
      type: label,
      count,
    }));
    return {
      ...common,
      outcome: 'found',
      count: summary.count,
      headline: `${plural(summary.count, 'complaint')} nearby in ${WINDOW_DAYS} days`,
      brief: commonest(types),
      blocks: compact<Block>([
        {type: 'bars', heading: 'Most reported', bars: topBars(types)},
        ...noiseBlocks(summary.noiseByHour),
        previewRows('Latest complaints', items, item => row(item, reader)),
      ]),
    };
  },
};
