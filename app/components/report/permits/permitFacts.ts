import {
  RADIUS_M,
  type NearbyCount,
  type ReportPart,
  type Shed,
} from '@city/contract';
import {differenceInMonths} from 'date-fns/differenceInMonths';
import {parseISO} from 'date-fns/parseISO';
import {formatDay} from '../../../common/dates';
import {compact} from '../../../common/lists';
import {counted} from '../../../common/numbers';
import type {Fact} from '../model/blocks';
import {within} from '../model/phrases';
import type {Reader} from '../model/presenter';
import {whatIsMissing} from '../model/sourceLines';

type Finding = Omit<Fact, 'label'>;

const UNCHECKED: Finding = {value: 'Could not be checked', tone: 'caution'};

function lengthOfRun(since: string, {now}: Reader): string | undefined {
  const months = differenceInMonths(now, parseISO(since));
  const length =
    months < 24
      ? counted(months, 'month')
      : counted(Math.floor(months / 12), 'year');
  return months > 0 ? `Its permits go back ${length}.` : undefined;
}

function shedFinding(
  {since, lastDay, lapsed}: Shed,
  partial: boolean,
  reader: Reader,
): Finding {
  if (lapsed) {
    return {
      value: 'May still be up',
      note: `Its permit ended ${formatDay(lastDay)}, and its removal is not on record.`,
    };
  }
  return {
    value: since
      ? `Since ${partial ? 'at least ' : ''}${formatDay(since, 'MMM yyyy')}`
      : 'Permit in force',
    note: compact([
      since && !partial && lengthOfRun(since, reader),
      `The current permit runs through ${formatDay(lastDay)}.`,
    ]).join(' '),
  };
}

function shedFact(part: ReportPart<'permits'>, reader: Reader): Fact {
  const {sheds, match} = part;
  const label = 'Sidewalk shed';
  if (!sheds?.[0]) {
    return {label, ...(sheds ? {value: 'No permit in force'} : UNCHECKED)};
  }
  const {address} = sheds[0];
  const {value, note} = shedFinding(
    sheds[0],
    whatIsMissing(part) !== '',
    reader,
  );
  return {
    label,
    value,
    tone: 'accent',
    note: compact([
      match !== 'building' && address && `At ${address}.`,
      note,
      sheds.length > 1 &&
        `${counted(sheds.length - 1, 'other building')} here may have one too.`,
    ]).join(' '),
  };
}

function nearbyFinding(
  nearby: NearbyCount | undefined,
  thing: string,
): Finding {
  if (!nearby) {
    return UNCHECKED;
  }
  const found = nearby.count > 0 ? counted(nearby.count, thing) : 'None found';
  return {
    value: {
      complete: found,
      partial: `At least ${found}`,
      unpublished: 'Not published yet',
    }[nearby.coverage],
  };
}

/** What someone living here would see and hear. Each line stands or fails alone. */
export function permitFacts(
  part: ReportPart<'permits'>,
  reader: Reader,
): Fact[] {
  const {majorWork, closures} = part.summary;
  const radius = within(RADIUS_M.block, reader);
  return compact([
    part.published && shedFact(part, reader),
    {label: `Major work ${radius}`, ...nearbyFinding(majorWork, 'site')},
    {label: `Street closures ${radius}`, ...nearbyFinding(closures, 'place')},
  ]);
}
