import {SEARCH_MIN_CHARS, type Address, type NoMatch} from '@city/contract';
import {useQuery} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import {isOfflineFailure} from '../../services/api/client';
import {findAddresses} from '../../services/api/geocode';
import {useOnline} from '../../services/useOnline';

const DEBOUNCE_MS = 400;

export type SearchState =
  | {status: 'idle' | 'searching' | 'offline'}
  | {status: 'found'; addresses: Address[]}
  | {status: 'no-match'; reason: NoMatch}
  | {status: 'failed'; message: string; retry(): void};

/** Each text has its own query, so a late reply never replaces a newer one. */
export function useSearch(typed: string): SearchState {
  const online = useOnline();
  const text = typed.trim();
  const [settled] = useDebounce(text, DEBOUNCE_MS);
  const longEnough = text.length >= SEARCH_MIN_CHARS;
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['addresses', text],
    queryFn: ({signal}) => findAddresses(text, signal),
    enabled: online && longEnough && text === settled,
  });
  if (!online) {
    return {status: 'offline'};
  }
  if (data) {
    const {addresses, noMatch = 'not-found'} = data;
    return addresses.length > 0
      ? {status: 'found', addresses}
      : {status: 'no-match', reason: noMatch};
  }
  if (error && !isFetching) {
    return {
      status: 'failed',
      message: isOfflineFailure(error)
        ? 'The server could not be reached.'
        : error.message,
      retry: refetch,
    };
  }
  return {status: longEnough ? 'searching' : 'idle'};
}
