import type {SectionKind, Site} from '@city/contract';
import {useQuery} from '@tanstack/react-query';
import {useDeferredValue, useMemo} from 'react';
import {isOfflineFailure} from '../../services/api/client';
import {partQuery} from '../../services/api/report';
import {presentSection, type SectionView} from './model/presentSection';
import {useReader} from './useReader';

export type SectionState =
  | {status: 'loading'}
  | {status: 'offline' | 'error'; message: string}
  | {
      status: 'ok' | 'empty';
      view: SectionView;
      refreshing: boolean;
      refreshFailed: boolean;
    };

/** An `unhurried` section is drawn after the rest of the screen, and gives way to taps. */
export function useSection(
  kind: SectionKind,
  site: Site,
  {unhurried = false}: {unhurried?: boolean} = {},
): SectionState & {retry(): void} {
  const reader = useReader();
  const {
    data,
    error,
    isFetching,
    refetch: retry,
  } = useQuery(partQuery(kind, site));
  const deferred = useDeferredValue(
    unhurried && data ? data.value : null,
    null,
  );
  const part = unhurried ? deferred : data?.value;
  const view = useMemo(
    () => part && presentSection(kind, part, reader),
    [kind, part, reader],
  );
  if (view) {
    return {
      status: view.outcome === 'none' ? 'empty' : 'ok',
      view,
      refreshing: isFetching,
      refreshFailed: error !== null,
      retry,
    };
  }
  if (error && !isFetching && !data) {
    return {
      status: isOfflineFailure(error) ? 'offline' : 'error',
      message: error.message,
      retry,
    };
  }
  return {status: 'loading', retry};
}
