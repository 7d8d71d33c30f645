import {formatNumber} from '../../../common/numbers';
import type {SeriesPoint} from './blocks';

/** Text centred on `x`, with its baseline at `y`. */
type Caption = {x: number; y: number; text: string};

export type SparklineShape = {
  path: string;
  dots: {x: number; y: number}[];
  baseline: number;
  /** Each point's figure, beside its dot. */
  values: Caption[];
  /** The months under the baseline, and the words in each gap. */
  labels: Caption[];
  /** A band from the top to the baseline over each run of missing points. */
  gaps: {x: number; width: number}[];
};

export const SPARKLINE = {width: 320, height: 88, fontSize: 11} as const;

const LINE = SPARKLINE.fontSize + 2;
const LETTER_WIDTH = SPARKLINE.fontSize * 0.52;
const CLEARANCE = 7;

/** At most four characters, to fit over one month. */
function figure(value: number): string {
  if (value < 1000) {
    return String(value);
  }
  const thousands = value / 1000;
  return `${formatNumber(thousands < 10 ? thousands : Math.round(thousands))}k`;
}

/** Nothing if a word does not fit: the chart's sentence says it too. */
function wrapped(text: string, width: number): string[] {
  const letters = Math.max(Math.floor(width / LETTER_WIDTH), 1);
  const fits = text.split(' ').every(word => word.length <= letters);
  const line = new RegExp(`\\S.{0,${letters - 1}}(?= |$)`, 'g');
  return (fits && text.match(line)) || [];
}

type Gap = {first: number; last: number; reason: string};

/** The runs of points that are missing for the same reason, by index. */
export function gapsIn(points: SeriesPoint[]): Gap[] {
  const gaps: Gap[] = [];
  points.forEach(({value, gap: reason = ''}, index) => {
    if (value !== null) {
      return;
    }
    const open = gaps[gaps.length - 1];
    if (open?.last === index - 1 && open.reason === reason) {
      open.last = index;
    } else {
      gaps.push({first: index, last: index, reason});
    }
  });
  return gaps;
}

/** Where a series is drawn in a box. The scale starts at zero, and the line breaks at a gap. */
export function sparklineShape(
  points: SeriesPoint[],
  width: number = SPARKLINE.width,
  height: number = SPARKLINE.height,
): SparklineShape {
  const highest = Math.max(1, ...points.map(({value}) => value ?? 0));
  const slot = width / points.length;
  const middle = (index: number): number => Math.round((index + 0.5) * slot);
  const baseline = height - LINE - 5;
  const rise = baseline - LINE - CLEARANCE;
  const placed = points.map(({value}, index) =>
    value === null
      ? undefined
      : {
          x: middle(index),
          y: Math.round(baseline - (value / highest) * rise),
          value,
        },
  );
  const dots = placed.filter(dot => dot !== undefined);
  const gaps = gapsIn(points).map(({first, last, reason}) => ({
    x: Math.round(first * slot) + 1,
    width: Math.round((last - first + 1) * slot) - 1,
    reason,
  }));
  const reasons = gaps.flatMap(gap =>
    wrapped(gap.reason, gap.width).map((text, line, lines) => ({
      x: gap.x + gap.width / 2,
      y: Math.round(baseline / 2 + (line + 0.8 - lines.length / 2) * LINE),
      text,
    })),
  );
  const months = points.map(({label}, index) => ({
    x: middle(index),
    y: height - 3,
    text: label.slice(0, 3),
  }));
  return {
    path: placed
      .map((dot, index) =>
        dot ? `${placed[index - 1] ? 'L' : 'M'}${dot.x} ${dot.y}` : '',
      )
      .join(''),
    dots,
    baseline,
    values: dots.map(({x, y, value}, index) => {
      // Above a sharp dip the line would cross the figure.
      const inDip = [dots[index - 1], dots[index + 1]].every(
        other => other && other.y < y - CLEARANCE,
      );
      const below = inDip && y + LINE < baseline;
      return {x, y: below ? y + LINE : y - CLEARANCE, text: figure(value)};
    }),
    labels: [...months, ...reasons],
    gaps,
  };
}
