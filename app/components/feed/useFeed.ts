import type {Provenance} from '@city/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import type {CachedQuery} from '../../services/api/cachedQuery';
import {useOnline} from '../../services/useOnline';

export type Feed<T = Provenance> = {
  value?: T;
  /** Why the last request failed. An earlier `value` may still be there. */
  error: Error | null;
  offline: boolean;
  /** Only while a refresh that the user asked for is under way. */
  refreshing: boolean;
  refresh(): void;
};

export function useFeed<T>(query: CachedQuery<T>): Feed<T> {
  const online = useOnline();
  const {data, error, isFetching, refetch} = useQuery(query);
  const {isPending, mutate} = useMutation({mutationFn: () => refetch()});
  return {
    value: data?.value,
    error: isFetching ? null : error,
    offline: !online || Boolean(data?.offline),
    refreshing: isPending,
    refresh: mutate,
  };
}
