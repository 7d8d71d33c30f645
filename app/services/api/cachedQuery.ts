import type {Provenance} from '@city/contract';
import type {UseQueryOptions} from '@tanstack/react-query';
import {SERVER_URL} from '../../config/serverUrl';
import {readCache, writeCache} from '../storage/cache';
import {get, isOfflineFailure, type ApiRequest} from './client';

export type Answer<T> = {
  value: T;
  expiresAt: number;
  /** The server could not be reached, so this is the last answer that it gave. */
  offline: boolean;
};

export type CachedQuery<T> = UseQueryOptions<Answer<T>>;

type CachedRequest<T> = ApiRequest<T> & {
  ttlSec: number;
  /** Of a path's requests with the same slot, the device keeps only the last answer, for offline use. */
  slot?: object;
};

const PROVISIONAL_TTL_SEC = 120;

/** A partial answer is kept for offline use only. */
function lifetimeOf(
  {sources, provisional}: Partial<Provenance>,
  ttlSec: number,
): number {
  if (sources?.some(({status}) => status !== 'ok')) {
    return 0;
  }
  return provisional ? PROVISIONAL_TTL_SEC : ttlSec;
}

async function read<T extends object>(
  request: CachedRequest<T>,
  acceptStored: boolean,
): Promise<Answer<T>> {
  const {path, params, slot} = request;
  const key = JSON.stringify([SERVER_URL, path, slot ?? params]);
  const stored = await readCache(key, request.schema);
  if (acceptStored && !slot && stored && stored.expiresAt > Date.now()) {
    return {...stored, offline: false};
  }
  try {
    const {value} = await get(request);
    const ttlSec = lifetimeOf(value, request.ttlSec);
    writeCache(key, value, ttlSec);
    return {value, expiresAt: Date.now() + ttlSec * 1000, offline: false};
  } catch (error) {
    if (stored && isOfflineFailure(error)) {
      return {value: stored.value, expiresAt: 0, offline: true};
    }
    throw error;
  }
}

/** A request that is answered from the device while that is fresh, or all there is. A refetch asks the server. */
export const cachedQuery = <T extends object>(
  request: CachedRequest<T>,
): CachedQuery<T> => ({
  queryKey: [request.path, request.params],
  queryFn: ({client, queryKey}) =>
    read(request, !client.getQueryData(queryKey)),
  staleTime: ({state}) =>
    Math.max((state.data?.expiresAt ?? 0) - state.dataUpdatedAt, 0),
});
