import {
  curbName,
  type Curb,
  type ParkingSign,
  type ReportPart,
  type SignStatement,
} from '@city/contract';
import {compact, dotted} from '../../../common/lists';
import {counted} from '../../../common/numbers';
import type {Block, Fact, RowView} from '../model/blocks';
import {facts, sourceLink} from '../model/phrases';
import type {Reader} from '../model/presenter';
import {nextOnCurb} from './nextCleaning';
import {arrowWords, signRow, whereItStands} from './signRow';

type Parking = ReportPart<'parking'>;

/** As a rule, the two sides of the nearest block. Each other curb gets one row. */
const CURBS_IN_FULL = 2;

type CurbView = {
  curb: Curb;
  signs: ParkingSign[];
  days: number[];
  /** Its cleaning days and hours, or why there are none. */
  schedule: string;
  next?: string;
  rules: RowView[];
};

const distinct = <T>(values: T[]): T[] => [...new Set(values)];

/** One row for each thing that the signs say, which opens the nearest sign that says it. */
function ruleRows(signs: ParkingSign[], reader: Reader): RowView[] {
  return signs.flatMap(sign => {
    const alike = signs.filter(({title}) => title === sign.title);
    if (alike[0] !== sign) {
      return [];
    }
    const where = whereItStands(sign, reader);
    const said: Partial<SignStatement>[] = sign.understood
      ? sign.statements
      : [{}];
    return said.map(({what = sign.title, when}, index) => ({
      ...signRow(sign, reader),
      id: `${sign.id}-${index}`,
      title: what,
      subtitle: when,
      meta:
        alike.length > 1
          ? dotted(
              counted(alike.length, 'sign'),
              sign.distanceM === undefined ? where : `Nearest ${where}`,
            )
          : dotted(where, arrowWords(sign)),
    }));
  });
}

function scheduleWords(brooms: ParkingSign[]): string {
  const times = distinct(
    brooms.flatMap(({statements}) => statements.map(({when}) => when)),
  );
  if (times.length === 0) {
    return brooms.length > 0
      ? 'Its street cleaning sign could not be read.'
      : 'No street cleaning sign found.';
  }
  return `${times.length > 1 ? 'It differs along this curb: ' : ''}${times.join('; ')}.`;
}

function viewOf(curb: Curb, part: Parking, reader: Reader): CurbView {
  const signs = part.items.filter(({curbId}) => curbId === curb.id);
  const brooms = signs.filter(({broom}) => broom);
  const days = distinct(
    brooms.flatMap(({rules}) => rules.flatMap(rule => rule.days)),
  );
  return {
    curb,
    signs,
    days,
    schedule: scheduleWords(brooms),
    next: days.length > 0 ? nextOnCurb(curb, part, reader) : undefined,
    rules: ruleRows(
      signs.filter(({broom, understood}) => !(broom && understood)),
      reader,
    ),
  };
}

function inFull(
  {curb, days, schedule, next, rules}: CurbView,
  {curbs}: Parking,
): Block[] {
  const namesakes = curbs.filter(other => curbName(other) === curbName(curb));
  const heading = dotted(
    curbName(curb),
    namesakes.length > 1 && curb.between && `Between ${curb.between}`,
  );
  return compact<Block>([
    next
      ? {type: 'week', heading, days, text: `${schedule}\n${next}`}
      : {type: 'text', heading, text: schedule},
    rules.length > 0 && {type: 'rows', rows: rules},
  ]);
}

const asRow = ({
  curb,
  signs: [nearest],
  schedule,
  next,
  rules,
}: CurbView): RowView => ({
  id: curb.id,
  title: curbName(curb),
  subtitle: next ? `Cleaning: ${schedule}` : schedule,
  meta: dotted(
    curb.between && `Between ${curb.between}`,
    rules.length > 0 && counted(rules.length, 'other rule'),
  ),
  tags: [],
  link: nearest && sourceLink(nearest),
  details: [
    ...facts({
      Between: curb.between,
      'Street cleaning': compact([schedule, next]).join(' '),
    }),
    ...rules.map(({title, subtitle, meta}): Fact =>
      subtitle
        ? {label: title, value: subtitle, note: meta}
        : {label: 'A sign reads', value: title, note: meta},
    ),
  ],
});

export function curbBlocks(part: Parking, reader: Reader): Block[] {
  const views = part.curbs.map(curb => viewOf(curb, part, reader));
  const rows = views.slice(CURBS_IN_FULL).map(asRow);
  return compact<Block>([
    ...views.slice(0, CURBS_IN_FULL).flatMap(view => inFull(view, part)),
    rows.length > 0 && {type: 'rows', heading: 'Other curbs nearby', rows},
  ]);
}
