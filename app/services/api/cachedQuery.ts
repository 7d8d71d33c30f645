import {isWhole, type Provenance} from '@city/contract';
import type {UseQueryOptions} from '@tanstack/react-query';
import {SERVER_URL} from '../../config/serverUrl';
import {readCache, writeCache} from '../storage/cache';
import {get, isOfflineFailure, type ApiRequest} from './client';
import {queryClient} from './queryClient';

export type Answer<T> = {
  value: T;
  expiresAt: number;
  /** The server could not be reached, so this is the last answer that it gave. */
  offline: boolean;
};

export type CachedQuery<T> = UseQueryOptions<Answer<T>>;

export type CachedRequest<T> = ApiRequest<T> & {
  ttlSec: number;
  /** Of a path's requests with the same slot, the device keeps only the last answer, for offline use. */
  slot?: object;
};

const PROVISIONAL_TTL_SEC = 120;

/** A partial answer is kept for offline use only. */
function lifetimeOf(answer: Partial<Provenance>, ttlSec: number): number {
  if (!isWhole(answer)) {
    return 0;
  }
  return answer.provisional ? PROVISIONAL_TTL_SEC : ttlSec;
}

const storageKey = ({path, params, slot}: CachedRequest<unknown>): string =>
  JSON.stringify([SERVER_URL, path, slot ?? params]);

async function read<T extends object>(
  request: CachedRequest<T>,
  acceptStored: boolean,
): Promise<Answer<T>> {
  const key = storageKey(request);
  const stored = await readCache(key, request.schema);
  if (
    acceptStored &&
    !request.slot &&
    stored &&
    stored.expiresAt > Date.now()
  ) {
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

/** Brings a fresh stored answer into memory, so that the next screen opens with it. The server is not asked. */
export async function recall<T extends object>(
  request: CachedRequest<T>,
): Promise<void> {
  const {queryKey} = cachedQuery(request);
  const isUnknown = (): boolean => !queryClient.getQueryState(queryKey);
  const stored =
    isUnknown() && (await readCache(storageKey(request), request.schema));
  if (stored && stored.expiresAt > Date.now() && isUnknown()) {
    queryClient.setQueryData<Answer<T>>(queryKey, {...stored, offline: false});
  }
}
