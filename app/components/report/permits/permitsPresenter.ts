import {
  CLOSURE_DAYS_AHEAD,
  MAJOR_JOB_COST,
  type ReportPart,
} from '@city/contract';
import {formatDay} from '../../../common/dates';
import {compact, dotted} from '../../../common/lists';
import {counted, formatNumber, plural} from '../../../common/numbers';
import type {Block} from '../model/blocks';
import {matchScope, widerThanBuilding} from '../model/matchScope';
import {previewRows, unpublished} from '../model/phrases';
import type {Presenter, Reader} from '../model/presenter';
import {orMore} from '../model/sourceLines';
import {permitFacts} from './permitFacts';
import {CLOSURES, MAJOR_WORK, permitsRow} from './permitRows';

const NEARBY_ROWS = 2;

const NOTES = [
  'A permit and its renewals count as one. A permit allows work; it does not show that work is under way. “Finished” means that the city signed the work off.',
  'Electrical and elevator permits are kept elsewhere and are not included.',
  'A sidewalk shed is the protective roof that most people call scaffolding. It is dated from its unbroken run of permits, and may have stood longer.',
  `Major work is a new building, a demolition, excavation, foundations, a change of use, or a construction job estimated at $${formatNumber(MAJOR_JOB_COST)} or more.`,
  `Street closures are those permitted for construction today or in the next ${CLOSURE_DAYS_AHEAD} days, as far as the city has listed them. A street may be open for much of its permit’s time. Closures for events are not included.`,
];

function blocks(part: ReportPart<'permits'>, reader: Reader): Block[] {
  const preview = (
    heading: string,
    belongs: (item: (typeof part.items)[number]) => boolean,
    count?: number,
  ): Block | undefined =>
    previewRows(
      heading,
      part.items.filter(belongs),
      item => permitsRow(item, reader),
      count,
    );
  return compact<Block>([
    {type: 'facts', facts: permitFacts(part, reader)},
    preview('Permits in force', ({status}) => status === 'inForce') ??
      preview('Latest permit here', ({kind}) => kind === 'permits', 1),
    preview(MAJOR_WORK, ({kind}) => kind === 'construction', NEARBY_ROWS),
    preview(CLOSURES, ({kind}) => kind === 'closures', NEARBY_ROWS),
  ]);
}

function otherPermits(part: ReportPart<'permits'>): string | undefined {
  const {count, otherCount} = part.summary;
  const others = counted(otherCount, count > 0 ? 'other permit' : 'permit');
  return otherCount > 0
    ? `${orMore(part, others)} on record ${plural(otherCount, 'is', 'are')} expired, finished or otherwise not in force.`
    : undefined;
}

export const permitsPresenter: Presenter<'permits'> = {
  order: 'most current',
  row: permitsRow,
  account(part, reader) {
    const {count} = part.summary;
    const scope = dotted(
      `As of ${formatDay(part.asOf)}`,
      matchScope(part.match, reader),
    );
    const common = {scope, blocks: blocks(part, reader), notes: NOTES};
    if (!part.published) {
      return {...unpublished(scope), ...common};
    }
    const found = {
      ...common,
      detail: otherPermits(part),
      brief: widerThanBuilding(part.match, reader),
    };
    return count === 0
      ? {...found, outcome: 'none', headline: 'No permits in force'}
      : {
          ...found,
          outcome: 'found',
          count,
          headline: `${plural(count, 'permit')} in force`,
        };
  },
};
