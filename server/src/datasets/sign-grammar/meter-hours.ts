import {squeeze} from '../../common/text.ts';
import {slotWords} from './plain-words.ts';
import {dayRange} from './times.ts';

const DAY = '(Mon|Tue|Wed|Thu|Fri|Sat|Sun)';
const CLOCK = String.raw`((?:[01]\d|2[0-3])[0-5]\d|2400)`;
const SLOT = new RegExp(`${DAY}(?:-${DAY})? ${CLOCK}-${CLOCK}`, 'g');
const TERM = new RegExp(
  String.raw`^(\d+) ?HR (Pas|Com) ${SLOT.source}(?:, ?${SLOT.source})*$`,
);

const clock = (digits = ''): string =>
  digits.replace('2400', '0000').replace(/^\d\d/, '$&:');

function termWords(term: string): string | undefined {
  const [, limit, vehicles] = TERM.exec(term) ?? [];
  const slots = Array.from(term.matchAll(SLOT), match => {
    const [, first = '', last = first] = match;
    const [from, to] = match.slice(3).map(clock);
    return slotWords({
      days: dayRange(first, last),
      hours: [from === to ? {} : {from, to}],
    });
  });
  const who = vehicles === 'Com' ? ', commercial vehicles only' : '';
  return limit && `${limit}-hour meter${who}: ${slots.join('; ')}`;
}

/** Reads "1HR Com Mon-Fri 0700-1600 / 3HR Pas Mon-Fri 1600-2200, Sat 0700-2200". Anything else keeps the city's words. */
export function meterWords(hours = ''): string {
  const terms = hours.split('/').map(squeeze).map(termWords);
  return terms.every(Boolean)
    ? terms.join('. ')
    : `Meter: ${squeeze(hours) || 'hours not listed'}`;
}
