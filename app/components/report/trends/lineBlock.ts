import {compact} from '../../../common/lists';
import {counted, formatNumber, plural} from '../../../common/numbers';
import type {Block, SeriesPoint} from '../model/blocks';
import {gapsIn} from '../model/sparkline';
import {
  GAP_WORDS,
  monthRange,
  QUARTER,
  totalOf,
  type TrendLine,
} from './trendLines';

const gapSentences = (points: SeriesPoint[]): string[] =>
  gapsIn(points).map(({first, last, reason}) => {
    const missing = points.slice(first, last + 1);
    return missing.length === points.length
      ? `${reason}.`
      : `${reason}: ${monthRange(missing)}.`;
  });

function totalSentence(
  {points, unit, change}: TrendLine,
  months: string,
): string {
  const total = `${counted(totalOf(points), unit)} in ${months}.`;
  return change
    ? `${total} ${change.months} had ${formatNumber(change.latest)}, ${change.direction ? `${change.direction} from` : 'against'} ${formatNumber(change.before)} in the ${QUARTER} months before.`
    : total;
}

/** Rats can only be found where somebody looks. */
function noneSentence(line: TrendLine, months: string): string {
  if (line.kind !== 'rodents') {
    return `No ${plural(0, line.unit)} in ${months}.`;
  }
  const visits = line.months.reduce((sum, {count}) => sum + (count ?? 0), 0);
  return visits > 0
    ? `No rats found at ${counted(visits, 'visit')} in ${months}.`
    : `No inspections in ${months}, which does not mean there are no rats.`;
}

/** A sparkline and its sentence; the sentence alone where there is nothing to draw. */
export function lineBlock(line: TrendLine): Block {
  const {heading, points} = line;
  const known = points.filter(({value}) => value !== null).length;
  const drawn = totalOf(points) > 0;
  const text = compact([
    known > 0 &&
      (drawn ? totalSentence : noneSentence)(line, counted(known, 'month')),
    ...gapSentences(points),
  ]).join(' ');
  if (drawn) {
    return {type: 'sparkline', heading, points, text};
  }
  return points.some(({gap}) => gap === GAP_WORDS.failed)
    ? {type: 'notice', tone: 'caution', heading, text}
    : {type: 'text', heading, text};
}
