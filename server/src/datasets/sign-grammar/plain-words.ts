import {DAY_NAMES, type Days, type Hours, type Slot} from './times.ts';

const list = new Intl.ListFormat('en-GB');

function clockWords(time: string): string {
  const [hour, minute] = [Number(time.slice(0, 2)), time.slice(2)];
  return (
    {'00:00': 'midnight', '12:00': 'noon'}[time] ??
    `${hour % 12 || 12}${minute === ':00' ? '' : minute} ${hour < 12 ? 'am' : 'pm'}`
  );
}

function hoursWords({from, to}: Hours): string {
  if (!from || !to) {
    return 'all day';
  }
  const overnight = to < from && to !== '00:00';
  return `${clockWords(from)} to ${clockWords(to)}${overnight ? ' the next day' : ''}`;
}

function daysWords({days, schoolDays}: Days): string {
  if (schoolDays || days.length === 7) {
    return schoolDays ? 'School days' : 'Every day';
  }
  const names = DAY_NAMES.filter((_, index) => days.includes(index + 1));
  const unbroken = Math.max(...days) - Math.min(...days) === days.length - 1;
  return unbroken && days.length > 2
    ? `${names[0]} to ${names.at(-1)}`
    : list.format(names);
}

/** "Tuesday and Friday, 11 am to 12:30 pm". */
export const slotWords = (slot: Slot): string =>
  slot.days.length === 7 && slot.hours.every(({from}) => !from)
    ? 'At all times'
    : `${daysWords(slot)}, ${list.format(slot.hours.map(hoursWords))}`;
