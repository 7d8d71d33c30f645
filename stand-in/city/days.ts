import {TZDate} from '@date-fns/tz';
import {addDays, formatISO, parseISO} from 'date-fns';

/** YYYY-MM-DD */
export const asDay = (date: Date): string =>
  formatISO(date, {representation: 'date'});

export const today = (): string => asDay(TZDate.tz('America/New_York'));

export const shiftDay = (day: string, count: number): string =>
  asDay(addDays(parseISO(day), count));

const firstDay = today();

/** Counted from the day on which this process began. A negative count is in the future. */
export const daysAgo = (count: number): string => shiftDay(firstDay, -count);

/** The portal's floating timestamp. */
export const stamp = (day: string, time = '00:00:00'): string =>
  `${day}T${time}.000`;

export const clockTime = (hour: number, minute: number): string =>
  [hour, minute, 0].map(part => String(part).padStart(2, '0')).join(':');
