import type {ReportPart, SectionKind} from '@city/contract';
import {formatInstant} from '../../../common/dates';
import {compact, dotted} from '../../../common/lists';
import type {Reader} from '../../report/model/presenter';
import {
  presentSection,
  type SectionView,
} from '../../report/model/presentSection';
import {SECTION_NAMES} from '../../report/model/sectionNames';
import {recordList, type RecordList} from './recordList';

export type GatheredSection = {
  kind: SectionKind;
  /** Absent if the section failed. */
  part?: ReportPart<SectionKind>;
  /** Why the section, or else the rest of its list, did not come. */
  failure?: string;
  /** The part is an earlier answer that has not been refreshed. */
  old?: boolean;
};

export type DocumentSection = Omit<
  SectionView,
  'total' | 'fetchedAt' | 'sample'
> & {
  /** The figure and the headline, with which `line` starts. */
  statement: string;
  /** Goes wherever `line` goes, to say that the section is partial or old. */
  caveat?: string;
  records?: RecordList;
};

export const UNCHECKED = 'Could not be checked';

export const isPartial = ({sources}: ReportPart): boolean =>
  sources.some(({status, unreadRows}) => status === 'error' || unreadRows);

export const isStale = ({sources}: ReportPart): boolean =>
  sources.some(({status}) => status === 'stale');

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
      statement: UNCHECKED,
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
    statement: compact([view.figure, view.headline]).join(' '),
    caveat: dotted(
      isPartial(part) && 'Partial: some data is missing',
      (old || isStale(part)) && age,
    ),
    gaps: compact([old && `${age}. It has not been refreshed.`, ...view.gaps]),
    records:
      everyRecord && part.total > 0
        ? recordList(kind, part, reader, failure)
        : undefined,
  };
}
