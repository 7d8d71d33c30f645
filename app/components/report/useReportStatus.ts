import {
  SECTION_KINDS,
  type Instant,
  type ReportPart,
  type Site,
} from '@city/contract';
import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {compact} from '../../common/lists';
import type {Answer} from '../../services/api/cachedQuery';
import {isOfflineFailure} from '../../services/api/client';
import {partQuery} from '../../services/api/report';
import {failedSources} from './model/sourceLines';

export type ReportStatus = {
  status: 'loading' | 'partial' | 'complete' | 'failed';
  /** When its oldest section was read from the city. */
  asOf?: Instant;
  unreachable: boolean;
};

function combine(sections: UseQueryResult<Answer<ReportPart>>[]): ReportStatus {
  const parts = compact(sections.map(({data}) => data?.value));
  const whole = parts.filter(
    ({sources}) => failedSources(sources).length === 0,
  );
  const incomplete = parts.length > 0 ? 'partial' : 'failed';
  const settled = whole.length === sections.length ? 'complete' : incomplete;
  return {
    status: sections.some(({isPending}) => isPending) ? 'loading' : settled,
    asOf: parts.map(({fetchedAt}) => fetchedAt).sort()[0],
    unreachable: sections.some(
      ({data, error}) => data?.offline || isOfflineFailure(error),
    ),
  };
}

export const useReportStatus = (site: Site): ReportStatus =>
  useQueries({
    queries: SECTION_KINDS.map(kind => partQuery(kind, site)),
    combine,
  });
