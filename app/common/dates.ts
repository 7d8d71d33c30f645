import {dayOf, type Instant, type Period} from '@city/contract';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

// The server writes every time in New York's own offset. Reading the digits as
// they stand shows New York time wherever the phone is.

const written = new Map<string, string>();

/** Formatting is slow, and thousands of records share few days and minutes. */
function write(time: string, pattern: string): string {
  const key = time + pattern;
  const words = written.get(key) ?? format(parseISO(time), pattern);
  written.set(key, words);
  return words;
}

/** "Jan 6, 2027", of a day or an instant. */
export const formatDay = (time: string, pattern = 'MMM d, yyyy'): string =>
  write(dayOf(time), pattern);

/** "11 am" or "12:30 pm", of HH:MM. */
export const formatClock = (clock: string): string =>
  write(`2000-01-01T${clock}`, clock.endsWith(':00') ? 'h aaa' : 'h:mm aaa');

export const formatInstant = (time: Instant): string =>
  `${formatDay(time)}, ${formatClock(time.slice(11, 16))}`;

/** Leaves out midnight, which is what the city writes when it gives no time. */
export function formatDayAndTime(time: Instant, pattern?: string): string {
  const [day, clock] = [formatDay(time, pattern), time.slice(11, 16)];
  return clock === '00:00' ? day : `${day}, ${formatClock(clock)}`;
}

export function formatPeriod({from, to}: Period): string {
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, sameYear ? 'MMM d' : undefined)} to ${formatDay(to)}`;
}
