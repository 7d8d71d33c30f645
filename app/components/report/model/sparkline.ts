import type {SeriesPoint} from './blocks';

export type SparklineShape = {
  path: string;
  dots: {x: number; y: number}[];
  baseline: number;
};

const INSET = 4;

/** Where a series is drawn in a box. The scale starts at zero, and the line breaks at a gap. */
export function sparklineShape(
  points: SeriesPoint[],
  width: number,
  height: number,
): SparklineShape {
  const highest = Math.max(1, ...points.map(({value}) => value ?? 0));
  const baseline = height - INSET;
  const placed = points.map(({value}, index) =>
    value === null
      ? undefined
      : {
          x: Math.round(((index + 0.5) * width) / points.length),
          y: Math.round(baseline - (value / highest) * (baseline - INSET)),
        },
  );
  return {
    path: placed
      .map((dot, index) =>
        dot ? `${placed[index - 1] ? 'L' : 'M'}${dot.x} ${dot.y}` : '',
      )
      .join(''),
    dots: placed.filter(dot => dot !== undefined),
    baseline,
  };
}
