import {PART_KINDS, type Site} from '@city/contract';
import {useMutation} from '@tanstack/react-query';
import {queryClient} from '../../services/api/queryClient';
import {partQuery} from '../../services/api/report';

export function useReportRefresh(site: Site): {
  refreshing: boolean;
  refresh(): void;
} {
  const {isPending, mutate} = useMutation({
    mutationFn: () =>
      Promise.all(
        PART_KINDS.map(kind =>
          queryClient.prefetchQuery({...partQuery(kind, site), staleTime: 0}),
        ),
      ),
  });
  return {refreshing: isPending, refresh: mutate};
}
