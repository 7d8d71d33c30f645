import {siteKey, type SectionKind, type Site} from '@city/contract';
import {useQuery} from '@tanstack/react-query';
import {useDeferredValue, useMemo, useState} from 'react';
import {counted, formatNumber} from '../../../common/numbers';
import {fetchWholePart, partQuery} from '../../../services/api/report';
import type {RowView} from '../model/blocks';
import {presentList} from '../model/presentSection';
import {describeGaps} from '../model/sourceLines';
import {useReader} from '../useReader';
import {filterRows, type RowFilter} from './filterRows';

type Records = {
  rows: RowView[];
  tags: string[];
  /** How many rows there are, and how the list was cut. */
  extent: string;
  gaps: string[];
  loading: boolean;
  /** Why the rest of a cut list did not come. */
  failure?: string;
  loadRest(): void;
  retry(): void;
};

export function useRecords(
  kind: SectionKind,
  site: Site,
  typedFilter: RowFilter,
): Records {
  const reader = useReader();
  const filter = useDeferredValue(typedFilter);
  const filtering = Boolean(filter.tag || filter.text.trim());
  const [reachedEnd, setReachedEnd] = useState(false);
  const first = useQuery({...partQuery(kind, site), refetchOnMount: false});
  const page = first.data?.value;
  const whole = useQuery({
    queryKey: ['whole list', kind, siteKey(site)],
    gcTime: 0,
    queryFn: () => fetchWholePart(kind, site),
    // A filter has to see every record, or its count would be wrong.
    enabled:
      page !== undefined &&
      page.items.length < page.total &&
      (reachedEnd || filtering),
  });
  const part = whole.data ?? page;
  const list = useMemo(
    () => (part ? presentList(kind, part, reader) : {rows: []}),
    [kind, part, reader],
  );
  const tags = useMemo(
    () => [...new Set(list.rows.flatMap(row => row.tags))],
    [list],
  );
  const rows = useMemo(() => filterRows(list.rows, filter), [list, filter]);
  const all = list.cut ?? counted(list.rows.length, 'record');
  return {
    rows,
    tags,
    extent: filtering
      ? `${formatNumber(rows.length)} of ${all.toLowerCase()}`
      : all,
    gaps: describeGaps(part?.sources ?? []),
    loading: first.isLoading || whole.isFetching,
    failure: (part ? whole : first).error?.message,
    loadRest: () => setReachedEnd(true),
    retry: () => (part ? whole : first).refetch(),
  };
}
