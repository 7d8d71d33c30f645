import type {Site} from '@city/contract';
import {useMutation} from '@tanstack/react-query';
import {loadReport} from '../../services/api/report';

export function useReportRefresh(site: Site): {
  refreshing: boolean;
  refresh(): void;
} {
  const {isPending, mutate} = useMutation({
    mutationFn: () => loadReport(site, {staleTime: 0}),
  });
  return {refreshing: isPending, refresh: mutate};
}
