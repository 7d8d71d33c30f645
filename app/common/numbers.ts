export type Units = 'imperial' | 'metric';

const FEET_PER_METRE = 3.28084;
const FEET_PER_MILE = 5280;

const digits = new Intl.NumberFormat('en-US', {maximumFractionDigits: 1});

export const formatNumber = (value: number): string => digits.format(value);

export const plural = (count: number, one: string, many = `${one}s`): string =>
  count === 1 ? one : many;

/** "1 home", "1,200 homes". */
export const counted = (count: number, one: string, many?: string): string =>
  `${formatNumber(count)} ${plural(count, one, many)}`;

export function formatDistance(metres: number, units: Units): string {
  if (units === 'metric') {
    return metres < 1000
      ? `${Math.round(metres)}\u00a0m`
      : `${formatNumber(metres / 1000)}\u00a0km`;
  }
  const feet = metres * FEET_PER_METRE;
  return feet < 995
    ? `${Math.max(Math.round(feet / 10), 1) * 10}\u00a0ft`
    : `${formatNumber(feet / FEET_PER_MILE)}\u00a0mi`;
}
