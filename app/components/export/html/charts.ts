import {formatNumber} from '../../../common/numbers';
import {colors, tones} from '../../../styles/tokens';
import type {Quantity, SeriesPoint} from '../../report/model/blocks';
import {WEEKDAY_NAMES} from '../../report/model/chartText';
import {sparklineShape} from '../../report/model/sparkline';
import {markup, type Markup} from './markup';
import {PAGE} from './page';

// Marks are SVG, which is printed even where backgrounds are not.
const BAR_WIDTH = 120;
const COLUMN_HEIGHT = 24;
const [SPARK_HEIGHT, SPARK_HEADROOM] = [32, 10];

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

export function sparklineChart(points: SeriesPoint[]): Markup {
  const width = PAGE.columnWidth;
  const {path, dots, baseline} = sparklineShape(points, width, SPARK_HEIGHT);
  const values = points.flatMap(({value}) =>
    value === null ? [] : formatNumber(value),
  );
  const marks = dots.map(
    ({x, y}, index) =>
      markup`<circle cx="${x}" cy="${y}" r="2" fill="${colors.accentText}"/><text x="${x}" y="${y - 5}">${values[index]}</text>`,
  );
  return markup`<svg width="${width}" height="${SPARK_HEIGHT + SPARK_HEADROOM}">
<g transform="translate(0 ${SPARK_HEADROOM})">
<path d="M0 ${baseline}H${width}" stroke="${colors.outline}"/>
<path d="${path}" fill="none" stroke="${colors.accent}" stroke-width="2"/>${marks}</g></svg>
<div class="ends fine"><span>${points[0]?.label}</span> <span>${points[points.length - 1]?.label}</span></div>`;
}

export const weekChart = (days: number[]): Markup =>
  markup`<div class="band week">${WEEKDAY_NAMES.map(
    (name, index) =>
      markup`<div class="${days.includes(index + 1) && 'marked'}">${name.slice(0, 3)}</div>`,
  )}</div>`;
