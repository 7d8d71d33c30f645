import {roundedBox, type Box, type Layer} from '@city/contract';
import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Answer} from '../../services/api/cachedQuery';
import {layerQuery} from '../../services/api/layers';
import {useOnline} from '../../services/useOnline';
import {
  layerState,
  type LayerResult,
  type LayerState,
} from './model/layerState';
import {useLayerChoices} from './useLayerChoices';

type Retry = {retry(): void};
export type LiveLayer = LayerState & Retry;

const combine = (
  results: UseQueryResult<Answer<Layer>>[],
): (LayerResult & Retry)[] =>
  results.map(({data, error, isFetching, refetch}) => ({
    answer: data,
    error,
    loading: isFetching,
    retry: refetch,
  }));

/** Each layer that is on, loaded by itself. There are none for a view outside the city. */
export function useLayers(view: Box | undefined): LiveLayer[] {
  const {enabled, timeWindow} = useLayerChoices();
  const online = useOnline();
  const box = useMemo(() => view && roundedBox(view), [view]);
  const queries = useMemo(
    () => (box ? enabled.map(key => layerQuery(key, box, timeWindow)) : []),
    [box, enabled, timeWindow],
  );
  const results = useQueries({queries, combine});
  return useMemo(
    () =>
      enabled.flatMap((key, index) => {
        const result = results[index];
        return result && view && box
          ? {
              ...layerState(key, result, {view, box, timeWindow, online}),
              retry: result.retry,
            }
          : [];
      }),
    [enabled, results, view, box, timeWindow, online],
  );
}
