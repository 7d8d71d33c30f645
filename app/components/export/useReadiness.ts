import type {SectionKind, Site} from '@city/contract';
import {useQuery} from '@tanstack/react-query';
import {dotted} from '../../common/lists';
import {counted} from '../../common/numbers';
import {partQuery} from '../../services/api/report';
import {useSection} from '../report/useSection';
import {isPartial, isStale, UNCHECKED} from './document/documentSection';

const WORDS = {
  loading: 'Loading…',
  error: UNCHECKED,
  unchecked: UNCHECKED,
  none: 'None found',
  unpublished: 'Not published yet',
  uncovered: 'Not covered',
  found: 'Ready',
};

/** A section's state, as the export would find it. */
export function useReadiness(
  kind: SectionKind,
  site: Site,
): {words: string; flawed: boolean} {
  const section = useSection(kind, site);
  const {data} = useQuery(partQuery(kind, site));
  if (!('view' in section)) {
    return {
      words:
        section.status === 'offline' ? section.message : WORDS[section.status],
      flawed: section.status !== 'loading',
    };
  }
  const {outcome, total} = section.view;
  const partial = data && isPartial(data.value);
  const old =
    section.refreshFailed || (data && (data.offline || isStale(data.value)));
  return {
    flawed: Boolean(partial || old),
    words: dotted(
      outcome === 'found' && total > 0
        ? counted(total, 'record')
        : WORDS[outcome],
      partial && outcome !== 'unchecked' && 'partial',
      old && 'older data',
    ),
  };
}
