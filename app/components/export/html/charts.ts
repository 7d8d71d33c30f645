import {formatNumber} from '../../../common/numbers';
import {colors, tones} from '../../../styles/tokens';
import type {Quantity, SeriesPoint} from '../../report/model/blocks';
import {WEEKDAY_NAMES} from '../../report/model/chartText';
import {
  SPARKLINE,
  sparklineShape,
  type SparklineShape,
} from '../../report/model/sparkline';
import {markup, type Markup} from './markup';
import {PAGE} from './page';

// Marks are SVG, which is printed even where backgrounds are not.
const BAR_WIDTH = 160;
const COLUMN_HEIGHT = 24;
const SPARK_HEIGHT = 56;
/** Brings the screen's lettering down to the size of print. */
const SPARK_SCALE = 0.75;

const mark = (x: number, width: number, height: number, fill: string): Markup =>
  markup`<rect x="${x}" width="${width}" height="${height}" rx="2" fill="${fill}"/>`;

/** A value that is not zero never shrinks to nothing. */
const scaled = (value: number, whole: number, size: number): number =>
  Math.ceil((value * size) / Math.max(whole, 1));

const valuesOf = (quantities: Quantity[]): number[] =>
  quantities.map(({value}) => value);

const sumOf = (quantities: Quantity[]): number =>
  quantities.reduce((sum, {value}) => sum + value, 0);

function bar(
  {label, value, tone = 'accent'}: Quantity,
  whole: number,
  before = 0,
): Markup {
  const width = scaled(value, whole, BAR_WIDTH);
  const x = Math.min(scaled(before, whole, BAR_WIDTH), BAR_WIDTH - width);
  return markup`<div class="bar"><span>${label}</span> <b>${formatNumber(value)}</b>
<svg width="${BAR_WIDTH}" height="7">${[
    mark(0, BAR_WIDTH, 7, colors.field),
    mark(x, width, 7, tones[tone].fill),
  ]}</svg></div>`;
}

export const barsChart = (bars: Quantity[]): Markup[] =>
  bars.map(each => bar(each, Math.max(...valuesOf(bars))));

/** Each part has its own line and its own stretch of the whole, so it needs no color key. */
export const sharesChart = (shares: Quantity[]): Markup[] =>
  shares.map((share, index) =>
    bar(share, sumOf(shares), sumOf(shares.slice(0, index))),
  );

export function columnsChart(columns: Quantity[]): Markup {
  const width = Math.floor(PAGE.columnWidth / columns.length) - 4;
  const highest = Math.max(...valuesOf(columns));
  const plot = columns.map(({value, tone = 'accent'}) => {
    const height = scaled(value, highest, COLUMN_HEIGHT);
    return markup`<div><b>${formatNumber(value)}</b>
<svg width="${width}" height="${height}">${mark(0, width, height, tones[tone].fill)}</svg></div>`;
  });
  const labels = columns.map(({label}) => markup`<div>${label}</div>`);
  return markup`<div class="band plot">${plot}</div><div class="band fine">${labels}</div>`;
}

const captions = (all: SparklineShape['labels']): Markup[] =>
  all.map(
    ({x, y, text}) =>
      markup`<text x="${Math.round(x)}" y="${y}">${text}</text>`,
  );

export function sparklineChart(points: SeriesPoint[]): Markup {
  const width = Math.round(PAGE.columnWidth / SPARK_SCALE);
  const height = Math.round(SPARK_HEIGHT / SPARK_SCALE);
  const {path, dots, baseline, values, labels, gaps} = sparklineShape(
    points,
    width,
    height,
  );
  return markup`<svg width="${PAGE.columnWidth}" height="${SPARK_HEIGHT}" viewBox="0 0 ${width} ${height}" font-size="${SPARKLINE.fontSize}" text-anchor="middle">
${gaps.map(gap => mark(gap.x, gap.width, baseline, colors.field))}
<path d="M0 ${baseline}H${width}" stroke="${colors.outline}"/>
<path d="${path}" fill="none" stroke="${colors.accent}" stroke-width="2"/>
${dots.map(({x, y}) => markup`<circle cx="${x}" cy="${y}" r="3" fill="${colors.accent}"/>`)}
<g fill="${colors.title}">${captions(values)}</g>
<g fill="${colors.secondary}">${captions(labels)}</g></svg>`;
}

export const weekChart = (days: number[]): Markup =>
  markup`<div class="band week">${WEEKDAY_NAMES.map(
    (name, index) =>
      markup`<div class="${days.includes(index + 1) && 'marked'}">${name.slice(0, 3)}</div>`,
  )}</div>`;
