import {SEARCH_MAX_CHARS, SEARCH_MIN_CHARS, type Address} from '@city/contract';
import {useQuery} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import {isOfflineFailure} from '../../services/api/client';
import {findAddresses, type EmptyReason} from '../../services/api/geocode';
import {useOnline} from '../../services/useOnline';

const DEBOUNCE_MS = 400;

export type SearchState =
  | {status: 'idle' | 'searching' | 'offline' | 'too-long'}
  | {status: 'found'; addresses: Address[]}
  | {status: 'no-match'; reason: EmptyReason}
  | {status: 'failed'; message: string; retry(): void};

/** Each text has its own query, so a late reply never replaces a newer one. */
export function useSearch(typed: string): SearchState {
  const online = useOnline();
  const text = typed.trim();
  const [settled] = useDebounce(text, DEBOUNCE_MS);
  const longEnough = text.length >= SEARCH_MIN_CHARS;
  const tooLong = text.length > SEARCH_MAX_CHARS;
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['addresses', text],
    queryFn: ({signal}) => findAddresses(text, signal),
    enabled: online && longEnough && !tooLong && text === settled,
  });
  if (!online) {
    return {status: 'offline'};
  }
  if (tooLong) {
    return {status: 'too-long'};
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
        ? `${error.message}, so search is down for now. Nothing is wrong with what you typed, and saved places still open.`
        : `The search failed. ${error.message}`,
      retry: refetch,
    };
  }
  return {status: longEnough ? 'searching' : 'idle'};
}
