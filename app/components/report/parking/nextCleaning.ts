import {
  curbName,
  dayOf,
  type Cleaning,
  type Curb,
  type Instant,
  type ReportPart,
} from '@city/contract';
import {formatClock, formatDay} from '../../../common/dates';
import {compact, listed} from '../../../common/lists';
import type {Account, Reader} from '../model/presenter';

type Parking = ReportPart<'parking'>;

const NAMED_HOURS: Record<string, string> = {
  '00:00': 'midnight',
  '12:00': 'noon',
};

function clock(time: Instant): string {
  const digits = time.slice(11, 16);
  return NAMED_HOURS[digits] ?? formatClock(digits);
}

const date = ({from}: Cleaning): string => formatDay(from, 'EEE, MMM d');

/** It never breaks across lines. */
const hours = ({from, to}: Cleaning): string =>
  `${clock(from)} to ${clock(to)}`.replace(/ /g, '\u00a0');

const dateAndHours = (cleaning: Cleaning): string =>
  `${date(cleaning)}, ${hours(cleaning)}`;

const notOver = (cleanings: Cleaning[], {now}: Reader): Cleaning[] =>
  cleanings.filter(({to}) => Date.parse(to) > now);

const hasBegun = ({from}: Cleaning, {now}: Reader): boolean =>
  Date.parse(from) <= now;

/** A curb's next cleaning, and any that are called off before it. */
export function nextOnCurb(
  curb: Curb,
  {suspensionsThrough}: Parking,
  reader: Reader,
): string {
  const [next] = notOver(curb.cleanings, reader);
  if (!next) {
    return 'Refresh for the next cleaning.';
  }
  const hoursVary = new Set(curb.cleanings.map(hours)).size > 1;
  const skipped = notOver(curb.suspended, reader).filter(
    ({from}) => from < next.from,
  );
  return compact([
    hasBegun(next, reader)
      ? `Cleaning is under way until ${clock(next.to)}.`
      : `Next cleaning: ${hoursVary ? dateAndHours(next) : date(next)}.`,
    skipped.length > 0 &&
      `Suspended on ${listed([...new Set(skipped.map(date))])}.`,
    dayOf(next.from) > suspensionsThrough &&
      'Holiday suspensions are not known for that date.',
  ]).join(' ');
}

/** The soonest cleaning on any curb; of two at once, that of the nearer curb. */
export function cleaningLead(
  part: Parking,
  reader: Reader,
): Pick<Account, 'headline' | 'detail' | 'brief'> {
  const {curbs, items, cleaningsThrough} = part;
  const unread = items.find(({broom, understood}) => broom && !understood);
  const coming = curbs.flatMap(curb =>
    notOver(curb.cleanings, reader).map(cleaning => ({
      curb,
      cleaning,
      start: Date.parse(cleaning.from),
    })),
  );
  const earliest = Math.min(...coming.map(({start}) => start));
  const soonest = coming.find(({start}) => start === earliest);
  if (soonest) {
    const {curb, cleaning} = soonest;
    const doubt = unread
      ? '. Another cleaning sign nearby could not be read'
      : '';
    return {
      headline: `${hasBegun(cleaning, reader) ? 'Cleaning under way' : 'Next cleaning'} ${dateAndHours(cleaning)}`,
      detail: `${compact([curbName(curb), curb.between]).join(', between ')}${doubt}.`,
      brief: `on ${curbName(curb)}${doubt}`,
    };
  }
  if (items.some(({broom, understood}) => broom && understood)) {
    return {
      headline: 'Next cleaning not known',
      detail: `The dates in this report ran out on ${formatDay(cleaningsThrough)}. Refresh it for new ones.`,
      brief: 'as this report’s dates have run out',
    };
  }
  return unread
    ? {
        headline: 'Cleaning times could not be read',
        detail: `Check the street cleaning sign on ${curbName(unread)}.`,
        brief: `so check the sign on ${curbName(unread)}`,
      }
    : {
        headline: 'No street cleaning sign found',
        detail: 'The city’s list can miss signs, so read those on the street.',
        brief: 'but other rules may apply',
      };
}
