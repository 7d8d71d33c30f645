import type {Cleaning, Curb, Day, ParkingRule} from '@city/contract';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {addDays, toInstant} from '../../common/calendar.ts';
import {compareText, uniqueBy} from '../../common/collections.ts';
import {SUSPENDED_DAYS} from '../../datasets/cleaning-suspensions.source.ts';

/** How long a saved report can still name the next cleaning. */
export const DAYS_AHEAD = 42;

type CalendarDay = {day: Day; next: Day; weekday: number};

/** It begins yesterday, as a night's cleaning may still be under way. */
export const weeksAhead = (today: Day): CalendarDay[] =>
  Array.from({length: DAYS_AHEAD + 2}, (_, index) => {
    const day = addDays(today, index - 1);
    return {day, next: addDays(day, 1), weekday: getISODay(parseISO(day))};
  });

function occurrence(
  {from = '00:00', to = '00:00'}: ParkingRule,
  {day, next}: CalendarDay,
): Cleaning & {off: boolean} {
  const endDay = to > from ? day : next;
  return {
    from: toInstant(`${day}T${from}:00`),
    to: toInstant(`${endDay}T${to}:00`),
    // One that runs past midnight stands unless both of its days are suspended.
    off:
      SUSPENDED_DAYS.has(day) && (to === '00:00' || SUSPENDED_DAYS.has(endDay)),
  };
}

export function cleaningTimes(
  rules: ParkingRule[],
  dates: CalendarDay[],
): Pick<Curb, 'cleanings' | 'suspended'> {
  const weekly = uniqueBy(
    rules
      .filter(({type}) => type === 'cleaning')
      .flatMap(rule => rule.days.map(weekday => ({...rule, weekday}))),
    ({weekday, from, to}) => [weekday, from, to].join(),
  ).sort((a, b) => compareText(a.from, b.from) || compareText(b.to, a.to));
  const times = {cleanings: [] as Cleaning[], suspended: [] as Cleaning[]};
  for (const date of dates) {
    for (const rule of weekly.filter(({weekday}) => weekday === date.weekday)) {
      const {off, ...cleaning} = occurrence(rule, date);
      times[off ? 'suspended' : 'cleanings'].push(cleaning);
    }
  }
  return times;
}
