import type {ReportPart, SectionKind} from '@city/contract';
import {formatInstant} from '../../../common/dates';
import {compact, dotted} from '../../../common/lists';
import {formatNumber} from '../../../common/numbers';
import type {RowView} from '../../report/model/blocks';
import type {Reader} from '../../report/model/presenter';
import {
  presentList,
  presentSection,
  type SectionView,
} from '../../report/model/presentSection';
import {SECTION_NAMES} from '../../report/model/sectionNames';

export type GatheredSection = {
  kind: SectionKind;
  /** Absent if the section failed. */
  part?: ReportPart<SectionKind>;
  /** Why the section, or else the rest of its list, did not come. */
  failure?: string;
  /** The part is an earlier answer that has not been refreshed. */
  old?: boolean;
};

export type RecordList = {heading: string; rows: RowView[]};

export type DocumentSection = Omit<
  SectionView,
  'total' | 'fetchedAt' | 'sample'
> & {
  /** Goes wherever `line` goes, to say that the section is partial or old. */
  caveat?: string;
  records?: RecordList;
};

export const UNCHECKED = 'Could not be checked';

export const isPartial = ({sources}: ReportPart): boolean =>
  sources.some(({status, unreadRows}) => status === 'error' || unreadRows);

export const isStale = ({sources}: ReportPart): boolean =>
  sources.some(({status}) => status === 'stale');

/** On paper a row and its details are seen together, so what the row says is not said twice. */
function withoutRepeats(row: RowView): RowView {
  const shown = new Set([
    row.title,
    row.subtitle,
    row.badge?.text,
    ...dotted(row.subtitle, row.meta).split(' · '),
  ]);
  return {
    ...row,
    details: row.details.filter(
      ({value, note}) => note || !shown.delete(value),
    ),
  };
}

function recordList(
  {rows, cut}: ReturnType<typeof presentList>,
  failure?: string,
): RecordList {
  return {
    heading: cut
      ? compact([`${cut}. The rest could not be loaded.`, failure]).join(' ')
      : `Every record (${formatNumber(rows.length)})`,
    rows: rows.map(withoutRepeats),
  };
}

export function documentSection(
  {kind, part, failure, old}: GatheredSection,
  everyRecord: boolean,
  reader: Reader,
): DocumentSection {
  if (!part) {
    return {
      kind,
      title: SECTION_NAMES[kind].title,
      outcome: 'unchecked',
      headline: UNCHECKED,
      line: UNCHECKED,
      detail: failure,
      scope: '',
      gaps: ['This does not mean that there are no records.'],
      blocks: [],
      notes: [],
      sources: [],
    };
  }
  const view = presentSection(kind, part, reader);
  const age = `Older data, from ${formatInstant(part.fetchedAt)}`;
  return {
    ...view,
    caveat: dotted(
      isPartial(part) && 'Partial: some data is missing',
      (old || isStale(part)) && age,
    ),
    gaps: compact([old && `${age}. It has not been refreshed.`, ...view.gaps]),
    records:
      everyRecord && part.total > 0
        ? recordList(presentList(kind, part, reader), failure)
        : undefined,
  };
}
