import {
  dayOf,
  TREND_MONTHS,
  WINDOW_DAYS,
  type Day,
  type Instant,
  type Period,
} from '@city/contract';
import {TZDate} from '@date-fns/tz';
import {addDays as shiftDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {LRUCache} from 'lru-cache';

/** New York local time without an offset, as the city writes it: YYYY-MM-DDTHH:MM:SS. */
export type WallTime = string;

const NEW_YORK = 'America/New_York';
const inNewYork = (time: Date | number | string): TZDate =>
  new TZDate(+new Date(time), NEW_YORK);
const asDay = (date: Date): Day => formatISO(date, {representation: 'date'});

// Zone look-ups are slow, and a long list repeats the same few of them.
const instants = new LRUCache<number, Instant>({
  max: 1000,
  memoMethod: second => formatISO(inNewYork(second * 1000)),
});
const offsets = new LRUCache<WallTime, string>({
  max: 50_000,
  memoMethod: wall => formatISO(parseISO(wall, {in: inNewYork})).slice(19),
});

export const instantAt = (epochMs: number): Instant =>
  instants.memo(Math.floor(epochMs / 1000));

export const today = (): Day => dayOf(instantAt(Date.now()));

export function toInstant(wall: WallTime): Instant {
  // The clocks only ever change at 2 am.
  const sameOffset = wall.slice(11) < '02' ? '00:00:00' : '12:00:00';
  return wall + offsets.memo(`${dayOf(wall)}T${sameOffset}`);
}

/** When something happened; nothing if the city's date is missing or impossible. */
export const recordDate = (wall: WallTime | undefined): Instant | undefined =>
  wall && wall > '1901' && dayOf(wall) <= today() ? toInstant(wall) : undefined;

export const addDays = (day: Day, count: number): Day =>
  asDay(shiftDays(parseISO(day), count));

/** The first day of the month that is `count` months after the one of `day`. */
export const monthStart = (day: Day, count = 0): Day =>
  asDay(addMonths(startOfMonth(parseISO(day)), count));

export const windowEnding = (to: Day, days: number = WINDOW_DAYS): Period => ({
  from: addDays(to, 1 - days),
  to,
});

export const priorWindow = ({from}: Period): Period =>
  windowEnding(addDays(from, -1));

/** The twelve whole months before the one of `day`. */
export const trendPeriod = (day: Day): Period => ({
  from: monthStart(day, -TREND_MONTHS),
  to: addDays(monthStart(day), -1),
});

export const isDuring = (
  time: string | undefined,
  {from, to}: Period,
): boolean => time !== undefined && dayOf(time) >= from && dayOf(time) <= to;
