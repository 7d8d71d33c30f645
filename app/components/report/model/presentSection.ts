import type {Instant, ReportPart, SectionKind} from '@city/contract';
import {compact} from '../../../common/lists';
import {formatNumber} from '../../../common/numbers';
import type {RowView} from './blocks';
import type {Account, Outcome, Reader} from './presenter';
import {PRESENTERS} from './presenters';
import {SECTION_NAMES} from './sectionNames';
import {
  describeGaps,
  mainCaveats,
  missingSources,
  orMore,
  sourceLine,
  type SourceLine,
} from './sourceLines';

/** A section in words, ready for the screen, the PDF or the text file. */
export type SectionView = Omit<Account, 'outcome' | 'count' | 'brief'> & {
  kind: SectionKind;
  title: string;
  /** `unchecked`: nothing was found, but a main source failed. */
  outcome: Outcome | 'unchecked';
  figure?: string;
  /** The section in one line that stands alone, saying if a main source is missing or old. */
  line: string;
  gaps: string[];
  sources: SourceLine[];
  /** The length of the whole list of records. */
  total: number;
  fetchedAt: Instant;
  sample: boolean;
};

type Lead = Pick<SectionView, 'outcome' | 'figure' | 'headline' | 'detail'> &
  Pick<Account, 'brief'>;

/** A failure never reads as a zero, whatever a section's own wording says. */
function lead(
  {outcome, count, headline, detail, brief}: Account,
  part: ReportPart,
): Lead {
  const failed = missingSources(part.sources).length > 0;
  if (failed && (outcome !== 'found' || count === 0)) {
    return {
      outcome: 'unchecked',
      headline: 'Could not be checked',
      detail:
        'The sources that answered show nothing current, but not all of them answered.',
    };
  }
  const figure =
    count === undefined ? undefined : orMore(part, formatNumber(count));
  return {outcome, figure, headline, detail, brief};
}

export function presentSection<K extends SectionKind>(
  kind: K,
  part: ReportPart<K>,
  reader: Reader,
): SectionView {
  const {sources, total, fetchedAt, sample} = part;
  const account = PRESENTERS[kind].account(part, reader);
  const {warning, scope, blocks, notes} = account;
  const caveats = mainCaveats(part);
  const {brief, ...top} = lead(account, part);
  const statement = compact([
    compact([top.figure, top.headline]).join(' '),
    brief,
  ]).join(', ');
  return {
    ...top,
    kind,
    title: SECTION_NAMES[kind].title,
    line: caveats ? `${statement} (${caveats})` : statement,
    gaps: describeGaps(sources),
    sources: sources.map(sourceLine),
    warning,
    scope,
    blocks,
    notes,
    total,
    fetchedAt,
    sample,
  };
}

/** `cut` says how the list was cut, if it was. */
export function presentList<K extends SectionKind>(
  kind: K,
  part: ReportPart<K>,
  reader: Reader,
): {rows: RowView[]; cut?: string} {
  const {order, row} = PRESENTERS[kind];
  const rows = part.items.map(item => row(item, reader));
  return {
    rows,
    cut:
      rows.length < part.total
        ? `The ${formatNumber(rows.length)} ${order} of ${formatNumber(part.total)}`
        : undefined,
  };
}
