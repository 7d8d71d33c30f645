import type {ParkingRule} from '@city/contract';

export type Days = Pick<ParkingRule, 'days' | 'schoolDays'>;
/** Neither time means all day. */
export type Hours = Pick<ParkingRule, 'from' | 'to'>;
export type Slot = Days & {hours: Hours[]};

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
// prettier-ignore
export const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const dayNumber = (name: string): number =>
  DAY_NAMES.findIndex(day => day.toUpperCase().startsWith(name.toUpperCase())) +
  1;

/** A range may run over the weekend, as Friday to Monday does. */
export function dayRange(first: string, last: string): number[] {
  const after = (day: number): number => (day - dayNumber(first) + 7) % 7;
  return EVERY_DAY.filter(day => after(day) <= after(dayNumber(last)));
}

function clock(written: string): string {
  const time = written.replace('NOON', '12PM').replace('MIDNIGHT', '12AM');
  const [hour, minute = '00'] = time.slice(0, -2).split(':');
  const hours = (Number(hour) % 12) + (time.endsWith('PM') ? 12 : 0);
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

/** "9:30-11AM" shares its AM. "11-12:30PM" cannot, and is not guessed at. */
export function hoursBetween(start: string, end: string): Hours | undefined {
  const to = clock(end);
  if (/\D$/.test(start)) {
    return clock(start) === to ? undefined : {from: clock(start), to};
  }
  const from = /^\d/.test(end) && clock(start + end.slice(-2));
  return from && from < to ? {from, to} : undefined;
}

const DAY_MINUTES = 24 * 60;
const minuteOf = (time = '00:00'): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const minutesLong = ({from, to}: Hours): number =>
  (minuteOf(to) - minuteOf(from) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
