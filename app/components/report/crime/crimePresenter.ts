import {
  RADIUS_M,
  type CrimeLevel,
  type CrimeRecord,
  type ReportPart,
} from '@city/contract';
import {formatDay, formatInstant, formatPeriod} from '../../../common/dates';
import {compact} from '../../../common/lists';
import {plural} from '../../../common/numbers';
import type {Tone} from '../../../styles/tokens';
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
  within,
} from '../model/phrases';
import type {Presenter, Reader} from '../model/presenter';
import {compareWithTypical} from './yardstick';

const LEVELS: Record<CrimeLevel | 'unknown', {text: string; tone: Tone}> = {
  felony: {text: 'Felony', tone: 'danger'},
  misdemeanor: {text: 'Misdemeanor', tone: 'accent'},
  violation: {text: 'Violation', tone: 'caution'},
  unknown: {text: 'Level not given', tone: 'neutral'},
};

const NOT_A_RATING: Block = {
  type: 'notice',
  tone: 'neutral',
  text: 'These figures come from reported incidents and are not a safety rating.',
};

function row(record: CrimeRecord, reader: Reader): RowView {
  const {id, title, detail, date, occurredAt} = record;
  const badge = LEVELS[record.level ?? 'unknown'];
  return {
    id,
    title,
    badge,
    subtitle: detail,
    meta: whenAndWhere(record, reader),
    tags: [badge.text],
    link: sourceLink(record),
    details: facts({
      Reported: date && formatDay(date),
      Happened: occurredAt && formatInstant(occurredAt),
      'Kind of place': detail,
      Distance: distanceAway(record, reader),
    }),
  };
}

function breakdown(
  {summary, items}: ReportPart<'crime'>,
  reader: Reader,
): Block[] {
  const shares = Object.entries(LEVELS).map(([level, {text, tone}]) => ({
    label: text,
    tone,
    value: summary.byLevel.find(({type}) => type === level)?.count ?? 0,
  }));
  return compact<Block>([
    {
      type: 'shares',
      heading: 'By seriousness',
      shares: shares.filter(({value}) => value > 0),
    },
    {type: 'bars', heading: 'Most reported', bars: topBars(summary.byType)},
    previewRows('Latest reports', items, item => row(item, reader)),
  ]);
}

export const crimePresenter: Presenter<'crime'> = {
  order: 'newest',
  row,
  account(part, reader) {
    const {summary, period, priorPeriod, typical} = part;
    const scope = areaScope(RADIUS_M.block, reader, period);
    if (!period) {
      return unpublished(scope);
    }
    const comparison = typical && compareWithTypical(summary.count, typical);
    const compared = comparison?.blocks ?? [];
    const common = {
      scope,
      detail: trendSentence(summary),
      brief: compact([formatPeriod(period), comparison?.brief]).join(', '),
      notes: compact([
        'The police publish by the quarter, so the period ends where their data ends.',
        priorPeriod && `The earlier period is ${formatPeriod(priorPeriod)}.`,
        comparison?.note ??
          'The comparison with a typical address in the borough is not available at the moment.',
        'Rape and sex crimes are left out: to protect victims, the police do not publish where they happened.',
        'Other reports are placed at the nearest corner or mid-block, so a store or station can gather many. Some murders are not placed where they happened.',
        'A felony is the most serious kind of offense and a violation the least.',
      ]),
    };
    return summary.count === 0
      ? {
          ...common,
          outcome: 'none',
          headline: `${NO_RECORDS} of police data`,
          blocks: [...compared, NOT_A_RATING],
        }
      : {
          ...common,
          outcome: 'found',
          count: summary.count,
          headline: `${plural(summary.count, 'crime')} reported ${within(RADIUS_M.block, reader)}`,
          blocks: [...compared, ...breakdown(part, reader), NOT_A_RATING],
        };
  },
};
