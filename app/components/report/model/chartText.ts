import {formatNumber} from '../../../common/numbers';
import type {SeriesPoint} from './blocks';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** A chart's values in words, for screen readers and the text file. */
export const valuesInWords = (points: SeriesPoint[]): string =>
  points
    .map(
      ({label, value, gap = 'no data'}) =>
        `${label}: ${value === null ? gap : formatNumber(value)}`,
    )
    .join('; ');
