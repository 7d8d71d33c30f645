import {
  hasTimeWindow,
  layerSchema,
  LIFETIME_SEC,
  outlinesSchema,
  type Box,
  type Layer,
  type LayerKey,
  type Outlines,
  type TimeWindow,
} from '@city/contract';
import {cachedQuery, type Answer, type CachedQuery} from './cachedQuery';
import {queryClient} from './queryClient';

/** While a new box loads, the layer's last answer stands in, so that pins do not blink. */
export function layerQuery(
  key: LayerKey,
  box: Box,
  timeWindow: TimeWindow,
): CachedQuery<Layer> {
  const path = `/layers/${key}`;
  const time = hasTimeWindow(key) ? {window: timeWindow} : {};
  return {
    ...cachedQuery({
      path,
      params: {...box, ...time},
      schema: layerSchema,
      ttlSec: LIFETIME_SEC.layer,
      // Keeping every box would soon push the saved reports off the device.
      slot: time,
    }),
    placeholderData: () =>
      queryClient
        .getQueryCache()
        .findAll({queryKey: [path, time]})
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)[0]?.state
        .data as Answer<Layer> | undefined,
  };
}

export const outlinesQuery: CachedQuery<Outlines> = cachedQuery({
  path: '/outlines',
  schema: outlinesSchema,
  ttlSec: LIFETIME_SEC.civic,
});
